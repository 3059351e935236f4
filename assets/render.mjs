// Redraws the PNG icons from icon.svg: node assets/render.mjs [path to a Chromium-family browser]
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const scaled = (factor) => `#mark { transform: scale(${factor}); transform-origin: center }`;

const icons = [
  { name: 'icon.png', size: 1024, style: '' },
  // Android crops an adaptive icon to as little as a circle 61% across.
  { name: 'adaptive-icon.png', size: 1024, style: `#ground { display: none } ${scaled(0.68)}` },
  { name: 'favicon.png', size: 192, style: `#ground { rx: 224px } ${scaled(1.12)}` },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, style } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${style}</style>${readFileSync(here('icon.svg'))}`,
  );
  await page.screenshot({ path: here(name), omitBackground: true });
}
await browser.close();
