import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'Pacific/Auckland' });

test('a streak waits for today’s check, also after a night asleep', async ({ app, page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await page.clock.install({ time: new Date('2027-01-05T21:00+13:00') });
  await app.open('/habits');
  await button('New habit').click();
  await page.getByLabel('Name').fill('Stretch');
  await page.keyboard.press('Enter');

  await button('Stretch, 0 day streak').click();
  await page.getByRole('checkbox', { name: 'Monday, January 4' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday, January 5' }).press('Space');
  await expect(page.getByTestId('current-streak')).toHaveText('2 days');
  await expect(page.getByRole('img', { name: /Week of Jan 4: 2 of 2$/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'December 29' })).toBeEnabled();
  await expect(page.getByRole('checkbox', { name: 'December 28' })).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'January 6' })).toBeDisabled();

  await page.getByRole('tab', { name: 'Today' }).click();
  const box = page.getByRole('checkbox', { name: 'Stretch' });
  await expect(box).toBeChecked();

  // A sleeping computer runs no timers.
  await page.clock.setSystemTime(new Date('2027-01-06T07:00+13:00'));
  await box.hover();
  await expect(box).not.toBeChecked();
  await expect(button('Stretch, 2 day streak')).toBeVisible();
  await box.click();
  await button('Stretch, 3 day streak').click();
  await expect(page.getByRole('checkbox', { name: 'Wednesday, January 6' })).toBeChecked();
});

test('the editor shows errors in place, asks before discarding, and hands the focus back', async ({
  app,
  page,
}) => {
  await app.open('/habits');
  const opener = page.getByRole('button', { name: 'New habit' });
  await opener.press('Enter');
  const editor = page.getByRole('dialog', { name: 'New habit' });
  await expect(editor.getByLabel('Name')).toBeFocused();
  await page.keyboard.insertText('x'.repeat(61));
  for (let day = 0; day < 7; day++) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
  }
  await editor.getByRole('button', { name: 'Save' }).press('Enter');
  await expect(editor.getByRole('alert')).toHaveText([
    'A habit name holds up to 60 characters.',
    'Choose at least one day.',
  ]);

  await page.keyboard.press('Tab');
  await expect(editor.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Discard' }).press('Enter');
  await expect(opener).toBeFocused();
  await expect(page.getByText('Add a routine to track.')).toBeVisible();
});
