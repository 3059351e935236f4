import { FolderError } from '../../sync/folder';
import type { FileRole } from '../../sync/format/layout';
import type { Arrival } from '../../sync/pull';
import { beginJoining, finishJoining, markFolder } from './joinFolder';
import type { Link } from './link';
import { hideMissingNotes, markAbsent } from './missingFiles';
import { receiveNotes } from './receiveNotes';
import { receiveRecords } from './receiveRecords';
import { receiveVersions } from './receiveVersions';
import { sendAttachments } from './sendAttachments';
import { sendNotes } from './sendNotes';
import { sendRecords } from './sendRecords';
import { sendVersions } from './sendVersions';

type OnProgress = (read: number, total: number) => void;

const RECEIVERS: Record<FileRole, (link: Link, arrivals: Arrival[]) => Promise<void>> = {
  log: receiveRecords,
  note: receiveNotes,
  trash: receiveNotes,
  version: receiveVersions,
};

/** A note's versions go first: its file may be replaced only once that text is in the folder. */
async function sendAll(link: Link): Promise<boolean> {
  link.hasNewSave = false;
  const mayReplace = await sendVersions(link, [...link.pending]);
  const recordsSent = await sendRecords(link);
  if (mayReplace) await sendNotes(link);
  const attachmentsSent = await sendAttachments(link);
  return mayReplace && (await sendVersions(link, null)) && recordsSent && attachmentsSent;
}

async function receiveAll(link: Link, onProgress?: OnProgress): Promise<void> {
  const { remote, files } = link;
  if (link.membership?.id !== remote.folder.id) await beginJoining(link);
  // On a disk that ignores case, only a listing tells a name's two spellings apart.
  const isRespelled = (path: string) => files.named(path).some((file) => file.path !== path);
  const only =
    link.wantsListing || [...link.wanted].some(isRespelled) ? undefined : [...link.wanted];
  if (only?.length === 0) return;
  link.wanted.clear();
  link.wantsListing = false;

  let pulled = await remote.pull(files.byPath, only);
  if (!only && !pulled.marked) {
    await markFolder(link);
    pulled = await remote.pull(files.byPath);
    if (!pulled.marked) throw new FolderError('offline', 'The folder’s listing was incomplete.');
  }
  markAbsent(link, pulled.absent, only);

  let read = 0;
  let next: Promise<Arrival[]> | undefined;
  for (const [index, batch] of pulled.batches.entries()) {
    onProgress?.(read, pulled.count);
    const arrivals = await (next ?? batch.read());
    // The next batch is read while this one is stored. A failure surfaces when it is awaited.
    next = pulled.batches[index + 1]?.read();
    next?.catch(() => undefined);
    await RECEIVERS[batch.role](link, arrivals);
    read += arrivals.length;
    // What the user saves during a long read does not wait for its end.
    if (next && link.hasNewSave) await sendAll(link);
  }

  if (!only && link.membership?.joining) await finishJoining(link);
  else if (!only) await hideMissingNotes(link);
  link.wantsListing ||= files.absent.size > 0;
}

/** Reads what may have changed, then writes what has. Resolves to whether all work is done. */
export async function syncRound(link: Link, onProgress?: OnProgress): Promise<boolean> {
  link.failure = null;
  link.hasNewHint = false;
  let sent: boolean;
  try {
    await receiveAll(link, onProgress);
    sent = await sendAll(link);
  } catch (error) {
    link.wantsListing = true;
    throw error;
  }
  if (link.failure) throw link.failure;
  return sent && link.pending.size + link.wanted.size === 0 && !link.wantsListing;
}
