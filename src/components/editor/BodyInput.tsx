import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { continueList } from '../../domain/editor/commands';
import { keepSelection } from '../../domain/editor/keepSelection';
import { applyEdit, caretAt, type Field, type TextEdit } from '../../domain/editor/textEdit';
import type { Span } from '../../domain/tasks/inlineCode';
import { CONTENT_WIDTH, space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { INLINE_MIN_HEIGHT, type BodyInputProps } from './bodyInputProps';

export function BodyInput({ text, font, fill, ref, ...props }: BodyInputProps) {
  const colours = useColours();
  const input = useRef<TextInput>(null);
  const field = useRef<Field>({ text, selection: caretAt(text.length) });
  /** The selection to set once the native field has been given its new text. */
  const pending = useRef<Span>(undefined);
  /** iOS may report the moved caret before the text that moved it, so it is noted at the key. */
  const selectionAtKey = useRef<Span>(undefined);

  const select = (selection: Span) => {
    field.current = { ...field.current, selection };
    input.current?.setSelection(selection.start, selection.end);
  };

  useLayoutEffect(() => {
    const isOutside = text !== field.current.text;
    const selection = isOutside ? keepSelection(field.current, text) : pending.current;
    field.current = { ...field.current, text };
    pending.current = undefined;
    if (selection) select(selection);
  }, [text]);

  const change = (next: string, edit: TextEdit | null) => {
    pending.current = edit?.selection;
    field.current = { ...field.current, text: next };
    props.onChangeText(next);
  };

  // A phone reports Enter only once the line break is in the text.
  const onChangeText = (typed: string) => {
    const before = {
      text: field.current.text,
      selection: selectionAtKey.current ?? field.current.selection,
    };
    selectionAtKey.current = undefined;
    const isEnter =
      typed[before.selection.start] === '\n' &&
      typed === applyEdit(before.text, { ...before.selection, insert: '\n' });
    const edit = isEnter ? continueList(before) : null;
    change(edit ? applyEdit(before.text, edit) : typed, edit);
  };

  useImperativeHandle(ref, () => ({
    read: () => field.current,
    run(command) {
      const edit = command(field.current);
      if (edit) change(applyEdit(field.current.text, edit), edit);
      input.current?.focus();
    },
    focus(span) {
      input.current?.focus();
      if (span) select(span);
    },
  }));

  const { fontSize, lineHeight } = font;
  return (
    <TextInput
      ref={input}
      multiline
      testID="note-body"
      aria-label={props.label}
      placeholder={props.placeholder}
      placeholderTextColor={colours.outline}
      cursorColor={colours.primary}
      scrollEnabled={fill}
      value={text}
      onChangeText={onChangeText}
      onKeyPress={({ nativeEvent: { key } }) => {
        selectionAtKey.current = key === 'Enter' ? field.current.selection : undefined;
      }}
      onSelectionChange={({ nativeEvent: { selection } }) => {
        field.current = { ...field.current, selection };
        props.onCaret(selection.start);
      }}
      style={[
        styles.input,
        fill ? styles.fill : styles.grow,
        font.regular,
        { fontSize, lineHeight, color: colours.onSurface },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: space.lg, paddingVertical: space.md, textAlignVertical: 'top' },
  fill: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  grow: { minHeight: INLINE_MIN_HEIGHT },
});
