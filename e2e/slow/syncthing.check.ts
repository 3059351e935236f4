import { BoardPage, openBoard, pointIn, tasks } from '../support/board';
import { expect as expectSoon, test, type App } from '../support/fixtures';
import { button, noteBody, openListed } from '../support/notes';
import { NotesFolder } from '../support/notesFolder';
import { pointerOf } from '../support/pointer';
import { joinBySyncthing } from '../support/syncthing';

const expect = expectSoon.configure({ timeout: 90_000 });

async function paintDoor(device: App, colour: string) {
  await device.open('/notes');
  await openListed(device.page, 'Door');
  await noteBody(device.page).fill(colour);
  await expect.poll(() => device.folder.read('Door.md')).toContain(`\n${colour}`);
}

async function drag(device: App, text: string, stage: string) {
  const board = await openBoard(device, {}, 2);
  const mouse = await pointerOf(device.page, 'mouse');
  await mouse.drag(board.card(text), await pointIn(board.column(stage)));
  await board.expectCards({ [stage]: [text] });
}

test('edits made on both sides while Syncthing is paused all survive', async ({
  app,
  secondDevice,
}) => {
  const other = await secondDevice(new NotesFolder());
  const syncthing = await joinBySyncthing(app.folder.path, other.folder.path);
  try {
    await openBoard(app, { 'Door.md': 'plain', 'Moving.md': tasks('Book van', 'Label boxes') }, 2);
    await expect
      .poll(() => other.folder.list())
      .toEqual(expect.arrayContaining(['Door.md', 'Moving.md']));
    await openBoard(other, {}, 2);

    await syncthing.pause();
    await paintDoor(app, 'red');
    await paintDoor(other, 'blue');
    await drag(app, 'Label boxes', 'Doing');
    await drag(other, 'Book van', 'Done');
    expect(app.folder.read('Door.md')).toContain('\nred');
    await syncthing.resume();

    for (const { page, folder } of [app, other]) {
      await expect.poll(() => folder.read('Moving.md')).toContain('- [x] Book van');
      await button(page, 'Review').click({ timeout: 90_000 });
      await expect(page.getByRole('dialog').getByText('red', { exact: true })).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(new BoardPage(page).column('Doing')).toContainText('Label boxes');
      await expect(new BoardPage(page).column('Done')).toContainText('Book van');
      await expect.poll(() => folder.read('Door.md')).toContain('\nblue');
      const notes = () => folder.list().filter((path) => path.endsWith('.md'));
      await expect.poll(notes).toEqual(['Door.md', 'Moving.md']);
    }
    await expect.poll(() => other.folder.read('Door.md') === app.folder.read('Door.md')).toBe(true);
  } finally {
    await syncthing.stop();
  }
});
