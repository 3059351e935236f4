import { parseOrRefuse } from '../domain/parseOrRefuse';
import { linkFormSchema, type LinkForm } from '../domain/savedLinks/linkFormSchema';
import type { SavedLinkFields } from '../domain/savedLinks/savedLinkSchema';
import { putRecord } from './records';
import { transact } from './transact';
import type { Workspace } from './workspace';

export async function addSavedLink(ws: Workspace, form: LinkForm): Promise<SavedLinkFields> {
  const fields = parseOrRefuse(linkFormSchema, form);
  return transact(ws, [], (tx) => {
    const link = { ...fields, savedAt: tx.now };
    putRecord(tx, 'savedLink', ws.makeId(), link);
    return link;
  });
}

/** Deletes a link with null, and puts it back with its fields. */
export function setSavedLink(ws: Workspace, id: string, link: SavedLinkFields | null) {
  return transact(ws, [], (tx) => putRecord(tx, 'savedLink', id, link));
}
