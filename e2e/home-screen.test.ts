import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scratchFolder } from '../apps/server/test/support/database';
import { startProduct } from './support';
import { launchProfile } from './support/browser';

const product = await startProduct();

test('Chromium finds nothing in the way of installing the app, and an iPhone gets its icon', async (t) => {
  // A private window, which other tests use, can install nothing.
  const profile = await launchProfile(scratchFolder(t));
  try {
    const page = await profile.newPage();
    await page.goto(`${product.url}/welcome`, { waitUntil: 'networkidle' });
    const devTools = await profile.newCDPSession(page);
    assert.deepEqual((await devTools.send('Page.getAppManifest')).errors, []);
    assert.deepEqual(await devTools.send('Page.getInstallabilityErrors'), { installabilityErrors: [] });

    const icon = await fetch(
      product.url + (await page.locator('[rel=apple-touch-icon]').getAttribute('href')),
    );
    assert.equal(icon.headers.get('content-type'), 'image/png');
    assert.equal(Buffer.from(await icon.arrayBuffer()).readUInt32BE(16), 180);
  } finally {
    await profile.close();
  }
});

test('the header and the tabs stay clear of a phone’s notch and home bar', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}] });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.reload();
  const bell = await page.getByRole('button', { name: 'Alerts' }).boundingBox();
  const tab = await page.getByRole('tab', { name: 'Profile' }).boundingBox();
  assert.ok(bell.y >= 47, `${bell.y}`);
  assert.ok(tab.y + tab.height <= 844 - 34, `${tab.y + tab.height}`);
});
