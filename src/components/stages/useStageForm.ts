import { z } from 'zod';
import { PLAIN_STAGE } from '../../domain/board/stages';
import { stageSchema, type Stage } from '../../domain/board/stageSchema';
import { unusedColour } from '../../domain/board/unusedColour';
import { useForm } from '../../hooks/useForm';
import { addStage, updateStage } from '../../store/stageActions';
import { useTasksStore } from '../../store/tasksStore';

const formSchema = stageSchema.omit({ rank: true }).extend({
  limit: z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : Number(typed)))
    .pipe(stageSchema.shape.limit),
});

/** A stage's fields while they are edited. Without a stage, saving adds one. */
export function useStageForm(stage: Stage | undefined, onSaved: () => void) {
  const stages = useTasksStore((state) => state.stages);
  const blank = { ...PLAIN_STAGE, name: '', colour: unusedColour(stages) };
  const { name, colour, limit, order, collapsed } = stage ?? blank;
  const initial = { name, colour, limit: String(limit ?? ''), order, collapsed };
  return useForm(formSchema, initial, async (values) => {
    const settings = formSchema.parse(values);
    await (stage ? updateStage(stage.id, settings) : addStage(settings));
    onSaved();
  });
}
