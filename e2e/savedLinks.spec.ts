import { expect, test } from './support/fixtures';

test('a saved link opens beside the app, and its deletion can be undone', async ({
  app,
  page,
  context,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const url = 'http://127.0.0.1/soup?serves=4';
  await context.route(url, (route) => route.fulfill({ body: 'Soup' }));
  await app.open('/links');
  await button('Add link').click();
  await page.getByLabel('URL').fill('javascript:alert(1)');
  await page.getByLabel('Title').fill('<b>Soup</b>');
  await button('Save').click();
  await expect(page.getByRole('alert')).toContainText('http or https');
  await page.getByLabel('URL').fill(url);
  await button('Save').click();

  const opened = context.waitForEvent('page');
  await page.getByText('<b>Soup</b>').click();
  await expect(await opened).toHaveURL(url);

  await button('Delete <b>Soup</b>').click();
  await expect(page.getByText('No saved links yet')).toBeVisible();
  await button('Undo').click();
  await expect(page.getByText(url)).toBeVisible();

  // Opened by its address, it still has a way back.
  await button('Back').click();
  await expect(page).toHaveURL(/\/more$/);
});
