import { useTasksStore } from '../../store/tasksStore';
import { DeleteStageDialog } from './DeleteStageDialog';
import { StageForm } from './StageForm';
import { StageListSheet } from './StageListSheet';

interface Props {
  /** Opens at one stage instead of the list. */
  stageId?: string;
  intent?: 'delete';
  onClose: () => void;
}

/** Adds, changes, reorders and deletes stages. It is open while mounted. */
export function StageEditor({ stageId, intent, onClose }: Props) {
  const stage = useTasksStore((state) => state.stages.find(({ id }) => id === stageId));
  if (stageId === undefined) return <StageListSheet onClose={onClose} />;
  if (!stage) return null;
  if (intent !== 'delete') return <StageForm stage={stage} onClose={onClose} />;
  return <DeleteStageDialog stage={stage} onDeleted={onClose} onCancel={onClose} />;
}
