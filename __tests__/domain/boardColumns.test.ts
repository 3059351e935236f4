import fc from 'fast-check';
import { cardsOfNote } from '../../src/domain/board/boardCard';
import { dueRange, NO_FILTER } from '../../src/domain/board/boardFilter';
import { CardIndex } from '../../src/domain/board/cardIndex';
import { orderOf } from '../../src/domain/board/cardOrder';
import { columnOf } from '../../src/domain/board/columns';
import { columnsAfterMove, neighboursAt, spotAt } from '../../src/domain/board/landing';
import { DEFAULT_STAGES } from '../../src/domain/board/stages';

const TODAY = '2027-01-20';
const NOTE = { id: 'n', title: 'Home', folder: 'Lists/Shop' };
const RULES = { stages: DEFAULT_STAGES, hidden: new Set(), foldSubTasks: false };
const [TO_DO] = DEFAULT_STAGES;

function task(text, { stageId = 'todo', rank = 'a0', completedAt = null, ...fields } = {}) {
  const done = completedAt !== null;
  const card = { stageId, rank, done, completedAt, lastOpen: null };
  return {
    id: text,
    cardKey: text,
    text,
    noteId: 'n',
    done,
    dueDate: null,
    parentId: null,
    card,
    ...fields,
  };
}

const cardsOf = (tasks, rules = {}) => cardsOfNote(NOTE, tasks, { ...RULES, ...rules });
const textsOf = (cards) => cards.map((card) => card.task.text);
const columnWith = (cards, filter = {}, stage = TO_DO) =>
  columnOf(stage, cards, { filter: { ...NO_FILTER, ...filter }, today: TODAY, showsOlder: false });

test('sub-tasks fold at any depth, except open ones in another stage', () => {
  const tasks = [
    task('Paint'),
    task('Tape', { parentId: 'Paint', stageId: 'done', completedAt: 1 }),
    task('Buy tape', { parentId: 'Tape' }),
    task('Sand', { parentId: 'Paint', stageId: 'doing' }),
    task('Buy paper', { parentId: 'Sand', stageId: 'doing', dueDate: TODAY }),
  ];
  const cards = cardsOf(tasks, { foldSubTasks: true });
  expect(textsOf(columnWith(cards).cards)).toEqual(['Paint', 'Sand']);
  expect(cards[0]).toMatchObject({ subTasks: 2, subTasksDone: 1 });
  expect(textsOf(columnWith(cards, { text: 'buy tape' }).cards)).toEqual(['Paint']);
  expect(textsOf(columnWith(cards, { due: 'today' }).cards)).toEqual(['Sand']);
});

test.each([
  ['note:n', 0],
  ['folder:Lists', 0],
  ['folder:Lists/Shop', 0],
  ['folder:List', 1],
  ['folder:Shop', 1],
])('hiding %s leaves %i', (key, total) => {
  expect(columnWith(cardsOf([task('Milk')], { hidden: new Set([key]) })).total).toBe(total);
});

test('a card is tucked away from the fifteenth day, unless an open task is folded into it', () => {
  const tasks = [
    task('Day 14', { completedAt: new Date(2027, 0, 6, 0, 0).getTime() }),
    task('Day 15', { completedAt: new Date(2027, 0, 5, 23, 59).getTime() }),
    task('Host', { completedAt: 1 }),
    task('Open', { parentId: 'Host' }),
  ];
  const column = columnWith(cardsOf(tasks, { foldSubTasks: true }));
  expect(textsOf(column.cards)).toEqual(['Day 14', 'Host']);
  expect(column).toMatchObject({ total: 3, older: 1 });
});

test.each([
  ['overdue', ['2027-01-19']],
  ['today', [TODAY]],
  ['week', [TODAY, '2027-01-27']],
  ['none', ['undated']],
  [dueRange('2027-01-28', '2027-01-27'), ['2027-01-27', '2027-01-28']],
  [dueRange('2027-01-28', null), ['2027-01-28']],
])('the due filter %j', (due, texts) => {
  const dated = ['2027-01-19', TODAY, '2027-01-27', '2027-01-28'].map((day) =>
    task(day, { dueDate: day }),
  );
  expect(textsOf(columnWith(cardsOf([...dated, task('undated')]), { due }).cards)).toEqual(texts);
});

test('a move is drawn where it will be saved, among cards that the filter hides', () => {
  const all = cardsOf(
    ['x1', 'a', 'x2', 'b', 'x3'].map((text, at) => task(text, { rank: `a${at}` })),
  );
  const column = columnWith(all, { text: 'x' });
  const moving = new Set(['x3']);
  const spot = spotAt(column.cards, 1, moving);
  expect(neighboursAt(all, 'manual', spot, moving)).toEqual({ after: 'x1', before: 'a' });
  const [drawn] = columnsAfterMove([column], [all[4]], { stageId: 'todo', spot });
  expect(textsOf(drawn.cards)).toEqual(['x1', 'x3', 'x2']);
  expect(neighboursAt(all, 'manual', spotAt(column.cards, 0, moving), moving)).toEqual({
    after: null,
    before: 'x1',
  });
});

test('an index patched note by note equals one sorted from scratch', () => {
  const stages = [{ ...TO_DO, order: 'due' }, ...DEFAULT_STAGES.slice(1)];
  const fields = fc.record({
    stageId: fc.constantFrom('todo', 'doing', 'gone'),
    rank: fc.constantFrom('a0', 'a1', 'a2'),
    dueDate: fc.constantFrom(null, TODAY, '2027-02-01'),
  });
  const edits = fc.array(fc.tuple(fc.constantFrom('p', 'q', 'r'), fc.array(fields)));
  const property = fc.property(edits, (steps) => {
    const index = new CardIndex(stages);
    const notes = new Map();
    for (const [noteId, lines] of steps) {
      // The first task keeps its identity, as one that an edit left alone does.
      const kept = notes.get(noteId)?.[0]?.task;
      const tasks = lines.map((line, at) => (at === 0 && kept) || task(`${noteId}${at}`, line));
      notes.set(noteId, cardsOf(tasks, { stages }));
      index.update([[noteId, notes.get(noteId)]]);
    }
    for (const stage of stages) {
      const cards = [...notes.values()].flat().filter((card) => card.stageId === stage.id);
      expect(index.inStage(stage.id)).toEqual(cards.sort(orderOf(stage)));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});
