import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { endOfFieldLine, fromFieldText, toFieldText } from '../../domain/editor/fieldText';
import { partAt } from '../../domain/editor/noteParts';
import { caretAt, type Field } from '../../domain/editor/textEdit';
import { targetAt } from '../../domain/links/nearestTargets';
import type { Span } from '../../domain/tasks/inlineCode';
import { useNoteFont } from '../../hooks/useFont';
import { followLink } from '../../navigation/followLink';
import type { NotePlace } from '../../navigation/routes';
import { closeDraft, openDraft, typeInDraft, useDraft } from '../../store/draftsStore';
import { BodyInput } from './BodyInput';
import { INLINE_MIN_HEIGHT, type BodyInputHandle } from './bodyInputProps';
import { LinkStrip } from './LinkStrip';
import { PartPager } from './PartPager';
import { SaveFailure } from './SaveFailure';
import { useNotePart } from './useNotePart';

interface Props {
  noteId: string;
  label: string;
  fill: boolean;
  /** Where to put the caret. Each new object moves it again. */
  place?: NotePlace;
  ref: Ref<BodyInputHandle>;
}

function spanOf(text: string, { line, offset, length }: NotePlace = {}): Span | undefined {
  const start = offset ?? (line === undefined ? NaN : endOfFieldLine(text, line));
  return start >= 0 ? { start, end: start + (length || 0) } : undefined;
}

function OpenField({ noteId, label, fill, place, ref, body }: Props & { body: string }) {
  const font = useNoteFont(noteId);
  const input = useRef<BodyInputHandle>(null);
  const text = useMemo(() => toFieldText(body), [body]);
  const [caret, setCaret] = useState(0);
  const [goal, setGoal] = useState(() => ({ place, span: spanOf(text, place) }));
  const part = useNotePart(text, goal.span?.start ?? 0);
  // A long paste is not in the field's own undo history.
  const [paste, setPaste] = useState<{ before: string; after: string; at: number }>();

  if (goal.place !== place) {
    const span = spanOf(text, place);
    if (span && (span.start < part.start || span.start > part.end))
      part.show(partAt(text, span.start));
    setGoal({ place, span });
  }
  const reach = useEffectEvent(({ start, end }: Span) => {
    const inPart = (offset: number) => Math.min(offset, part.end) - part.start;
    input.current?.focus({ start: inPart(start), end: inPart(end) });
  });
  useLayoutEffect(() => goal.span && reach(goal.span), [goal]);
  useImperativeHandle(ref, () => input.current!);

  const showPart = (next: Span) => {
    part.show(next);
    const offset = Math.max(next.start, Math.min(next.end, part.start + caret));
    setGoal({ place, span: caretAt(offset) });
  };
  const replaceBody = (next: string, offset: number) => {
    const whole = toFieldText(next);
    typeInDraft(noteId, next);
    part.show(partAt(whole, offset), whole);
    setGoal({ place, span: caretAt(offset) });
  };
  const bodyAfterTyping = (shown: string) => fromFieldText(body, part.type(shown));
  const pasteInParts = (pasted: Field) => {
    const after = bodyAfterTyping(pasted.text);
    setPaste({ before: body, after, at: part.start + caret });
    replaceBody(after, part.start + pasted.selection.end);
  };
  const undoPaste = paste?.after === body ? () => replaceBody(paste.before, paste.at) : undefined;
  const followAt = (offset: number) => {
    const target = targetAt(text, part.start + offset);
    if (target) followLink(target);
  };

  return (
    <>
      <PartPager text={text} shown={part} onShow={showPart} onUndoPaste={undoPaste} />
      <BodyInput
        ref={input}
        text={part.shown}
        label={label}
        placeholder="Start writing. A line like “- [ ] Call Sam” becomes a task."
        font={font}
        fill={fill}
        onChangeText={(typed) => typeInDraft(noteId, bodyAfterTyping(typed))}
        onLongPaste={pasteInParts}
        onCaret={setCaret}
        onFollow={followAt}
      />
      <LinkStrip text={part.shown} caret={caret} />
    </>
  );
}

/** A note's text, open for typing while this is mounted. Give it the note's id as its key. */
export function BodyField(props: Props) {
  const { noteId, fill } = props;
  const draft = useDraft(noteId);
  useEffect(() => {
    void openDraft(noteId);
    return () => void closeDraft(noteId);
  }, [noteId]);

  return (
    <View style={fill ? styles.fill : styles.grow}>
      {draft && <OpenField {...props} body={draft.text} />}
      {draft?.error ? <SaveFailure cause={draft.error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { minHeight: INLINE_MIN_HEIGHT },
});
