import { Paths } from 'expo-file-system';
import { messageOf } from '../../domain/refusal';
import { FolderError, type FolderFault } from '../../sync/folder';
import { codeOf } from './drive';

const FAULTS = new Map<unknown, FolderFault>([
  ['ERR_REFUSED', 'refused'],
  ['ERR_DIRECTORY_NOT_FOUND', 'refused'],
  ['ERR_LOADING', 'offline'],
  ['ERR_FILE_NOT_FOUND', 'missing'],
]);

/** Room that the system keeps back, so that a write fails before the free space reads zero. */
const RESERVED_BYTES = 1024 * 1024;

export function asFolderError(error: unknown): FolderError {
  if (error instanceof FolderError) return error;
  return new FolderError(FAULTS.get(codeOf(error)) ?? 'failed', messageOf(error));
}

/** No drive gives a code for a full disk, so a failed write is held against the space left. */
export function asWriteError(error: unknown, size: number): FolderError {
  const failure = asFolderError(error);
  const isFull = failure.fault === 'failed' && Paths.availableDiskSpace < size + RESERVED_BYTES;
  return isFull ? new FolderError('full', 'This device is out of storage space.') : failure;
}
