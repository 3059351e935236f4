import { create } from 'zustand';
import { useMessage } from '../../store/messages';

interface OpenOverlay {
  id: string;
  /** The message that was showing when it opened, which stays where it was. */
  earlierMessage: number | undefined;
}

/** Innermost last. */
export const useOpenOverlays = create<OpenOverlay[]>(() => []);

export function addOverlay(id: string): () => void {
  const earlierMessage = useMessage.getState().message?.id;
  useOpenOverlays.setState((open) => [...open, { id, earlierMessage }], true);
  return () => useOpenOverlays.setState((open) => open.filter((each) => each.id !== id), true);
}
