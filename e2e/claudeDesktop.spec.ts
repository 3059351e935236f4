import { Client } from '@modelcontextprotocol/client';
import { StdioClientTransport } from '@modelcontextprotocol/client/stdio';
import { expect, test } from './support/fixtures';

test('the config in Settings reads the board that the app made, with the app closed', async ({
  app,
}) => {
  const { page, folder } = app;
  folder.write({ 'Home.md': '- [ ] Call plumber\n- [ ] Trim hedge\n' });
  await app.open('/todos');
  await page.getByTestId('task-row').getByText('Trim hedge').click();
  await page.getByLabel('Stage: To do').click();
  await page.getByRole('menu').getByLabel('Doing').click();
  const files = () => folder.list().filter((path) => path.endsWith('.jsonl'));
  await expect
    .poll(() =>
      files()
        .map((path) => folder.read(path))
        .join(),
    )
    .toContain('"doing"');

  await app.open('/settings');
  const { mcpServers } = JSON.parse(await page.getByText('"mcpServers"').innerText());
  await page.goto('about:blank');
  await app.program.stop();

  const client = new Client({ name: 'test', version: '1' });
  await client.connect(new StdioClientTransport(mcpServers['notes-habit-tracker']));
  const { content } = await client.callTool({ name: 'list_tasks', arguments: {} });
  await client.close();
  expect(JSON.parse((content[0] as { text: string }).text).tasks).toMatchObject([
    { text: 'Call plumber', stage: 'To do', noteTitle: 'Home' },
    { text: 'Trim hedge', stage: 'Doing' },
  ]);
});
