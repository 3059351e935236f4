import { expect, type Page } from '@playwright/test';

/** Covered screens stay in the page, so these look only at the one in front. */
export const noteBody = (page: Page) => page.getByTestId('note-body').filter({ visible: true });
export const noteTitle = (page: Page) => page.getByTestId('note-title').filter({ visible: true });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Opens a note from the notes list. */
export async function openListed(page: Page, title: string) {
  await button(page, title).click();
  await expect(noteTitle(page)).toHaveValue(title);
  await expect(noteBody(page)).toBeVisible();
}

export const selectionOf = (page: Page) =>
  noteBody(page).evaluate((area: HTMLTextAreaElement) => ({
    before: area.value.slice(0, area.selectionStart),
    selected: area.value.slice(area.selectionStart, area.selectionEnd),
    scrollTop: area.scrollTop,
  }));
