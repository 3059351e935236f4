import { useState } from 'react';
import { PLAIN_STAGE } from '../../domain/board/stages';
import { unusedColour } from '../../domain/board/unusedColour';
import { stageSchema, type Stage } from '../../domain/board/stageSchema';
import { messageOf } from '../../domain/refusal';
import { addStage, updateStage } from '../../store/stageActions';
import { useTasksStore } from '../../store/tasksStore';

const settingsSchema = stageSchema.omit({ rank: true });

/** Holds a stage's fields while they are edited. Without a stage, saving adds one. */
export function useStageForm(stage: Stage | undefined, onSaved: () => void) {
  const [initial] = useState(() => {
    const blank = {
      ...PLAIN_STAGE,
      name: '',
      colour: unusedColour(useTasksStore.getState().stages),
    };
    const { name, colour, limit, order, collapsed } = stage ?? blank;
    return { name, colour, limit: String(limit ?? ''), order, collapsed };
  });
  const [fields, setFields] = useState(initial);
  const [errors, setErrors] = useState<{ name?: string; limit?: string }>({});
  const [saving, setSaving] = useState(false);

  const change = (changed: Partial<typeof fields>) => {
    setFields((was) => ({ ...was, ...changed }));
    setErrors((was) =>
      Object.fromEntries(Object.entries(was).filter(([key]) => !(key in changed))),
    );
  };

  const save = async () => {
    if (saving) return;
    const limit = fields.limit.trim() === '' ? null : Number(fields.limit);
    const { data, error } = settingsSchema.safeParse({ ...fields, limit });
    if (error) {
      return setErrors(
        Object.fromEntries(error.issues.map((each) => [each.path[0], each.message])),
      );
    }
    setSaving(true);
    try {
      await (stage ? updateStage(stage.id, data) : addStage(data));
      onSaved();
    } catch (failure) {
      setErrors({ name: messageOf(failure) });
      setSaving(false);
    }
  };

  const changed = JSON.stringify(fields) !== JSON.stringify(initial);
  return { fields, errors, changed, change, save: () => void save() };
}
