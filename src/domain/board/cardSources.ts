import type { Note } from '../notes/note';
import { fold } from '../search/fold';
import type { Task } from '../tasks/task';
import { enclosingFolders, folderKey, keysHiding, noteKey, type HiddenKeys } from './hiddenSources';

/** A note or subfolder that puts cards on the board. */
export interface CardSource {
  key: string;
  /** Null for a folder. */
  noteId: string | null;
  name: string;
  /** The folder that a note is in. */
  folder: string;
  tasks: number;
}

/** Those with the most tasks come first. */
export function cardSources(
  tasks: Iterable<Task>,
  notes: ReadonlyMap<string, Note>,
  hidden: HiddenKeys,
): CardSource[] {
  const sources = new Map<string, CardSource>();
  const count = (key: string, noteId: string | null, name: string, folder: string) => {
    const source = sources.get(key) ?? { key, noteId, name, folder, tasks: 0 };
    source.tasks += 1;
    sources.set(key, source);
  };
  for (const { noteId } of tasks) {
    const note = notes.get(noteId);
    if (!note || keysHiding(note, hidden).length > 0) continue;
    for (const path of enclosingFolders(note.folder)) count(folderKey(path), null, path, '');
    count(noteKey(noteId), noteId, note.title, note.folder);
  }
  return [...sources.values()].sort((a, b) => b.tasks - a.tasks);
}

export function sourcesNamed(sources: readonly CardSource[], query: string): CardSource[] {
  const wanted = fold(query.trim());
  return sources.filter((source) => fold(source.name).includes(wanted));
}
