import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { messageOf } from '../../domain/refusal';
import { showMessage } from '../../store/messages';
import { renameNote } from '../../store/notesStore';

/** A title being typed. It is renamed on commit, not at each key, as that rewrites other notes. */
export function useTitleDraft(noteId: string) {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const isSent = useRef(false);
  const isShown = useRef(false);

  const report = (cause: string) =>
    isShown.current ? setError(cause) : showMessage(`The title was not changed. ${cause}`);

  const commit = async () => {
    if (typed === undefined || isSent.current) return;
    isSent.current = true;
    try {
      // A title that was cleared goes back to what it was.
      if (typed.trim() !== '') await renameNote(noteId, typed);
      setTyped((current) => (current === typed ? undefined : current));
    } catch (refusal) {
      report(messageOf(refusal));
    }
  };

  const leave = useEffectEvent(() => (error ? report(error) : void commit()));
  useEffect(() => {
    isShown.current = true;
    const subscription = AppState.addEventListener('change', () => leave());
    return () => {
      isShown.current = false;
      subscription.remove();
      leave();
    };
  }, []);

  const type = (next: string) => {
    isSent.current = false;
    setTyped(next);
    setError(undefined);
  };
  return { typed, error, type, commit };
}
