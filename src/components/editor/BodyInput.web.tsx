import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ClipboardEvent,
  type KeyboardEvent,
} from 'react';
import {
  continueList,
  indent,
  isInList,
  outdent,
  type Command,
} from '../../domain/editor/commands';
import { toFieldText } from '../../domain/editor/fieldText';
import { keepSelection } from '../../domain/editor/keepSelection';
import { fitsWhole } from '../../domain/editor/noteParts';
import { applyEdit, caretAt, changeBetween, type Field } from '../../domain/editor/textEdit';
import { CONTENT_WIDTH, space } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { INLINE_MIN_HEIGHT, type BodyInputProps } from './bodyInputProps';

function fieldOf({ value, selectionStart, selectionEnd }: HTMLTextAreaElement): Field {
  return { text: value, selection: { start: selectionStart, end: selectionEnd } };
}

/** React never writes this textarea's value, since that would wipe the browser's undo history. */
export function BodyInput({ text, font, fill, ref, ...props }: BodyInputProps) {
  const colours = useColours();
  const element = useRef<HTMLTextAreaElement>(null);
  // Someone who is only tabbing through the page must not indent a line on the way.
  const isWriting = useRef(false);

  useLayoutEffect(() => {
    const area = element.current!;
    const field = fieldOf(area);
    if (field.text === text) return;
    const { scrollTop, selectionDirection } = area;
    const { start, end, insert } = changeBetween(field.text, text);
    const kept = keepSelection(field, text);
    area.setRangeText(insert, start, end);
    area.setSelectionRange(kept.start, kept.end, selectionDirection);
    area.scrollTop = scrollTop;
  }, [text]);

  const run = (command: Command) => {
    const area = element.current!;
    const edit = command(fieldOf(area));
    area.focus();
    if (!edit) return false;
    area.setSelectionRange(edit.start, edit.end);
    if (document.activeElement === area) {
      // Deprecated, yet still the only edit that joins the undo history.
      document.execCommand(edit.insert === '' ? 'delete' : 'insertText', false, edit.insert);
    } else {
      area.setRangeText(edit.insert);
      props.onChangeText(area.value);
    }
    area.setSelectionRange(edit.selection.start, edit.selection.end);
    return true;
  };

  useImperativeHandle(ref, () => ({
    read: () => fieldOf(element.current!),
    run,
    focus(span) {
      const area = element.current!;
      if (!span) return area.focus();
      // A browser scrolls to the caret only as the field takes the focus.
      area.blur();
      area.setSelectionRange(span.start, span.start);
      area.focus();
      area.setSelectionRange(span.start, span.end);
    },
  }));

  const onKeyDown = (event: KeyboardEvent<HTMLTextAreaElement>) => {
    const { key, shiftKey, currentTarget: area } = event;
    if (event.nativeEvent.isComposing || event.altKey) return;
    if (event.ctrlKey || event.metaKey) {
      if (key === 'Enter') props.onFollow(area.selectionStart);
    } else if (key === 'Escape') {
      isWriting.current = false;
    } else if (key === 'Enter' && !shiftKey) {
      if (run(continueList)) event.preventDefault();
    } else if (key === 'Tab' && isWriting.current && isInList(fieldOf(area))) {
      if (run(shiftKey ? outdent : indent)) event.preventDefault();
    }
  };

  // The browser would take tens of seconds to lay out megabytes.
  const onPaste = (event: ClipboardEvent<HTMLTextAreaElement>) => {
    const { text, selection } = fieldOf(event.currentTarget);
    const insert = toFieldText(event.clipboardData.getData('text/plain'));
    if (fitsWhole(insert)) return;
    event.preventDefault();
    props.onLongPaste({
      text: applyEdit(text, { ...selection, insert }),
      selection: caretAt(selection.start + insert.length),
    });
  };

  return (
    <>
      <style>{`.note-body::placeholder { color: ${colours.outline} }`}</style>
      <textarea
        className="note-body"
        ref={element}
        data-testid="note-body"
        aria-label={props.label}
        placeholder={props.placeholder}
        onKeyDown={onKeyDown}
        onPaste={onPaste}
        onInput={({ currentTarget }) => {
          isWriting.current = true;
          props.onChangeText(currentTarget.value);
        }}
        onClick={(event) => {
          isWriting.current = true;
          if (event.ctrlKey || event.metaKey) props.onFollow(event.currentTarget.selectionStart);
        }}
        onBlur={() => (isWriting.current = false)}
        onSelect={({ currentTarget }) => props.onCaret(currentTarget.selectionStart)}
        style={{
          ...styles.area,
          ...(fill ? styles.fill : styles.grow),
          color: colours.onSurface,
          caretColor: colours.primary,
          fontFamily: font.regular.fontFamily ?? SYSTEM_FONT,
          fontSize: font.fontSize,
          lineHeight: `${font.lineHeight}px`,
        }}
      />
    </>
  );
}

/** What React Native for Web gives every other text. */
const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const styles = {
  area: {
    boxSizing: 'border-box',
    border: 0,
    outline: 0,
    background: 'none',
    resize: 'none',
    tabSize: 4,
    // Each paragraph takes the direction of its own script.
    unicodeBidi: 'plaintext',
  },
  // Padded to a readable column, so that the scroll bar stays at the window's edge.
  fill: {
    flex: 1,
    minHeight: 0,
    padding: `${space.sm}px max(${space.lg}px, (100% - ${CONTENT_WIDTH}px) / 2 + ${space.lg}px) ${space.xxl}px`,
    scrollPaddingBlock: space.xxl,
  },
  grow: {
    fieldSizing: 'content',
    width: '100%',
    minHeight: INLINE_MIN_HEIGHT,
    maxHeight: '50vh',
    padding: `${space.md}px ${space.lg}px`,
  },
} as const;
