import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startProduct } from './support';

const product = await startProduct();

const INSETS = { top: 47, bottom: 34 };

/** The control lies between the insets, and a tap at its middle would reach it. */
async function assertReachable(page, control) {
  const { y, height } = await control.boundingBox();
  assert.ok(
    y >= INSETS.top && y + height <= page.viewportSize().height - INSETS.bottom,
    `${control} is at ${y}`,
  );
  const isOnTop = await control.evaluate((element) => {
    const box = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
  });
  assert.ok(isOnTop, `${control} is covered`);
}

test('no inset, keyboard or toast covers Save, the header or the tabs', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}], width: 320, height: 640 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await page.goto('/loans/new');
  await page.getByRole('textbox', { name: 'Balance' }).fill('500 000');
  await page.getByRole('textbox', { name: 'Interest rate' }).fill('3');

  // A phone's browser makes room for its keyboard by shrinking the page.
  await page.setViewportSize({ width: 320, height: 360 });
  const lastField = page.getByRole('textbox', { name: 'Amortization a month' });
  const save = page.getByRole('button', { name: 'Save' });
  await lastField.fill('0');
  await assertReachable(page, lastField);
  await assertReachable(page, save);
  await page.setViewportSize({ width: 320, height: 640 });
  await save.click();

  await page.getByRole('alert').waitFor();
  const refresh = page.getByRole('button', { name: 'Refresh' });
  await refresh.waitFor();
  for (const control of [refresh, ...(await page.getByRole('tab').all())])
    await assertReachable(page, control);
});
