import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct({ demo: true });

test('the demo command shows Compare among labelled sample households, once the home has a value', async (t) => {
  const { page } = await product.openSignedIn(t, { path: '/compare', loans: [{ rate: 3.2 }] });
  await page.getByRole('button', { name: 'Add your home’s value' }).click();
  await page.getByLabel(/^Value of the home/).fill('3 500 000');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('heading', { name: /You pay more than about \d+\s% of similar households/ }).waitFor();
  await page.getByRole('img', { name: /Half pay between .* You pay 3\.20\s%/ }).waitFor();
  await page.getByText('Sample data').filter({ visible: true }).waitFor();
  await assertAccessible(page);
});

test('Compare holds in Swedish at 320 wide and 200 % text', async (t) => {
  const visit = { path: '/compare', language: 'sv', width: 320, textPercent: 200 } as const;
  const { page } = await product.openSignedIn(t, {
    ...visit,
    loans: [{}],
    profile: { propertyValue: 3_500_000 },
  });
  await page.getByText('Belåningsgrad').waitFor();
  const { x, width } = await page.getByText('Du 4,00 %').boundingBox();
  assert.ok(x >= 0 && x + width <= 320);
  await assertAccessible(page);
});
