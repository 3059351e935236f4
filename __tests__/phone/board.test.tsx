import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { zones } from '../../src/components/board/drag/dropZones';
import { openTab } from '../../src/navigation/navigationRef';
import { createNote, readBody } from '../../src/store/notesStore';
import { press, renderApp, settle } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  selectionAsync: async () => {},
}));
// The mock runs callbacks later, when the gesture's other events have already been sent.
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/src/mock'),
  scheduleOnRN: (run, ...args) => run(...args),
}));

/** Jest lays nothing out, so this stands in: three columns of 240 points, with their lists at 150. */
function frameOf(view) {
  const stages = [...zones.columns.keys()];
  const column = stages.findIndex((id) => zones.columns.get(id) === view);
  const list = stages.findIndex((id) => zones.lists.get(id)?.view.current === view);
  if (column >= 0) return { x: column * 250, y: 100, width: 240, height: 700 };
  if (list >= 0) return { x: list * 250, y: 150, width: 240, height: 650 };
  return { x: 0, y: 100, width: 750, height: 700 };
}

async function openBoard(body) {
  jest.spyOn(View.prototype, 'getBoundingClientRect').mockImplementation(function () {
    return frameOf(this);
  });
  await renderApp();
  const noteId = await act(() => createNote({ body }));
  act(() => openTab('Todos', { mode: 'board' }));
  await screen.findAllByTestId('board-card');
  return noteId;
}

/** Holds the first card of To do, and carries it to a point in the window. */
async function dragFirstCard(to, ending = State.END) {
  const down = { x: 100, y: 30, absoluteX: 100, absoluteY: 180 };
  act(() =>
    fireGestureHandler(getByGestureTestId('hold-todo'), [
      { state: State.BEGAN, ...down },
      { state: State.ACTIVE, ...down },
      { state: State.ACTIVE, ...to },
      { state: ending, ...to },
    ]),
  );
  await settle();
}

const counts = () => screen.getAllByTestId('column-count').map((count) => count.props.children);

test('a card dragged to Done is ticked in its note; a drag that is cut off or dropped outside is not', async () => {
  const noteId = await openBoard('- [ ] Call plumber\n');
  await dragFirstCard({ absoluteX: 600, absoluteY: 300 }, State.CANCELLED);
  await dragFirstCard({ absoluteX: 600, absoluteY: 20 });
  expect(counts()).toEqual(['1', '0', '0']);

  impactAsync.mockClear();
  await dragFirstCard({ absoluteX: 600, absoluteY: 300 });
  expect(await readBody(noteId)).toBe('- [x] Call plumber\n');
  expect(counts()).toEqual(['0', '0', '1']);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test('a screen reader moves a card by its actions, and hears the result', async () => {
  await openBoard('- [ ] Book van\n- [ ] Label boxes\n');
  for (const [text, actionName] of [
    ['Book van', 'move:doing'],
    ['Label boxes', 'move:doing'],
    ['Label boxes', 'up'],
  ]) {
    const card = screen.getByRole('button', { name: new RegExp(`^${text}, in`) });
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await settle();
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Moved to Doing, 1 of 2',
  );
  await press('button', 'Undo');
  const doing = within(screen.getAllByTestId('board-column')[1]).getAllByTestId('board-card');
  expect(doing[0]).toHaveTextContent(/Book van/);
});
