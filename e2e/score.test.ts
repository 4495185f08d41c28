import assert from 'node:assert/strict';
import { test } from 'node:test';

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
      bindingEnd: '2027-11-02',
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

test('by keyboard from Overview to a sum, and from a card to the promised score in What if', async (t) => {
  const { page } = await product.openSignedIn(t, household);
  const before = await shownScore(page);

  await activate(page, /^Interest rate \d+/);
  await activate(page, 'How it is worked out');
  await page
    .getByRole('dialog')
    .getByText(/^25 × .* →/)
    .waitFor();
  await page.keyboard.press('Escape');
  await activate(page, 'Back');
  const card = page.getByTestId('advice-rate.negotiate').filter({ visible: true });
  const points = Number(/\+(\d+) points/.exec(await card.innerText())[1]);
  assert.ok(points > 0);

  await activate(page, /^Try it/);
  await page.getByTestId('what-if-summary').getByText(`+${points} points`).waitFor();
  assert.equal(await shownScore(page), before + points);
});

const MARCH = {
  profile: { propertyValue: 5_200_000, monthlyIncome: 88_000 },
  loans: [
    { balance: 1_400_000, rate: 3.14, monthlyAmortization: 6500, discount: 0.75, discountEnd: '2027-03-31' },
    { balance: 1_300_000, rate: 1.39, monthlyAmortization: 0, rateType: 'fixed', bindingEnd: '2027-03-01' },
    { balance: 1_200_000, rate: 3.85, monthlyAmortization: 0, rateType: 'fixed', bindingEnd: '2028-11-01' },
  ],
};

for (const language of ['en', 'sv'] as const) {
  test(`the score, the cost and the next step's buttons fit the first screenful (${language})`, async (t) => {
    const { page } = await product.openSignedIn(t, { ...MARCH, language });
    const step = await page.getByTestId('advice-duration.binding-ends').boundingBox();
    const tabs = await page.getByRole('tablist').boundingBox();
    assert.ok(step.y + step.height <= tabs.y, `The step ends at ${step.y + step.height}`);
    assert.match(await page.getByTestId('score-card').innerText(), /74.*3\s900\s000.*15\s519.*12\s875/s);
  });
}

test("a card's details and letter are accessible, and the letter can be copied", async (t) => {
  const { page } = await product.openSignedIn(t, { ...MARCH, path: '/advice' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await activate(page, /starts to float/);
  await page
    .getByRole('dialog')
    .getByText(/22\s750\skr more a year/)
    .waitFor();
  await assertAccessible(page);
  await page.keyboard.press('Escape');

  await activate(page, /^Write to the bank: A binding/);
  await activate(page, /^Copy text/);
  await page.getByRole('button', { name: /^Copied/ }).waitFor();
  await assertAccessible(page);
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /^Hello,.*3\s900\s000\skr with you/s,
  );
});

const PATHS = ['/', '/advice', '/score/rate', '/score/duration', '/score/debt', '/score/amortization'];

for (const [name, visit] of Object.entries({
  'in English': household,
  'with estimates, in Swedish at 320 wide and 200 % text': {
    loans: [{}, { rateType: 'fixed', bindingEnd: '2027-02-01', name: 'Renoveringen av sommarhuset' }],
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
