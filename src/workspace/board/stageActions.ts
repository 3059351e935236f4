import { rankBetween, ranksBetween } from '../../domain/board/rank';
import { stageSchema, type Stage, type StageFields } from '../../domain/board/stageSchema';
import { PLAIN_STAGE } from '../../domain/board/stages';
import { unusedColour } from '../../domain/board/unusedColour';
import { MAX_STAGES } from '../../domain/limits';
import { titleKey } from '../../domain/notes/title';
import { parseOrRefuse } from '../../domain/parseOrRefuse';
import { Refusal } from '../../domain/refusal';
import { stagesOf } from '../cards';
import type { Transaction } from '../transaction';
import type { Workspace } from '../workspace';
import { inOrder, undoable, type Edit } from './history';
import { placeCards } from './lineEdits';
import { cardsInStage, placingsAt, requireStage } from './moveCards';
import { putStage } from './recordEdits';

export type StageSettings = Partial<Omit<StageFields, 'rank'>>;

/** Editing stages never changes a note. */
const stageAction = (ws: Workspace, plan: (tx: Transaction) => { label: string; edit: Edit }) =>
  undoable(ws, () => [], plan);

const checked = (stage: Stage) => parseOrRefuse(stageSchema, stage);

function refuseTakenName(ws: Workspace, { id, name }: Stage): void {
  const holder = stagesOf(ws).find(
    (other) => other.id !== id && titleKey(other.name) === titleKey(name),
  );
  if (holder) throw new Refusal(`There is already a stage called “${holder.name}”.`);
}

/** Puts a stage at a position among the others. */
function standAt(ws: Workspace, stage: Stage, index: number): Edit {
  const others = stagesOf(ws).filter(({ id }) => id !== stage.id);
  const above = others[index - 1]?.rank ?? null;
  const below = others[index]?.rank ?? null;
  // After a merge, neighbours may share a rank, or the only stage may be a stand-in with no record.
  if (above !== below && others.every(({ id }) => ws.records.stage.get(id) !== null)) {
    return putStage(stage.id, checked({ ...stage, rank: rankBetween(above, below) }));
  }
  const all = [...others.slice(0, index), stage, ...others.slice(index)];
  const ranks = ranksBetween(null, null, all.length);
  return inOrder(
    all.map((each, at) => putStage(each.id, checked({ ...each, rank: ranks[at] ?? '' }))),
  );
}

/** Adds a stage just before the last one, which goes on completing tasks. */
export function addStage(ws: Workspace, settings: StageSettings & { name: string }) {
  return stageAction(ws, () => {
    const stages = stagesOf(ws);
    if (stages.length >= MAX_STAGES) throw new Refusal(`A board holds up to ${MAX_STAGES} stages.`);
    const colour = unusedColour(stages);
    const stage = { ...PLAIN_STAGE, colour, ...settings, id: ws.makeId(), rank: '' };
    refuseTakenName(ws, stage);
    return { label: `Added ${stage.name.trim()}`, edit: standAt(ws, stage, stages.length - 1) };
  });
}

function describe(before: Stage, after: StageFields): string {
  if (after.name !== before.name) return `Renamed ${before.name} to ${after.name}`;
  if (after.collapsed === before.collapsed) return `Changed ${after.name}`;
  return `${after.collapsed ? 'Collapsed' : 'Expanded'} ${after.name}`;
}

export function updateStage(ws: Workspace, stageId: string, settings: StageSettings) {
  return stageAction(ws, () => {
    const before = requireStage(ws, stageId);
    const after = checked({ ...before, ...settings });
    if (after.name !== before.name) refuseTakenName(ws, { ...after, id: stageId });
    const fields = Object.keys(after) as (keyof StageFields)[];
    const same = fields.every((field) => after[field] === before[field]);
    return { label: describe(before, after), edit: same ? () => null : putStage(stageId, after) };
  });
}

/** `index` is the position that the stage ends up at, from 0. */
export function moveStage(ws: Workspace, stageId: string, index: number) {
  return stageAction(ws, () => {
    const stage = requireStage(ws, stageId);
    const stages = stagesOf(ws);
    const target = Math.max(0, Math.min(index, stages.length - 1));
    const edit = stages[target]?.id === stageId ? () => null : standAt(ws, stage, target);
    return { label: `Moved ${stage.name}`, edit };
  });
}

/** Its cards go, in order, to the bottom of the first stage that remains. No box changes. */
export function deleteStage(ws: Workspace, stageId: string) {
  return stageAction(ws, (tx) => {
    const { name } = requireStage(ws, stageId);
    const first = stagesOf(ws).find(({ id }) => id !== stageId);
    if (!first) throw new Refusal('A board needs at least one stage.');
    const cards = cardsInStage(ws, stageId);
    const placings = placingsAt(tx, cards, { stageId: first.id }, (task) => task.done);
    return {
      label: `Deleted ${name}`,
      edit: inOrder([placeCards(placings), putStage(stageId, null)]),
    };
  });
}
