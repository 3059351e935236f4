import { create } from 'zustand';
import type { Attachment } from '../domain/attachments/attachmentSchema';
import { play } from '../platform/audio/play';
import { readAttachment } from './attachmentFiles';
import { reportFailure } from './session';

interface Playback {
  id: string;
  stop?: () => void;
}

/** One recording plays at a time. */
export const usePlaybackStore = create<{ current: Playback | null }>(() => ({ current: null }));

/** With an id, stops only that recording. */
export function stopPlaying(id?: string): void {
  const { current } = usePlaybackStore.getState();
  if (!current || (id && id !== current.id)) return;
  current.stop?.();
  usePlaybackStore.setState({ current: null });
}

export async function playRecording({ id, path }: Attachment): Promise<void> {
  stopPlaying();
  const playback: Playback = { id };
  usePlaybackStore.setState({ current: playback });
  const isCurrent = () => usePlaybackStore.getState().current === playback;
  const end = (error: unknown) => {
    if (!isCurrent()) return;
    stopPlaying();
    if (error) reportFailure(error);
  };
  try {
    playback.stop = await play(await readAttachment(id), path.split('.').at(-1)!, end);
    if (!isCurrent()) playback.stop();
  } catch (error) {
    end(error);
  }
}
