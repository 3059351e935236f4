import type { Ref } from 'react';
import type { Command } from '../../domain/editor/commands';
import type { Field } from '../../domain/editor/textEdit';
import type { Span } from '../../domain/tasks/inlineCode';
import type { NoteFont } from '../../theme/fonts';

export interface BodyInputHandle {
  read(): Field;
  /** Edits as the user would, so the edit can be undone. */
  run(command: Command): void;
  /** Takes the focus. With a span, also selects it and scrolls to it. */
  focus(span?: Span): void;
}

export interface BodyInputProps {
  /** Text that differs from what was last typed came from outside, and the caret keeps its place. */
  text: string;
  label: string;
  placeholder: string;
  font: NoteFont;
  /** Fills its parent and scrolls. Otherwise it grows with its text. */
  fill: boolean;
  onChangeText(text: string): void;
  /** The field has left out a paste that would make it too long to lay out. */
  onLongPaste(pasted: Field): void;
  onCaret(offset: number): void;
  /** Asks to follow the link at this offset, if there is one. */
  onFollow(offset: number): void;
  ref: Ref<BodyInputHandle>;
}

export const INLINE_MIN_HEIGHT = 132;
