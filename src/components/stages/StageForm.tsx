import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Stage } from '../../domain/board/stageSchema';
import { space, TOUCH_TARGET } from '../../theme/metrics';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { TickMark } from '../TickBox';
import { Touchable } from '../Touchable';
import { ColourChoice } from './ColourChoice';
import { DeleteStageDialog } from './DeleteStageDialog';
import { useStageForm } from './useStageForm';

const ORDERS = [
  { value: 'manual', label: 'Manual' },
  { value: 'due', label: 'By due date' },
] as const;

/** One stage's settings. Without a stage, it adds one. */
export function StageForm({ stage, onClose }: { stage?: Stage; onClose: () => void }) {
  const { fields, errors, changed, change, save } = useStageForm(stage, onClose);
  const [asking, setAsking] = useState<'delete' | 'discard' | null>(null);
  const stopAsking = () => setAsking(null);

  const footer = (
    <>
      {stage && (
        <Button label="Delete stage" onPress={() => setAsking('delete')} style={styles.apart} />
      )}
      <Button label="Cancel" onPress={onClose} />
      <Button label="Save" kind="filled" onPress={save} />
    </>
  );
  return (
    <Sheet
      title={stage ? 'Edit stage' : 'New stage'}
      footer={footer}
      onClose={changed ? () => setAsking('discard') : onClose}
    >
      <TextField
        label="Name"
        autoFocus={!stage}
        value={fields.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={save}
      />
      <View style={styles.field}>
        <Text variant="labelLarge">Colour</Text>
        <ColourChoice value={fields.colour} onChange={(colour) => change({ colour })} />
      </View>
      <TextField
        label="Card limit (warns, never blocks)"
        placeholder="No limit"
        inputMode="numeric"
        value={fields.limit}
        error={errors.limit}
        onChangeText={(limit) => change({ limit })}
        onSubmitEditing={save}
      />
      <View style={styles.field}>
        <Text variant="labelLarge">Order</Text>
        <SegmentedControl
          role="radio"
          label="Order"
          options={ORDERS}
          value={fields.order}
          onChange={(order) => change({ order })}
        />
      </View>
      <Touchable
        role="checkbox"
        aria-checked={fields.collapsed}
        onPress={() => change({ collapsed: !fields.collapsed })}
        style={styles.check}
      >
        <TickMark checked={fields.collapsed} />
        <Text variant="bodyLarge">Collapsed</Text>
      </Touchable>
      {asking === 'delete' && stage && (
        <DeleteStageDialog stage={stage} onDeleted={onClose} onCancel={stopAsking} />
      )}
      {asking === 'discard' && (
        <ConfirmDialog
          title="Discard changes?"
          message="This stage’s changes have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          destructive
          onConfirm={onClose}
          onCancel={stopAsking}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  apart: { marginRight: 'auto' },
  check: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
