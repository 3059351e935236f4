import { expect, test } from './support/fixtures';

test('a list keeps its place and focus under an opened note, and the rail stays', async ({
  app,
  page,
}) => {
  const lines = Array.from({ length: 80 }, (_, index) => `- [ ] Chore ${index + 1}`);
  app.folder.write({ 'Chores.md': lines.join('\n') });
  await app.open('/todos');
  const rows = page.getByTestId('task-row');
  const row = rows.filter({ has: page.getByText('Chore 80', { exact: true }) });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();

  const source = row.getByRole('link', { name: 'Chores' });
  await source.press('Enter');
  await expect(page.getByTestId('note-body')).toBeFocused();
  await expect(page).toHaveURL(/\/notes\/./);
  await expect(page.getByRole('tab', { name: 'To-dos' })).toHaveAttribute('aria-selected', 'true');
  await expect(row).toBeHidden();

  await page.goBack();
  await expect(row).toBeInViewport();
  await expect(source).toBeFocused();

  await page.getByRole('tab', { name: 'Habits' }).click();
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await expect(row).toBeInViewport();
});

test('an unknown address opens Today', async ({ app, page }) => {
  await app.open('/nowhere');
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('note-body')).toBeVisible();
});
