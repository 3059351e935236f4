import { readAgain, type Link } from './link';
import { isReadable, ownerOf } from './ownership';

/** Files that lost or gained an id because of these claims are read again, as their new note. */
export function reviewClaims(link: Link, ids: Iterable<string>): void {
  const { files } = link;
  for (const id of new Set(ids)) {
    for (const file of [...files.claiming(id), ...files.ofNote(id)]) {
      if (isReadable(files, file) && ownerOf(files, file) !== file.note.id) readAgain(link, file);
    }
  }
}
