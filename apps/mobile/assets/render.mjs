// Draws the PNG files here and in ../public from mark.svg: `node apps/mobile/assets/render.mjs`.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from 'playwright-core';

const ON_NAVY = '--track: #00668A; --ring: #FFFFFF; --house: #FFFFFF';
const SQUARE = `${ON_NAVY}; background: #002D72`;
const ROUNDED = `${SQUARE}; border-radius: 22%`;
const SILHOUETTE = '--track: #FFFFFF55; --ring: #FFFFFF; --house: #FFFFFF';

// `share` is the mark's part of the width. Android may crop an adaptive icon to its middle 61 %.
const PICTURES = [
  { file: 'icon.png', size: 1024, share: 0.68, style: SQUARE },
  { file: 'adaptive-icon.png', size: 1024, share: 0.48, style: ON_NAVY },
  { file: 'monochrome-icon.png', size: 1024, share: 0.48, style: SILHOUETTE },
  { file: 'notification-icon.png', size: 96, share: 0.92, style: SILHOUETTE },
  { file: 'splash.png', size: 512, share: 1, style: '' },
  { file: 'favicon.png', size: 96, share: 0.8, style: ROUNDED },
  { file: '../public/icon-192.png', size: 192, share: 0.68, style: ROUNDED },
  { file: '../public/icon-512.png', size: 512, share: 0.68, style: ROUNDED },
  { file: '../public/icon-maskable.png', size: 512, share: 0.6, style: SQUARE },
  { file: '../public/apple-touch-icon.png', size: 180, share: 0.68, style: SQUARE },
];

const mark = readFileSync(join(import.meta.dirname, 'mark.svg'), 'utf8');
const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const { file, size, share, style } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>body { margin: 0 } svg { width: ${share * 100}% }</style>
    <div style="height: 100vh; display: grid; place-items: center; ${style}">${mark}</div>`);
  await page.screenshot({ path: join(import.meta.dirname, file), omitBackground: true });
}
await browser.close();
