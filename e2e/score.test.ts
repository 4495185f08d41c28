import assert from 'node:assert/strict';
import { test } from 'node:test';

import { daysAfter, stockholmDay } from '@mortgage-review/core';

import { assertAccessible, startProduct } from './support';

const product = await startProduct();

const household = {
  profile: { propertyValue: 4_000_000, monthlyIncome: 72_000 },
  loans: [
    { balance: 1_200_000, rate: 3.15, monthlyAmortization: 3000 },
    {
      balance: 900_000,
      rate: 2.35,
      monthlyAmortization: 0,
      rateType: 'fixed',
      bindingEnd: daysAfter(stockholmDay(Date.now()), 300),
    },
    { balance: 400_000, rate: 2.7, monthlyAmortization: 0 },
  ],
};

async function shownScore(page) {
  const label = await page.getByRole('img', { name: /^Score \d+ of 100/ }).getAttribute('aria-label');
  return Number(/\d+/.exec(label)[0]);
}

/** Tabs on until the control has the focus. */
async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  assert.fail(`The keyboard never reaches ${control}`);
}

async function activate(page, name) {
  await tabTo(page, page.getByRole('button', { name }));
  await page.keyboard.press('Enter');
}

test('by keyboard from Overview to a card and What if, and the change gives the promised score', async (t) => {
  const { page } = await product.openSignedIn(t, household);
  const before = await shownScore(page);

  await activate(page, /^Interest rate \d+/);
  await page.getByRole('heading', { name: 'How it is worked out' }).waitFor();
  const card = page.getByTestId('advice-rate.negotiate').filter({ visible: true });
  const points = Number(/\+(\d+) points/.exec(await card.innerText())[1]);
  assert.ok(points > 0);

  await activate(page, /^Try it/);
  await page.getByTestId('what-if-summary').getByText(`+${points} points`).waitFor();
  assert.equal(await shownScore(page), before + points);
  await activate(page, 'Close');
  await activate(page, 'Back');

  await activate(page, /1\s200\s000\skr.*3\.15/);
  await activate(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Interest rate' }).fill('2,72');
  await activate(page, 'Save');
  await page.getByRole('heading', { name: /history/i }).waitFor();
  await activate(page, 'Back');
  await page.getByRole('img', { name: `Score ${before + points} of 100` }).waitFor();

  await activate(page, /^History/);
  const line = await page.getByTestId('history-entry').first().innerText();
  assert.match(
    line,
    new RegExp(
      `\\+${points} points\\s+You changed your figures\\s+${before + points}\\s+Interest rate: \\d+ → \\d+`,
    ),
  );
});

test('a slider follows the mouse and the arrow keys, and makes no request', async (t) => {
  const { page } = await product.openSignedIn(t, { ...household, path: '/what-if' });
  const slider = page.getByRole('slider', { name: 'One-off payment' });
  const field = page.getByRole('textbox', { name: 'One-off payment' });
  const before = await shownScore(page);
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await tabTo(page, slider);
  await page.keyboard.press('ArrowRight');
  assert.match(await field.inputValue(), /^10\s000$/);

  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 14, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('img', { name: `Score ${before + 9} of 100` }).waitFor();
  assert.deepEqual(requests, []);
});

const PATHS = [
  '/',
  '/advice',
  '/score/rate',
  '/score/duration',
  '/score/debt',
  '/score/amortization',
  '/what-if',
  '/history',
  '/rate-decision',
];

for (const [name, visit] of Object.entries({
  'in English': household,
  'with estimates, in Swedish at 320 wide and 200 % text': {
    loans: [{}],
    language: 'sv',
    width: 320,
    textPercent: 200,
  },
})) {
  test(`every score screen is accessible ${name}`, async (t) => {
    const { page } = await product.openSignedIn(t, visit);
    for (const path of PATHS) {
      await page.goto(path);
      await page.getByRole('heading', { level: 2 }).first().waitFor();
      assert.doesNotMatch(await page.getByRole('main').innerText(), /undefined|NaN|\{\{/);
      await assertAccessible(page);
    }
  });
}
