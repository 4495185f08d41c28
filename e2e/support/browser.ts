import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import axe from 'axe-core';
import { type Browser, chromium, type Page } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function launchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  assert.ok(executablePath, 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: FLAGS };
}

export const launchChromium = (): Promise<Browser> => chromium.launch(launchOptions());

/** An ordinary window, with its profile in `folder`. */
export const launchProfile = (folder: string) => chromium.launchPersistentContext(folder, launchOptions());

export interface PageOptions {
  token?: string;
  language?: 'sv' | 'en';
  width?: number;
  height?: number;
  /** 200 doubles the browser's text size. */
  textPercent?: number;
  timezoneId?: string;
}

/** A blank page in a browser profile of its own. `problems` gathers what its pages throw or log as errors. */
export async function newPage(browser: Browser, url: string, options: PageOptions = {}) {
  const { token, language = 'en', width = 390, height = 844, textPercent, timezoneId } = options;
  const localStorage = token ? [{ name: 'session-token', value: token }] : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width, height },
    locale: language === 'sv' ? 'sv-SE' : 'en-GB',
    timezoneId,
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
  });
  if (textPercent)
    await context.addInitScript(
      `addEventListener('DOMContentLoaded', () => { document.documentElement.style.fontSize = '${textPercent}%' })`,
    );

  const problems: string[] = [];
  context.on('weberror', (event) => problems.push(String(event.error().stack)));
  context.on('console', (message) => {
    // Chromium logs every refused request, and tests cause those on purpose.
    const isRefusal = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRefusal) problems.push(message.text());
  });
  return { page: await context.newPage(), problems };
}

/** WCAG 2.2 AA as far as axe can tell, and no sideways scrolling. */
export async function assertAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => {
    // Text that is still fading in has too little contrast.
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    });
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    return document.documentElement.scrollWidth > innerWidth
      ? [...found, 'The page scrolls sideways']
      : found;
  });
  assert.deepEqual(faults, []);
}
