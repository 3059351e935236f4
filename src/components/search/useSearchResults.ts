import { useEffect, useMemo } from 'react';
import type { SearchHit } from '../../domain/search/searchNotes';
import { useNoteList } from '../../hooks/useNoteList';
import { prepareSearch, search, useSearchStore } from '../../store/searchStore';

const RECENT_NOTES = 8;

/** What a query finds. With nothing typed, the notes changed last. */
export function useSearchResults(query: string, limit: number) {
  const notes = useNoteList();
  const reading = useSearchStore((state) => state.reading);
  useEffect(prepareSearch, []);

  return useMemo(() => {
    if (query.trim() !== '') return { ...search(query, limit), reading };
    const hits = notes.slice(0, RECENT_NOTES).map(({ id, title }): SearchHit => ({
      id,
      title: { before: title, match: '', after: '' },
      snippet: null,
    }));
    return { hits, total: hits.length, reading };
  }, [query, limit, notes, reading]);
}
