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
    const stack = document.elementsFromPoint(box.x + box.width / 2, box.y + box.height / 2);
    return element.contains(stack.find((layer) => !layer.matches('[data-tapped]')));
  });
  assert.ok(isOnTop, `${control} is covered`);
}

async function openOnPhone(t, pathFor) {
  const user = await product.openSignedIn(t, { loans: [{}], width: 320, height: 640 });
  const session = await user.page.context().newCDPSession(user.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  await user.page.goto(pathFor(user.loans[0]));
  return user;
}

test('no inset or keyboard covers Save or the field in use', async (t) => {
  const { page } = await openOnPhone(t, ({ id }) => `/loans/${id}/edit`);
  // A phone's browser makes room for its keyboard by shrinking the page.
  await page.setViewportSize({ width: 320, height: 360 });
  const lowField = page.getByRole('textbox', { name: /^Amortization/ });
  await lowField.fill('0');
  await assertReachable(page, lowField);
  await assertReachable(page, page.getByRole('button', { name: 'Save' }));
});

test('a toast lies between the content and the tabs, and moves neither', async (t) => {
  const { page } = await openOnPhone(t, () => '/');
  const score = page.getByRole('img', { name: /^Score/ });
  const tabs = page.getByRole('tablist');
  const before = [await score.boundingBox(), await tabs.boundingBox()];
  const refresh = page.getByRole('button', { name: 'Refresh' });
  await refresh.click();

  const toast = await page.getByRole('alert').boundingBox();
  const content = await page.locator('[tabindex="0"]', { has: score }).first().boundingBox();
  assert.ok(toast.y >= content.y + content.height && toast.y + toast.height <= before[1].y);
  assert.deepEqual([await score.boundingBox(), await tabs.boundingBox()], before);
  for (const control of [refresh, ...(await page.getByRole('tab').all())])
    await assertReachable(page, control);
  await page.getByRole('alert').waitFor({ state: 'detached' });
});

test('a double tap does not reach what its first tap brought up', async (t) => {
  const { page } = await openOnPhone(t, () => '/profile');
  const row = page.getByRole('button', { name: /^Delete account/ });
  const confirm = page.getByRole('button', { name: 'Delete for good' });
  const middleOf = async (control) => {
    const { x, y, width, height } = await control.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await row.press('Enter');
  const spot = await middleOf(page.getByRole('button', { name: 'Cancel' }));

  // Under Cancel lies the page, with controls of its own.
  await page.evaluate(() => {
    window.tapped = [];
    addEventListener(
      'click',
      ({ target }) => window.tapped.push(target.closest('[role=main], [role=dialog]')?.role ?? null),
      true,
    );
  });
  await page.mouse.click(...spot, { clickCount: 2, delay: 125 });
  await confirm.waitFor({ state: 'detached' });
  assert.deepEqual(await page.evaluate('tapped'), ['dialog', null]);

  // A tap that comes later is meant.
  await row.click();
  await confirm.waitFor();
});
