import { useEffect, useRef, useState } from 'react';
import { messageOf } from '../../../domain/refusal';
import { keepUnsentText, reportUnsaved } from '../../../store/unsentText';

/**
 * A field whose typing reaches `save` at the latest when the field goes away. A refusal shows in
 * place, or, once the field has gone, in the snackbar with a way to get the text back.
 * Until then the text is kept under `key`, in case the app ends first.
 */
export function useSavedField(key: string, save: (text: string) => Promise<unknown>) {
  /** Null while nothing has been typed since the last `finish`. */
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const unsaved = useRef<string>(null);
  const mounted = useRef(true);

  const flush = async (): Promise<boolean> => {
    const text = unsaved.current;
    if (text === null) return true;
    unsaved.current = null;
    try {
      await save(text);
      keepUnsentText(key, unsaved.current ?? '');
      return true;
    } catch (failure) {
      unsaved.current ??= text;
      if (mounted.current) setError(messageOf(failure));
      else {
        if (text.trim()) reportUnsaved(failure, text);
        keepUnsentText(key, '');
      }
      return false;
    }
  };

  const latestFlush = useRef(flush);
  useEffect(() => {
    latestFlush.current = flush;
  });
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      void latestFlush.current();
    };
  }, []);

  const type = (text: string) => {
    unsaved.current = text;
    keepUnsentText(key, text);
    setTyped(text);
    setError(undefined);
  };

  /** Saves and lets go of the text at once, so that typing can go on. A refusal brings it back. */
  const finish = async () => {
    setTyped(null);
    if (!(await flush())) setTyped((since) => since ?? typed);
  };

  return { typed, error, type, flush, finish };
}
