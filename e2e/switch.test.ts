import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const folder = mkdtempSync(join(tmpdir(), 'rates-'));
after(() => rmSync(folder, { recursive: true }));
const RATES_FILE = join(folder, 'rates.csv');
writeFileSync(RATES_FILE, 'lender,term,rate,date\nExample Bank,floating,2.00,2026-12-01\n');

const product = await startProduct({ env: { RATES_FILE } });

test('an offer is requested, received and accepted', async (t) => {
  const { page, api } = await product.openSignedIn(t, { path: '/switch', loans: [{}] });
  await page.getByText('40 000 kr less a year').waitFor();
  await assertAccessible(page);

  await page.getByRole('button', { name: 'Request offer: Example Bank' }).click();
  await page.getByText(/no one has been told/).waitFor();
  await assertAccessible(page);
  await page.getByRole('button', { name: 'I got an offer' }).click();
  await page.getByRole('button', { name: 'Accept: Example Bank' }).click();
  await assertAccessible(page);
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByText('Accepted').waitFor();

  const [{ targetLender, offeredRate, status }] = await api('GET', '/switch-requests');
  assert.deepEqual([targetLender, offeredRate, status], ['Example Bank', 2, 'accepted']);
});
