import { randomUUID } from 'expo-crypto';
import { messageOf } from '../domain/refusal';
import { openWorkspaceDatabase } from '../platform/database';
import { onLeaving } from '../platform/lifecycle';
import { preferences } from '../platform/preferences';
import { subscribe, type Change } from '../workspace/change';
import { createWorkspace } from '../workspace/createWorkspace';
import { saveAllDrafts } from '../workspace/notes/drafts';
import { replayStash, stashDrafts } from '../workspace/notes/stash';
import type { Workspace } from '../workspace/workspace';
import { showMessage } from './messages';

export type { Change } from '../workspace/change';

const STASH = 'unsaved-typing';

/** The app's one workspace. Only stores touch it. */
export const workspace = createWorkspace({
  openDatabase: () => openWorkspaceDatabase(saveEverything),
  now: () => Date.now(),
  makeId: randomUUID,
});

export function onChange(listener: (change: Change) => void): () => void {
  return subscribe(workspace, listener);
}

type Bindable<Args extends unknown[], Result> = (ws: Workspace, ...args: Args) => Result;

/** Binds a workspace function. It rejects on failure, for forms that show the error in place. */
export function request<Args extends unknown[], Result>(run: Bindable<Args, Result>) {
  return (...args: Args) => run(workspace, ...args);
}

export function reportFailure(error: unknown): undefined {
  showMessage(messageOf(error));
}

/** Binds a workspace function. A failure shows in the snackbar and resolves to undefined. */
export function action<Args extends unknown[], Result>(run: Bindable<Args, Promise<Result>>) {
  return (...args: Args) => run(workspace, ...args).catch(reportFailure);
}

function writeStash(writing: boolean): Promise<void> {
  const stash = stashDrafts(workspace, { writing });
  const written =
    stash.length > 0
      ? preferences.setItem(STASH, JSON.stringify(stash))
      : preferences.removeItem(STASH);
  return written.catch(reportFailure);
}

/** A page that is closing gets no answer from the database, so typing is set aside first. */
export async function saveEverything(): Promise<void> {
  if (workspace.drafts.size === 0) return void (await workspace.queue.onIdle());
  await Promise.all([writeStash(true), saveAllDrafts(workspace)]);
  await writeStash(false);
}

async function recoverTyping(): Promise<void> {
  await workspace.ready;
  const stash = await preferences.getItem(STASH);
  if (!stash) return;
  await replayStash(workspace, JSON.parse(stash));
  await writeStash(false);
}

onLeaving(() => void saveEverything());
recoverTyping().catch((error) => workspace.status.loaded && reportFailure(error));
