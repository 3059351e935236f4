import { FolderError } from '../../sync/folder';
import { admission } from './admission';
import { pageConfig } from './pageConfig';
import type { Failure } from './protocol';

const STOPPED =
  'The desktop program has stopped. This page keeps saving, and will sync when you start it again.';
const OUT_OF_REACH = 'The desktop program cannot be reached. This page keeps saving.';
export const NOT_LET_IN =
  'The desktop program no longer knows this page, which keeps saving. Start it again to reconnect.';

/** The address of an action on the folder that the page has open now. */
export const apiUrl = (action: string) =>
  `/api/${pageConfig.workspaceId}/${pageConfig.folderId}/${action}`;

/** Calls the desktop program and gives the body of its answer. Rejects with a FolderError. */
export async function callProgram(url: string, body?: BodyInit): Promise<Uint8Array> {
  const headers = { Authorization: `Bearer ${admission.pass}` };
  let response: Response;
  let bytes: Uint8Array;
  try {
    response = await fetch(url, { method: 'POST', headers, body });
    bytes = new Uint8Array(await response.arrayBuffer());
  } catch {
    throw new FolderError('offline', navigator.onLine ? STOPPED : OUT_OF_REACH);
  }
  if (response.ok) return bytes;
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new FolderError('offline', NOT_LET_IN);
  }
  const { fault, message } = fromJson<Failure>(bytes);
  throw new FolderError(fault, message);
}

export const fromJson = <T>(bytes: Uint8Array) => JSON.parse(new TextDecoder().decode(bytes)) as T;

export const askProgram = async <T>(url: string, question?: unknown) =>
  fromJson<T>(await callProgram(url, JSON.stringify(question)));
