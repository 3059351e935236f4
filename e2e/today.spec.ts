import { expect, PHONE, test } from './support/fixtures';

test.use({ ...PHONE, timezoneId: 'America/Los_Angeles' });

// Evening there, and already the next day in UTC.
const EVENING = new Date('2027-01-06T20:00-08:00');

test.beforeEach(({ page }) => page.clock.install({ time: EVENING }));

test('ticking on Today rewrites the line, moves the task to Done, and can be undone', async ({
  app,
  page,
}) => {
  app.folder.write({
    'Home.md':
      '- [ ] Pay rent @2027-01-06\n- [ ] Return books @2027-01-02\n- [ ] Call plumber @2027-01-07\n',
  });
  await app.open('/');
  const rows = page.getByTestId('task-row').filter({ visible: true });
  await expect(rows).toHaveText([/Return books/, /Pay rent/]);

  await rows.getByText('Return books').tap();
  await expect(rows).toHaveCount(1);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(rows).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Pay rent' }).tap();
  await expect
    .poll(() => app.folder.read('Home.md'))
    .toContain('- [x] Pay rent @2027-01-06\n- [ ] Return books');

  await rows.getByRole('link', { name: 'Home' }).tap();
  await expect(page.getByTestId('note-body')).toHaveValue(/^- \[x\] Pay rent/);
  await page.getByRole('button', { name: 'Back' }).tap();

  await page.getByRole('tab', { name: 'To-dos' }).tap();
  await expect(rows).toHaveText([/Return books/, /Call plumber/]);
  await page.getByRole('button', { name: /^Done/ }).tap();
  await expect(page.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();
});

test('a tick below the daily note keeps what was typed before autosave', async ({ app, page }) => {
  await app.open('/today');
  const body = page.getByTestId('note-body');
  await body.fill('- [ ] Post parcel @2027-01-06');
  const box = page.getByRole('checkbox', { name: 'Post parcel' });
  await expect(box).toBeVisible();

  // With the clock stopped, autosave cannot come first.
  await page.clock.pauseAt(new Date('2027-01-06T21:00-08:00'));
  await body.press('ControlOrMeta+Home');
  await page.keyboard.insertText('Slept well\n');
  await box.tap();
  await page.clock.resume();

  const both = 'Slept well\n- [x] Post parcel @2027-01-06';
  await expect(body).toHaveValue(both);
  await expect.poll(() => app.folder.read('2027-01-06.md')).toContain(both);
});

test('midnight turns the page, but not under someone who is writing', async ({ app, page }) => {
  await app.open('/today');
  const body = page.getByTestId('note-body');
  await expect(body).toBeVisible();
  await page.clock.fastForward('03:55:00');
  await body.fill('Still up');
  await page.clock.fastForward('06:00');
  await expect(page.getByText('Thursday, January 7')).toBeVisible();
  await expect(body).toHaveValue('Still up');

  await page.getByRole('button', { name: 'Start today’s note' }).tap();
  await expect(body).toHaveValue('');
  await body.fill('To bed');
  await expect.poll(() => app.folder.read('2027-01-07.md')).toContain('To bed');
  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('heading', { name: '2027-01-08' })).toBeVisible();
  await expect(body).toHaveValue('');
});

test('the daily note’s recordings show under it', async ({ app, page }) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await page.context().grantPermissions(['microphone']);
  await app.open('/today');
  await button('Open full note').tap();
  await button('Record voice').tap();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await button('Stop and save').tap();
  await button('Back').tap();
  await expect(button('Open full note')).toBeVisible();
  await expect(button(/^Play recording 1/)).toBeVisible();
});
