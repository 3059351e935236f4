import { useId } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextStyle } from 'react-native';
import type { Note } from '../../domain/notes/note';
import { isUntitled } from '../../domain/notes/noteList';
import { useNoteFont } from '../../hooks/useFont';
import { useDraft } from '../../store/draftsStore';
import { CONTENT_WIDTH, space, TOUCH_TARGET } from '../../theme/metrics';
import { useColours } from '../../theme/useColours';
import { FieldError } from '../FieldError';
import { useTitleDraft } from './useTitleDraft';

export function TitleField({ note, onSubmit }: { note: Note; onSubmit: () => void }) {
  const colours = useColours();
  const font = useNoteFont(note.id);
  const errorId = useId();
  const { typed, error, type, commit } = useTitleDraft(note.id);
  // A numbered title is only a stand-in, so typing starts from nothing.
  const untitled = isUntitled(note);
  // It appears with the body, which could otherwise take the focus in the middle of a word.
  const isOpen = useDraft(note.id) !== undefined;
  if (!isOpen) return null;

  return (
    <View style={styles.field}>
      <TextInput
        multiline
        {...(Platform.OS === 'web' && { rows: 1, blurOnSubmit: true })}
        testID="note-title"
        aria-label="Title"
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        placeholder={note.title}
        placeholderTextColor={colours.outline}
        value={typed ?? (untitled ? '' : note.title)}
        readOnly={note.dailyDate !== null}
        autoFocus={untitled && note.excerpt === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(text) => type(text.replace(/[\r\n]+/g, ' '))}
        onBlur={commit}
        onSubmitEditing={() => {
          void commit();
          onSubmit();
        }}
        style={[
          styles.title,
          growsWithText,
          font.bold,
          { fontSize: font.fontSize + 10, color: colours.onSurface },
        ]}
      />
      <FieldError id={errorId} message={error} />
    </View>
  );
}

const growsWithText = Platform.OS === 'web' && ({ fieldSizing: 'content' } as TextStyle);

const styles = StyleSheet.create({
  field: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  title: {
    minHeight: TOUCH_TARGET,
    maxHeight: 108,
    paddingHorizontal: 0,
    paddingVertical: 6,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
