import type { Card } from '../../src/domain/board/cardSchema';
import { cardKeysOf, newCard, placeOf } from '../../src/domain/board/placement';
import { compareText } from '../../src/domain/board/rank';
import type { StageFields } from '../../src/domain/board/stageSchema';
import { type Stages, stagesFrom } from '../../src/domain/board/stages';
import { newestRecords } from '../../src/domain/records/newest';
import type { StoredRecord } from '../../src/domain/records/recordSchema';
import { type ParsedTask, parseTasks } from '../../src/domain/tasks/parseTasks';
import { pathKey } from '../../src/sync/format/fileNames';
import type { StoredNote } from './storedNotes';

interface BoardRecords {
  stages: Stages;
  cards: Map<string, Card | null>;
  /** The ids of notes whose header another program removed, by `pathKey`. */
  stripped: Map<string, string | null>;
}

/** Sorts after every rank: a line that the app has not seen yet goes to the bottom. */
const UNRANKED = '~';

export function boardRecords(logs: readonly StoredRecord[][]): BoardRecords {
  const stages = new Map<string, StageFields | null>();
  const cards: BoardRecords['cards'] = new Map();
  const stripped: BoardRecords['stripped'] = new Map();
  for (const record of newestRecords(logs.flat()).values()) {
    if (record.kind === 'stage') stages.set(record.key, record.value);
    if (record.kind === 'card') cards.set(record.key, record.value);
    if (record.kind === 'stripped') stripped.set(record.key, record.value);
  }
  return { stages: stagesFrom(stages), cards, stripped };
}

const parsed = new WeakMap<StoredNote, { id: string; lines: ParsedTask[]; keys: string[] }>();

function linesOf(note: StoredNote, id: string) {
  let known = parsed.get(note);
  if (known?.id !== id) {
    const lines = parseTasks(note.body);
    parsed.set(note, (known = { id, lines, keys: cardKeysOf(id, lines) }));
  }
  return known;
}

/** Every task, stage by stage, in the order that its cards were put in. */
export function placeTasks(notes: readonly StoredNote[], records: BoardRecords) {
  const { stages, cards, stripped } = records;
  const tasks = notes.flatMap((note) => {
    const formerId = note.hasHeader ? null : stripped.get(pathKey(note.path));
    const { lines, keys } = linesOf(note, formerId ?? note.id);
    return lines.map((line, index) => {
      const card = cards.get(keys[index]!) ?? newCard(line.done, UNRANKED, note.updatedAt, stages);
      const { stageId, rank } = placeOf({ card, done: line.done }, stages);
      return { line, note, rank, stage: stages.find((stage) => stage.id === stageId)! };
    });
  });
  return stages.flatMap((stage) =>
    tasks.filter((task) => task.stage === stage).sort((a, b) => compareText(a.rank, b.rank)),
  );
}
