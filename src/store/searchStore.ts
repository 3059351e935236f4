import { create } from 'zustand';
import { searchNotes } from '../domain/search/searchNotes';
import { saveAllDrafts } from '../workspace/notes/drafts';
import { openSearchIndex, type SearchIndex } from '../workspace/notes/searchIndex';
import { reportFailure, workspace } from './session';

/** `reading` is true until every body has been read, which happens on first use. */
export const useSearchStore = create(() => ({ reading: true }));

let index: SearchIndex | undefined;

/** Call it as search opens, so that it also finds what was typed a moment ago. */
export function prepareSearch(): void {
  void saveAllDrafts(workspace);
  if (index) return;
  useSearchStore.setState({ reading: true });
  index = openSearchIndex(workspace, reportFailure);
  index.loaded
    .catch((error) => (index = reportFailure(error)))
    .finally(() => useSearchStore.setState({ reading: false }));
}

export function search(query: string, limit: number) {
  return searchNotes(index?.entries() ?? [], query, { limit });
}
