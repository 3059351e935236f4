import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';
import { Text } from 'react-native-paper';
import type { NoteVersion } from '../../domain/notes/note';
import type { Find } from '../../domain/notes/onlyInVersion';
import { messageOf } from '../../domain/refusal';
import { navigate } from '../../navigation/navigationRef';
import { useNote } from '../../store/notesStore';
import { addBackFinds, compareConflict, markReviewed } from '../../store/noticesStore';
import { Button } from '../Button';
import { CardSurface } from '../CardSurface';
import { FieldError } from '../FieldError';
import { Hint } from '../Hint';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { ItemList } from './ItemList';

/** One text view of a whole large note would stall a phone. Version history shows all of it. */
const SHOWN_CHARACTERS = 5000;

interface Props {
  version: NoteVersion;
  onClose: () => void;
}

export function ConflictSheet({ version, onClose }: Props) {
  const note = useNote(version.noteId);
  const [other, setOther] = useState<{ body: string; finds: Find[] }>();
  const [error, setError] = useState<string>();
  useEffect(() => {
    compareConflict(version).then(setOther, (failure) => setError(messageOf(failure)));
  }, [version, note]);

  function finish() {
    void markReviewed(version.id);
    onClose();
  }

  function openHistory() {
    finish();
    navigate('History', { noteId: version.noteId, versionId: version.id });
  }

  const finds = other?.finds ?? [];
  const addBack = (chosen: readonly Find[]) => void addBackFinds(version, chosen);
  const footer = (
    <>
      <Button label="Open in history" onPress={openHistory} />
      <Button kind="filled" label="Done" onPress={finish} />
    </>
  );
  return (
    <Sheet title={`The other version of “${note?.title}”`} onClose={onClose} footer={footer}>
      <Hint>
        The note has the newer edit. This one, from {format(version.savedAt, 'PPp')}, stays in its
        version history, where you can restore it.
      </Hint>
      <FieldError message={error} />
      {finds.length > 0 && (
        <Section title="Only in this version">
          <ItemList
            items={finds.map((find) => ({
              key: String(find.lineIndex),
              title: find.text,
              detail: find.openLine === null ? 'The note lacks this task' : 'Ticked only here',
              action: { label: 'Add back', run: () => addBack([find]) },
            }))}
          />
          {finds.length > 1 && (
            <Button kind="tonal" label="Add all back" onPress={() => addBack(finds)} />
          )}
        </Section>
      )}
      {other && (
        <Section title="Its text">
          <CardSurface padded>
            <Text selectable variant="bodyMedium">
              {other.body.slice(0, SHOWN_CHARACTERS).trimEnd()}
              {other.body.length > SHOWN_CHARACTERS && '…'}
            </Text>
          </CardSurface>
        </Section>
      )}
    </Sheet>
  );
}
