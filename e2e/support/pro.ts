import { type Page, expect } from '@playwright/test';

/** Buys Pro on the paywall that is showing. If a Pro feature led there, the app goes on to it. */
export async function buyInSandbox(page: Page) {
  await page.getByRole('button', { name: 'Buy lifetime' }).click();
  await expect(page.getByText('Pro active').filter({ visible: true }).first()).toBeVisible();
}

/** Unlocks Pro through the sandbox store. It lasts across `app.open` and `app.restart`. */
export async function unlockPro(app: { page: Page; open(route: string): Promise<void> }) {
  await app.open('/pro');
  await buyInSandbox(app.page);
}
