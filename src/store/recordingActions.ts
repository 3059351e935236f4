import PQueue from 'p-queue';
import { MAX_RECORDING_MINUTES } from '../domain/attachments/recording';
import { messageOf } from '../domain/refusal';
import { microphone } from '../platform/audio/microphone';
import { addAttachment } from '../workspace/sync/attachments';
import { showMessage } from './messages';
import { workspace } from './session';

export type RecorderState =
  { phase: 'starting' | 'recording' | 'denied' | 'ended' } | { phase: 'failed'; reason: string };

// One thing at a time, so that leaving while the microphone is still opening closes it afterwards.
const steps = new PQueue({ concurrency: 1 });

/** Puts finished recordings in their notes, those that a closed window or a failed save left too. */
async function moveIntoNotes(message: string | null): Promise<void> {
  try {
    await workspace.ready;
    for (const { forget, ...recording } of await microphone.recordings()) {
      await addAttachment(workspace, { ...recording, kind: 'audio' });
      await forget();
      if (message) showMessage(message);
    }
  } catch (error) {
    if (!workspace.status.loaded) return;
    showMessage(`A recording is not in its note yet. ${messageOf(error)}`, {
      label: 'Try again',
      run: () => void saveRecordings(),
    });
  }
}

export const saveRecordings = () =>
  steps.add(() => moveIntoNotes('An earlier recording was saved to its note'));

/**
 * Starts recording and returns how to stop, `quietly` if the user will see it arrive in the note.
 * However it ends, what was recorded is kept.
 */
export function record(
  noteId: string,
  onState: (state: RecorderState) => void,
): (quietly: boolean) => void {
  let stopMicrophone: (() => Promise<void>) | null = null;
  let limit: ReturnType<typeof setTimeout> | undefined;

  const end = (message: string | null = 'Recording saved') =>
    void steps.add(async () => {
      const stop = stopMicrophone;
      if (!stop) return;
      stopMicrophone = null;
      clearTimeout(limit);
      onState({ phase: 'ended' });
      await stop().catch((error) =>
        showMessage((message = `The recording was cut short. ${messageOf(error)}`)),
      );
      await moveIntoNotes(message);
    });

  void steps.add(async () => {
    try {
      stopMicrophone = await microphone.record(noteId, () => end());
      if (!stopMicrophone) return onState({ phase: 'denied' });
      onState({ phase: 'recording' });
      const atLimit = `Recording saved. One holds up to ${MAX_RECORDING_MINUTES} minutes.`;
      limit = setTimeout(() => end(atLimit), MAX_RECORDING_MINUTES * 60_000);
    } catch (error) {
      onState({ phase: 'failed', reason: messageOf(error) });
    }
  });
  return (quietly) => end(quietly ? null : undefined);
}
