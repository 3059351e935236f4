import { useBoardStore } from '../../../store/boardStore';
import { lanes } from '../lanes';
import { setAddingTo } from '../panels';

/** Opens quick add in a column, or in the first open one if that is collapsed. */
export function startAdding(columnIndex: number): void {
  const { columns } = useBoardStore.getState();
  const open = columns[columnIndex]?.stage.collapsed
    ? columns.findIndex(({ stage }) => !stage.collapsed)
    : columnIndex;
  const column = columns[open];
  if (!column) return;
  lanes.show(open, false);
  setAddingTo(column.stage.id);
}
