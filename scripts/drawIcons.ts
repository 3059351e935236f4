// npx tsx scripts/drawIcons.ts: redraws the PNG icons from assets/icon.svg.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from '../desktop/launch/findChromium';

const asset = (name: string) => join(__dirname, '../assets', name);
const scaled = (factor: number) =>
  `#mark { transform: scale(${factor}); transform-origin: center }`;

const ICONS = [
  { name: 'icon.png', size: 1024, style: '' },
  // Android crops an adaptive icon to as little as a circle 61% across.
  { name: 'adaptive-icon.png', size: 1024, style: `#ground { display: none } ${scaled(0.68)}` },
  { name: 'favicon.png', size: 192, style: `#ground { rx: 224px } ${scaled(1.12)}` },
];

async function main() {
  const svg = readFileSync(asset('icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    await page.screenshot({ path: asset(name), omitBackground: true });
  }
  await browser.close();
}

void main();
