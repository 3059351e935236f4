import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { attachmentFiles, button, openNote } from './support/attachments';
import { expectAccessible } from './support/axe';
import { type App, expect, test } from './support/fixtures';

const PLAY = /^Play recording 1, 0:(0[1-9]|[1-5]\d)$/;

async function recordAFewSeconds(app: App) {
  await button(app, 'Record voice').click();
  await expect(app.page.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
}

/** Decodes the folder's one recording, which must hold the fake microphone's beeps. */
async function expectSoundInFolder(app: App) {
  await expect.poll(() => attachmentFiles(app)).toHaveLength(1);
  const file = readFileSync(join(app.folder.path, attachmentFiles(app)[0]!)).toString('base64');
  const { seconds, peak } = await app.page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const sound = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes.buffer);
    return {
      seconds: sound.duration,
      peak: sound.getChannelData(0).reduce((a, b) => Math.max(a, b)),
    };
  }, file);
  expect(seconds).toBeGreaterThan(0.9);
  expect(peak).toBeGreaterThan(0.01);
}

test.beforeEach(async ({ app }) => {
  app.folder.write({ 'Ideas.md': 'Some thoughts\n' });
  await openNote(app, 'Ideas');
});

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('a recording survives a restart, plays on a second device, and is deleted on both', async ({
    app,
    secondDevice,
  }) => {
    await recordAFewSeconds(app);
    await expectAccessible(app.page);
    await button(app, 'Stop and save').click();
    await expectSoundInFolder(app);
    await app.restart();
    await expect(button(app, PLAY)).toBeVisible();

    const other = await secondDevice();
    await openNote(other, 'Ideas');
    await button(other, PLAY).click();
    await expect(other.page.getByRole('timer')).not.toHaveText('0:00');
    await expect(button(other, PLAY)).toBeVisible({ timeout: 70_000 });

    await button(other, 'Delete recording 1').click();
    await button(other, 'Delete').click();
    await expect(button(app, PLAY)).toBeHidden();
    await expect.poll(() => attachmentFiles(app)).toEqual([]);
  });

  test('leaving the note while recording keeps the recording', async ({ app }) => {
    await recordAFewSeconds(app);
    await app.page.goBack();
    await expect(app.page.getByText('Recording saved')).toBeVisible();
    await expectSoundInFolder(app);
  });

  test('so does closing the window', async ({ app }) => {
    await recordAFewSeconds(app);
    await app.restart();
    await expect(button(app, PLAY)).toBeVisible();
    await expectSoundInFolder(app);
  });
});

test('a denied microphone says where to allow it, and can then be tried again', async ({ app }) => {
  await app.page.context().grantPermissions([]);
  await button(app, 'Record voice').click();
  await expect(app.page.getByText('The microphone is not allowed')).toBeVisible();
  await expect(app.page.getByText(/site settings/)).toBeVisible();

  await app.page.context().grantPermissions(['microphone']);
  await button(app, 'Try again').click();
  await expect(app.page.getByRole('timer')).toBeVisible();
});
