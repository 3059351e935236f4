// npm run screenshots -- /todos/board /notes [--click "Edit stages"]: three widths, light and dark.
import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { DESKTOP, PHONE, TABLET, launchOptions } from './browser';
import { NotesFolder } from './notesFolder';
import { Program } from './program';
import { sampleNotes } from './sampleNotes';

const SETTLE_MS = 1500;

const { positionals: routes, values } = parseArgs({
  allowPositionals: true,
  options: { click: { type: 'string', multiple: true }, empty: { type: 'boolean' } },
});

async function main() {
  const folder = new NotesFolder();
  if (!values.empty) folder.write(sampleNotes());
  const program = await new Program(folder).start();
  const browser = await chromium.launch(launchOptions);
  try {
    for (const size of [PHONE, TABLET, DESKTOP]) {
      const page = await browser.newPage(size);
      page.on('pageerror', (error) => console.error(error));
      page.on('console', (line) => line.type() === 'error' && console.error(line.text()));
      for (const route of routes.length ? routes : ['/today']) {
        await page.goto(program.url(route));
        await page.locator('#root :text-matches(".")').first().waitFor({ state: 'attached' });
        for (const name of values.click ?? []) {
          await page
            .getByLabel(name)
            .or(page.getByText(name))
            .locator('visible=true')
            .first()
            .click();
        }
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          const name = [...(route.match(/\w+/g) ?? []), size.viewport.width, colorScheme].join('-');
          await page.screenshot({ path: `.cache/screenshots/${name}.png` });
          console.log(`.cache/screenshots/${name}.png`);
        }
      }
      await page.close();
    }
  } finally {
    await browser.close();
    await program.dispose();
    folder.remove();
  }
}

void main();
