import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { assertAccessible, startProduct } from './support';

// The shipped averages stop being offered after twelve months, so this one is always from last month.
const folder = mkdtempSync(join(tmpdir(), 'rates-'));
after(() => rmSync(folder, { recursive: true }));
const RATES_FILE = join(folder, 'rates.csv');
const month = new Date(Date.now() - 31 * 86_400_000).toISOString().slice(0, 7);
writeFileSync(RATES_FILE, `lender,term,rate,date\nExample Bank,floating,2.00,${month}-01\n`);

const product = await startProduct({ env: { RATES_FILE } });

test('an offer is requested, received and accepted', async (t) => {
  const { page, api } = await product.openSignedIn(t, { path: '/switch', loans: [{}] });
  await page.getByText('40 000 kr a year').waitFor();
  await assertAccessible(page);

  await page.getByRole('button', { name: 'Request offer: Example Bank' }).click();
  await page.getByText(/only saved here/).waitFor();
  await assertAccessible(page);
  await page.getByRole('button', { name: 'I got an offer' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByText('Accepted').waitFor();

  const [{ targetLender, offeredRate, status }] = await api('GET', '/switch-requests');
  assert.deepEqual([targetLender, offeredRate, status], ['Example Bank', 2, 'accepted']);
});
