import { attachmentFiles, button, openNote } from './support/attachments';
import { expectAccessible } from './support/axe';
import { type App, expect, TABLET, test } from './support/fixtures';

test.use(TABLET);

const onCanvas = (app: App) => app.page.getByRole('img', { name: 'Drawing area' }).locator('path');
const inNote = (app: App) => button(app, 'Open drawing 1').locator('path');

/** Real pen events, which Playwright's own mouse cannot send. */
async function penStroke(app: App, ...points: [x: number, y: number][]) {
  const devtools = await app.page.context().newCDPSession(app.page);
  const send = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', [x, y]: number[]) =>
    devtools.send('Input.dispatchMouseEvent', {
      ...{ type, x: x!, y: y!, pointerType: 'pen', button: 'left', clickCount: 1, force: 0.5 },
      buttons: type === 'mouseReleased' ? 0 : 1,
    });
  await send('mousePressed', points[0]!);
  for (const point of points.slice(1)) await send('mouseMoved', point);
  await send('mouseReleased', points.at(-1)!);
}

test.beforeEach(async ({ app }) => {
  app.folder.write({ 'Kitchen.md': 'Layout\n' });
  await openNote(app, 'Kitchen');
  await button(app, 'Draw').click();
  await expect(button(app, 'Save')).toBeDisabled();
  await penStroke(app, [200, 300], [300, 420], [450, 300], [600, 500]);
});

test('a drawing made with a pen survives a restart and reaches a second device', async ({
  app,
  secondDevice,
}) => {
  await penStroke(app, [400, 600]);
  await app.page.touchscreen.tap(500, 800);
  await penStroke(app, [100, 900], [700, 900]);
  await expect(onCanvas(app), 'a line, a dot and a line, but no palm').toHaveCount(3);
  await button(app, 'Undo').click();
  await button(app, 'Clear').click();
  await expect(onCanvas(app)).toHaveCount(0);
  await button(app, 'Undo').click();
  await button(app, 'Close').click();
  await button(app, 'Keep drawing').click();
  await expectAccessible(app.page);
  const stroke = await onCanvas(app).first().getAttribute('d');
  expect(stroke).toMatch(/^M200 \d+Q300 .*L600\.1 /);

  await button(app, 'Save').click();
  await expect.poll(() => attachmentFiles(app)).toEqual([expect.stringMatching(/\.svg$/)]);
  await app.restart();
  await expect(inNote(app)).toHaveCount(2);
  await expectAccessible(app.page);

  // Whatever else the file has gained on its way is neither run nor loaded.
  const [path] = attachmentFiles(app);
  const extras = '<script>document.title="ran"</script><image href="/picture.png"/></svg>';
  app.folder.write({ [path!]: app.folder.read(path!)!.replace('</svg>', extras) });
  const other = await secondDevice();
  await openNote(other, 'Kitchen');
  await expect(inNote(other).first()).toHaveAttribute('d', stroke!);
  await button(other, 'Open drawing 1').click();
  await expect(other.page.getByRole('img', { name: 'drawing 1' }).locator('path')).toHaveCount(2);
  await expect(other.page.locator('svg script, svg image')).toHaveCount(0);
});

test('strokes are lost only by Discard', async ({ app }) => {
  await button(app, 'Close').click();
  await button(app, 'Discard').click();

  await button(app, 'Draw').click();
  await expect(button(app, 'Save')).toBeDisabled();
  await penStroke(app, [111, 300], [300, 400]);
  await expect(onCanvas(app)).toHaveCount(1);
  await app.page.goBack();
  await expect
    .poll(() => attachmentFiles(app).map((path) => app.folder.read(path)))
    .toEqual([expect.stringContaining('d="M111 ')]);
});

test('a stroke that the pen is still drawing is kept on leaving', async ({ app }) => {
  await app.page.mouse.move(111, 600);
  await app.page.mouse.down();
  await app.page.mouse.move(300, 700);
  await expect(onCanvas(app)).toHaveCount(2);
  await app.page.goBack();
  await expect
    .poll(() => attachmentFiles(app).map((path) => app.folder.read(path)))
    .toEqual([expect.stringContaining('d="M111 ')]);
});
