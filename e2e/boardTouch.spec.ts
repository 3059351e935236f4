import { numbered, openBoard, pointIn, tasks } from './support/board';
import { expect, PHONE, test } from './support/fixtures';
import { pointerOf } from './support/pointer';

test.use(PHONE);

test('a card held and dropped on the Done chip is ticked in its note', async ({ app }) => {
  const board = await openBoard(app, { 'Home.md': tasks('Mend sock', 'Oil hinge', 'Fix tap') }, 3);
  const finger = await pointerOf(app.page, 'touch');
  await finger.lift(board.card('Mend sock'));
  await finger.moveTo(await pointIn(board.chip('Done')));
  await expect(board.dragged).toContainText('Move to Done');
  await finger.release();
  await expect.poll(() => app.folder.read('Home.md')).toContain('- [x] Mend sock');
  await expect(board.chip('Done')).toHaveAccessibleName('Done, 1');

  await finger.drag(board.card('Fix tap'), await pointIn(board.card('Oil hinge'), 0.1));
  await expect(board.snackbar).toContainText('1 of 2');
  await app.restart();
  await board.expectCards({ 'To do': ['Fix tap', 'Oil hinge'], Done: ['Mend sock'] });
});

test('a card held at the side turns the columns until it reaches Done', async ({ app }) => {
  const board = await openBoard(app, { 'Home.md': tasks('Mend sock') }, 1);
  const finger = await pointerOf(app.page, 'touch');
  await finger.lift(board.card('Mend sock'));
  await finger.moveTo({ x: 380, y: 400 });
  await expect(board.column('Done')).toBeInViewport({ ratio: 1 });
  await finger.moveTo({ x: 200, y: 400 });
  await finger.release();
  await expect.poll(() => app.folder.read('Home.md')).toContain('- [x] Mend sock');
});

test('swiping scrolls and snaps without dragging, and a visit to a note loses neither', async ({
  app,
}) => {
  const done = numbered('Done', 40).map((text) => `- [x] ${text}\n`);
  const body = tasks(...numbered('Job', 40)) + done.join('');
  const board = await openBoard(app, { 'Home.md': body }, 80);
  const finger = await pointerOf(app.page, 'touch');
  const leftOf = async (name: string) => (await pointIn(board.column(name), 0, 0)).x;
  const margin = await leftOf('To do');
  await expect(board.column('Doing')).toBeInViewport();
  await expect(board.column('Doing')).not.toBeInViewport({ ratio: 0.2 });

  await finger.swipe({ x: 180, y: 650 }, { x: 180, y: 350 });
  await expect.poll(() => board.scrollOf('To do')).toBeGreaterThan(150);
  await board.chip('Doing').tap();
  await expect.poll(() => leftOf('Doing')).toBe(margin);
  await finger.swipe({ x: 330, y: 500 }, { x: 90, y: 500 });
  await expect(board.column('Done')).toBeInViewport({ ratio: 1 });
  await expect(board.chip('Done')).toHaveAttribute('aria-current', 'true');
  await expect(board.snackbar).toBeHidden();
  await board.expectCounts(40, 0, 40);

  await board.column('Done').getByRole('link').nth(7).scrollIntoViewIfNeeded();
  await expect.poll(() => board.scrollOf('Done')).toBeGreaterThan(0);
  const before = await board.scrollOf('Done');
  const place = await pointIn(board.column('Done'));
  await board.column('Done').getByRole('link').nth(6).tap();
  await board.button('Back').tap();
  await expect.poll(() => board.scrollOf('Done')).toBe(before);
  expect(await pointIn(board.column('Done'))).toEqual(place);
});

test('a tap opens the task, and Select mode moves several cards in one drag', async ({ app }) => {
  const board = await openBoard(app, { 'Home.md': tasks('One', 'Two', 'Three') }, 3);
  await board.card('Two').tap();
  await board.button('Close', app.page.getByTestId('task-detail')).tap();

  await board.button('Select').tap();
  await board.card('One').tap();
  await board.card('Three').tap();
  await expect(app.page.getByTestId('selection-bar')).toContainText('2 selected');
  const finger = await pointerOf(app.page, 'touch');
  await finger.drag(board.card('Three'), await pointIn(board.chip('Doing')));
  await board.expectCards({ 'To do': ['Two'], Doing: ['One', 'Three'] });
  await board.button('Undo').tap();
  await board.expectCards({ 'To do': ['One', 'Two', 'Three'], Doing: [] });
});
