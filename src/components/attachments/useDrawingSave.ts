import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Stroke } from '../../domain/attachments/drawing';
import { messageOf } from '../../domain/refusal';
import { saveDrawing } from '../../store/attachmentsStore';
import { reportFailure } from '../../store/session';

/** Strokes are lost only by `discard`: leaving the note saves them, and closing the window asks. */
export function useDrawingSave(noteId: string, strokes: readonly Stroke[], onClose: () => void) {
  const [error, setError] = useState<string | null>(null);
  const isSettled = useRef(false);
  const hasStrokes = strokes.length > 0;

  async function keep() {
    if (!hasStrokes || isSettled.current) return false;
    isSettled.current = true;
    try {
      await saveDrawing(noteId, strokes);
      return true;
    } catch (failure) {
      isSettled.current = false;
      throw failure;
    }
  }

  const keepOnTheWayOut = useEffectEvent(() => void keep().catch(reportFailure));
  useEffect(() => () => keepOnTheWayOut(), []);

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasStrokes) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasStrokes]);

  return {
    error,
    save: () =>
      void keep().then(
        (isKept) => isKept && onClose(),
        (failure) => setError(messageOf(failure)),
      ),
    discard() {
      isSettled.current = true;
      onClose();
    },
  };
}
