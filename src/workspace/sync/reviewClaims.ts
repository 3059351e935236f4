import { readAgain, type Link } from './link';
import { isReadable, ownerOf } from './ownership';

/** Files that lost or gained an id because of these claims are read again, as their new note. */
export function reviewClaims(link: Link, ids: Iterable<string>): void {
  const { files } = link;
  const involved = [...new Set(ids)].flatMap((id) => [...files.claiming(id), ...files.ofNote(id)]);
  // A spare id can depend on any id that was passed over on the way to it.
  for (const file of new Set([...involved, ...files.withSpareIds()])) {
    if (!isReadable(files, file) || ownerOf(files, file) === file.note.id) continue;
    readAgain(link, { ...file, note: { ...file.note, ousted: true } });
  }
}
