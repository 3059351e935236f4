import { expect, test, type App } from './support/fixtures';

/** A task is shown before the database has it, and its card reaches the folder only afterwards. */
const tasksAreStored = (app: App) =>
  expect.poll(() => app.folder.list().some((name) => name.endsWith('.jsonl'))).toBe(true);

test('a rewording in task detail survives closing the page before it is saved', async ({ app }) => {
  app.folder.write({ 'Home.md': '- [ ] Fix tap\n' });
  await app.open('/todos/board');
  await tasksAreStored(app);
  await app.page.getByTestId('board-card').getByText('Fix tap').click();
  await app.page.getByRole('textbox', { name: 'Task text' }).fill('Fix the kitchen tap');
  await app.restart();
  await expect.poll(() => app.folder.read('Home.md')).toContain('- [ ] Fix the kitchen tap');
});

test('a sub-task that was typed but not added is added at the next launch, once', async ({
  app,
}) => {
  app.folder.write({ 'Home.md': '- [ ] Fix tap\nEnd' });
  await app.open('/todos');
  await tasksAreStored(app);
  await app.page.getByRole('button', { name: 'Fix tap' }).click();
  await app.page.getByLabel('Add a sub-task').fill('Buy washer');
  await app.restart();
  await expect.poll(() => app.folder.read('Home.md')).toContain('tap\n  - [ ] Buy washer\nEnd');
  await app.restart();
  await expect(app.page.getByTestId('task-row')).toHaveText([/Fix tap/, /Buy washer/]);
});
