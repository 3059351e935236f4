import { addStage } from '../../../src/workspace/board/stageActions';
import { cardsInStage, moveCards } from '../../../src/workspace/board/moveCards';
import { stagesOf } from '../../../src/workspace/cards';
import { editBodies, liveBodyOf } from '../../../src/workspace/editNotes';
import {
  deleteNote,
  renameNote,
  restoreNote,
  setNoteFont,
} from '../../../src/workspace/notes/changeNotes';
import { createNote, ensureDailyNote } from '../../../src/workspace/notes/createNotes';
import { putRecord } from '../../../src/workspace/records';
import { transact } from '../../../src/workspace/transact';

/** Few, so that devices often choose the same one. */
export const TITLES = ['Pond', 'Shed', 'Menú', 'Trip: plan', 'shed'];

const notesThatAre = (ws, presence) =>
  [...ws.notes.values()].filter((note) => note.presence === presence).map((note) => note.id);

/** Not through an editor, whose snapshots would keep every body whatever sync did. */
function edit({ ws, dice, word }, noteId) {
  return transact(ws, [noteId], (tx) => {
    const lines = liveBodyOf(tx, noteId).split('\n');
    const line = dice.pick([`- [ ] ${word}`, `${word} café`]);
    lines.splice(dice.below(lines.length + 1), dice.pick([0, 0, 1, 2]), line);
    editBodies(tx, [{ noteId, body: lines.join('\n') }]);
  });
}

const onNote =
  (act, presence = 'present') =>
  async (turn) => {
    const noteId = turn.dice.pick(notesThatAre(turn.ws, presence));
    if (noteId) await act(turn, noteId);
  };

async function move({ ws, dice }) {
  const task = dice.pick([...ws.tasks.values()]);
  const stageId = dice.pick(stagesOf(ws)).id;
  const after = dice.pick(cardsInStage(ws, stageId).filter((card) => card !== task))?.id;
  if (task) await moveCards(ws, [task.id], { stageId, after });
}

function checkHabit({ ws, dice }) {
  const key = `walk/2027-01-0${1 + dice.below(3)}`;
  return transact(ws, [], (tx) => putRecord(tx, 'check', key, dice.pick([true, null])));
}

/** Each appears as often as it should be chosen. */
export const USER_ACTIONS = [
  ...Array(6).fill(onNote(edit)),
  ...Array(3).fill(move),
  ({ ws, dice, word }) => createNote(ws, { title: dice.pick(TITLES), body: `- [ ] ${word}` }),
  async (turn) => edit(turn, await ensureDailyNote(turn.ws, '2027-01-06')),
  ({ ws }) => ensureDailyNote(ws, '2027-01-06'),
  onNote(({ ws, dice }, id) => renameNote(ws, id, dice.pick(TITLES))),
  onNote(({ ws }, id) => deleteNote(ws, id)),
  onNote(({ ws }, id) => restoreNote(ws, id), 'deleted'),
  onNote(({ ws, dice }, id) => setNoteFont(ws, id, dice.pick(['Lora', null]))),
  ({ ws, word }) => addStage(ws, { name: word }),
  checkHabit,
];
