import { type App, expect } from './fixtures';

export const button = (app: App, name: string | RegExp) =>
  app.page.getByRole('button', { name, exact: true });

export const attachmentFiles = (app: App) =>
  app.folder.list().filter((path) => /^attachments\/[^.]/.test(path));

export async function openNote(app: App, title: string) {
  await app.open('/notes');
  await app.page.getByText(title, { exact: true }).click();
  await expect(app.page.getByTestId('note-title')).toHaveValue(title);
}
