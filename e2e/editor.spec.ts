import { expectAccessible } from './support/axe';
import { expect, PHONE, test } from './support/fixtures';
import { button, noteBody, noteTitle, openListed, selectionOf } from './support/notes';
import { dayFromNow } from './support/sampleNotes';

test('a note is written with Enter, Tab and the toolbar, all of which can be undone', async ({
  app,
  page,
}) => {
  await app.open('/notes');
  await expect(page.getByText('No notes yet. Start writing.')).toBeVisible();
  await button(page, 'New note').click();
  await expect(noteTitle(page)).toBeFocused();
  await expect(noteBody(page)).toBeVisible();
  await page.keyboard.type('Shopping\nMilk');
  await button(page, 'Checkbox').click();
  await page.keyboard.type('\nOat');
  await page.keyboard.press('Tab');
  await button(page, 'Due date').click();
  await page.getByRole('menuitem', { name: 'Tomorrow' }).click();
  const written = `- [ ] Milk\n    - [ ] Oat @${dayFromNow(1)}`;
  await expect(noteBody(page)).toHaveValue(written);
  await expect.poll(() => app.folder.read('Shopping.md')).toContain(written);
  await expectAccessible(page);

  await page.keyboard.press('ControlOrMeta+z');
  await expect(noteBody(page)).toHaveValue('- [ ] Milk\n    - [ ] Oat');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(noteBody(page)).toHaveValue('- [ ] Milk\n- [ ] Oat');

  await noteBody(page).fill('- [ ] Milk');
  await page.keyboard.type('\n\nSee');
  await button(page, 'Add saved link').click();
  await page.getByLabel('URL').fill('https://shop.example/');
  await button(page, 'Save').click();
  await expect(noteBody(page)).toHaveValue(
    /^- \[ \] Milk\nSee \[.+\]\(https:\/\/shop.example\/\)$/,
  );
});

test('a change by another program leaves the caret on its word, and line ends as they were', async ({
  app,
  page,
}) => {
  app.folder.write({ 'Fruit.md': 'apple\r\npear\r\nplum\r\n' });
  await app.open('/notes');
  await openListed(page, 'Fruit');
  await noteBody(page).evaluate((area: HTMLTextAreaElement) => {
    area.focus();
    area.setSelectionRange(10, 10);
  });

  app.folder.write({ 'Fruit.md': 'fig\r\napple\r\npear\r\nplum\r\nsloe\r\n' });
  await expect(noteBody(page)).toHaveValue('fig\napple\npear\nplum\nsloe\n');
  await page.keyboard.type(' tart\nlime');
  await expect.poll(() => app.folder.read('Fruit.md')).toContain('pear tart\r\nlime\r\nplum\r\n');
  expect((await selectionOf(page)).before).toBe('fig\napple\npear tart\nlime');
});

test('a taken title and an oversized paste are refused in place, and nothing is lost', async ({
  app,
  page,
}) => {
  app.folder.write({ 'Pond.md': 'Carp', 'Lake.md': 'Pike' });
  await app.open('/notes');
  await openListed(page, 'Pond');
  await noteTitle(page).fill('LAKE');
  await noteTitle(page).press('Enter');
  await expect(page.getByRole('alert').getByText('already called “LAKE”')).toBeVisible();

  const huge = `${'word '.repeat(200)}\n`.repeat(2200);
  // Playwright's own way of filling takes many seconds over this much text.
  await noteBody(page).evaluate((area: HTMLTextAreaElement, text) => {
    area.value = text;
    area.dispatchEvent(new InputEvent('input', { bubbles: true }));
  }, huge);
  await expect(page.getByRole('alert').getByText('up to 2 MB')).toBeVisible();
  expect((await noteBody(page).inputValue()).length).toBe(huge.length);
  expect(app.folder.read('Pond.md')).toBe('Carp');

  await noteBody(page).fill('Koi');
  await expect.poll(() => app.folder.read('Pond.md')).toMatch(/Koi$/);
  await expect(page.getByText('up to 2 MB')).toBeHidden();
});

test('a very long note opens at the part with the match, and saves whole', async ({
  app,
  page,
}) => {
  const filler = 'A line of a very long note\n'.repeat(18_000);
  app.folder.write({ 'Log.md': `${filler}needle\n${filler}` });
  await app.open('/search');
  await page.getByLabel('Search notes').fill('needle');
  await page.getByTestId('search-match').click();
  await expect(page.getByText('Part 5 of 10')).toBeVisible();
  await expect(noteBody(page)).toBeFocused();
  await page.keyboard.type('thread');
  await button(page, 'Next part').click();
  await expect(page.getByText('Part 6 of 10')).toBeVisible();
  // Undo must not apply the last part's typing to this one.
  await page.keyboard.press('ControlOrMeta+z');
  await button(page, 'Back').click();
  await expect
    .poll(() => app.folder.read('Log.md')?.endsWith(`\n${filler}thread\n${filler}`))
    .toBe(true);
});

test('a long paste goes into parts, where one past the limit is kept or undone', async ({
  app,
  page,
}) => {
  const paste = async (text: string) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.keyboard.press('ControlOrMeta+v');
  };
  const lines = 'A pasted line\n'.repeat(100_000);
  await page.context().grantPermissions(['clipboard-write']);
  app.folder.write({ 'Log.md': 'Start End' });
  await app.open('/notes');
  await openListed(page, 'Log');
  await noteBody(page).evaluate((area: HTMLTextAreaElement) => {
    area.focus();
    area.setSelectionRange(6, 6);
  });
  await paste(lines);
  await expect(page.getByText('Part 26 of 26')).toBeVisible();
  await page.keyboard.type('The ');

  await paste(lines);
  await expect(page.getByRole('alert').getByText('up to 2 MB')).toBeVisible();
  await expect(page.getByText('Part 51 of 51')).toBeVisible();
  await button(page, 'Undo paste').click();
  await expect(page.getByText('up to 2 MB')).toBeHidden();
  await page.keyboard.type('Very ');
  await expect
    .poll(() => app.folder.read('Log.md')?.endsWith(`\nStart ${lines}The Very End`))
    .toBe(true);
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('the list is newest first, and a swipe deletes after asking', async ({ app, page }) => {
    app.folder.write({ 'Home.md': '- [ ] Call **plumber**', 'Work/Plan.md': 'Draft' });
    await app.open('/notes');
    await openListed(page, 'Home');
    await noteBody(page).fill('- [ ] Call **roofer**');
    await button(page, 'Back').click();
    const rows = page.getByTestId('note-row').filter({ visible: true });
    await expect(rows.filter({ hasText: 'Call roofer' })).toBeVisible();
    const [home, plan] = await Promise.all(
      ['Home', 'Plan'].map((name) => button(page, name).boundingBox()),
    );
    expect(home!.y).toBeLessThan(plan!.y);
    await expectAccessible(page);

    const touch = await page.context().newCDPSession(page);
    for (const x of [300, 280, 240, 180, 120]) {
      const type = x === 300 ? 'touchStart' : 'touchMove';
      await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: home!.y + 30 }] });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByText('Delete “Home”?')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(rows).toHaveCount(1);
    await button(page, 'Undo').click();
    await expect(rows).toHaveCount(2);
  });
});
