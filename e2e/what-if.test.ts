import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct();

const household = {
  profile: { propertyValue: 4_000_000, monthlyIncome: 72_000 },
  loans: [
    { balance: 1_200_000, rate: 3.15, monthlyAmortization: 3000, discount: 0.5, discountEnd: '2027-03-31' },
    { balance: 900_000, rate: 2.35, monthlyAmortization: 0, rateType: 'fixed', bindingEnd: '2027-11-01' },
    { balance: 400_000, rate: 2.7, monthlyAmortization: 0 },
  ],
};

test('a slider follows the mouse and the arrow keys, and makes no request', async (t) => {
  const { page } = await product.openSignedIn(t, { ...household, path: '/what-if' });
  const slider = page.getByRole('slider', { name: 'One-off payment' });
  const summary = page.getByTestId('what-if-summary');
  await summary.getByText('8 813 kr a month').waitFor();
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', (request) => request.url().includes('/api/') && requests.push(request.url()));

  await slider.press('ArrowRight');
  await summary.getByText('8 786 kr a month').waitFor();
  assert.match(await page.getByRole('textbox', { name: 'One-off payment' }).inputValue(), /^10\s000$/);

  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + 14, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await summary.getByText('5 550 kr a month').waitFor();

  await page.getByRole('textbox', { name: 'One-off payment' }).fill('200 000');
  assert.equal(await slider.inputValue(), '200000');
  assert.deepEqual(requests, []);
});

test('at every moment of a drag, the summary and the table show the same trial', async (t) => {
  const { page } = await product.openSignedIn(t, { ...household, path: '/what-if' });
  const { x, y, width, height } = await page.getByRole('slider', { name: 'Floating rate' }).boundingBox();
  await page.evaluate(`
    window.seen = [];
    new MutationObserver(() => seen.push([
      document.querySelector('[data-testid=what-if-summary]').innerText.match(/.+ a month/)[0],
      document.querySelector('[aria-label^="Monthly cost."]').ariaLabel.split('What if: ')[1] + ' a month',
    ])).observe(document.body, { subtree: true, characterData: true, childList: true, attributes: true });
  `);
  await page.mouse.move(x + 14, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 14, y + height / 2, { steps: 40 });
  await page.mouse.up();
  await page.getByTestId('what-if-summary').getByText('15 429 kr a month').waitFor();

  const seen: string[][] = await page.evaluate('seen');
  assert.ok(new Set(seen.map(([summary]) => summary)).size > 1);
  for (const [summary, table] of seen) assert.equal(summary, table);
});

test('the steps together are tried, carried into Check your figures and saved, for the promised score', async (t) => {
  const { page, api } = await product.openSignedIn(t, {
    path: '/advice',
    profile: { propertyValue: 3_800_000, monthlyIncome: 65_000 },
    loans: [
      { lender: 'SEB', balance: 1_500_000, rate: 3.3, monthlyAmortization: 1000 },
      { lender: 'Nordea', balance: 1_000_000, rate: 2.9, monthlyAmortization: 0 },
    ],
  });
  const { score, together } = await api('GET', '/overview');
  const promised = score.total + together.points;
  await page.getByRole('button', { name: /Try them/ }).click();
  await page.getByRole('img', { name: `Score ${promised} of 100` }).waitFor();
  await page.getByRole('button', { name: 'Enter as my figures' }).click();
  await Promise.all([
    page.waitForResponse('**/api/check-in'),
    page.getByRole('button', { name: /^Save/ }).click(),
  ]);
  assert.equal((await api('GET', '/overview')).score.total, promised);

  // The plan is made, so it must not be offered on top of itself.
  await page.waitForURL((url) => url.pathname !== '/check-in');
  await page.getByText(`+${together.points} points`).filter({ visible: true }).waitFor({ state: 'hidden' });
  assert.equal(await page.getByRole('button', { name: 'Enter as my figures', disabled: false }).count(), 0);
});

const PATHS = ['/what-if', '/over-time', '/history', '/rate-decision', '/switch'];

for (const [name, visit] of Object.entries({
  'in English': {},
  'in Swedish at 320 wide and 200 % text': { language: 'sv', width: 320, textPercent: 200 },
})) {
  test(`What if, Over time, Rate Decision and Switch Lender are accessible ${name}`, async (t) => {
    const { page, api } = await product.openSignedIn(t, { ...household, ...visit });
    await api('PUT', '/profile', { riskTolerance: 'low' });
    for (const path of PATHS) {
      await page.goto(path);
      await page.getByRole('heading', { level: 2 }).first().waitFor();
      assert.doesNotMatch(await page.getByRole('main').last().innerText(), /undefined|NaN|\{\{/);
      await assertAccessible(page);
    }
  });
}
