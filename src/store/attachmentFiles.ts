import * as attachments from '../workspace/sync/attachments';
import { request } from './session';

/** Rejects with a sentence for the user if the file has not arrived. */
export const readAttachment = request(async (ws, id: string) => {
  const { folderSource } = await import('../platform/folder');
  return attachments.readAttachment(ws, await folderSource.current(), id);
});
