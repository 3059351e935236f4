import { compareText } from '../../src/domain/board/rank';
import { type Searchable, toSearchable } from '../../src/domain/search/searchNotes';
import type { FolderEntry } from '../../src/sync/folder';
import { folderOf, isNamedFor, spareId } from '../../src/sync/format/fileNames';
import { identify, readNoteFile } from '../../src/sync/format/noteFile';

export interface StoredNote extends Searchable {
  path: string;
  folder: string;
  deleted: boolean;
  hasHeader: boolean;
  /** As the app wrote it, with no edit since. */
  whole: boolean;
  /** False for a copy, or a file that another program renamed. */
  rightName: boolean;
}

export function toStoredNote(bytes: Uint8Array, { path, modifiedAt }: FolderEntry): StoredNote {
  const file = readNoteFile(bytes);
  const { header, body, whole } = file;
  const { id, title } = identify(path, file);
  const updatedAt = header && whole ? header.updated : modifiedAt;
  // A spread would give each note a shape of its own, and make every pass over them slower.
  return Object.assign(toSearchable({ id, title, body, updatedAt }), {
    path,
    folder: folderOf(path),
    deleted: whole && !!header?.deleted,
    hasHeader: header !== null,
    whole,
    rightName: !!header && isNamedFor(path, header.title, id),
  });
}

const newestFirst = (a: StoredNote, b: StoredNote) =>
  b.updatedAt - a.updatedAt || compareText(a.path, b.path);

/** One note an id, newest first. A copy of a file is a note only once it has been edited. */
export function distinctNotes(files: readonly StoredNote[]): StoredNote[] {
  const byId = new Map<string, StoredNote>();
  const sorted = [...files].sort(newestFirst);
  const byClaim = [
    ...sorted.filter((file) => file.rightName),
    ...sorted.filter((file) => !file.rightName),
  ];
  for (const file of byClaim) {
    const holder = byId.get(file.id);
    if (!holder) byId.set(file.id, file);
    else if (!file.whole && file.body !== holder.body) {
      const id = spareId(file.path, file.id);
      byId.set(id, { ...file, id });
    }
  }
  return [...byId.values()].filter((note) => !note.deleted).sort(newestFirst);
}
