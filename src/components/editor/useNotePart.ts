import { useState } from 'react';
import { keepSelection } from '../../domain/editor/keepSelection';
import type { Span } from '../../domain/tasks/inlineCode';

/**
 * The stretch of `text` that is in the field. It is held as the text before and after it, which
 * typing leaves alone; only a change from outside makes it look for its place again.
 */
export function useNotePart(text: string, first: () => Span) {
  const around = ({ start, end }: Span, whole = text) => ({
    text: whole,
    head: whole.slice(0, start),
    tail: whole.slice(end),
  });
  const [held, hold] = useState(() => around(first()));
  let { head, tail } = held;

  if ((head !== '' || tail !== '') && held.text !== text) {
    const end = text.length - tail.length;
    if (end < head.length || text.slice(0, head.length) !== head || text.slice(end) !== tail) {
      const selection = { start: head.length, end: held.text.length - tail.length };
      ({ head, tail } = around(keepSelection({ text: held.text, selection }, text)));
    }
    hold({ text, head, tail });
  }

  return {
    start: head.length,
    end: text.length - tail.length,
    shown: text.slice(head.length, text.length - tail.length),
    withShown: (typed: string) => head + typed + tail,
    /** `whole` is for a text that is being set at the same moment. */
    show: (part: Span, whole?: string) => hold(around(part, whole)),
  };
}
