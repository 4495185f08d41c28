import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { SECRET_KEY } from '../apps/server/test/support/world';
import { assertAccessible, startProduct } from './support';
import { startPostgres } from './support/postgres';

const postgres = await startPostgres();
const product = await startProduct({ env: { DATABASE_URL: postgres.url, SECRET_KEY } }).finally(() =>
  after(postgres.remove),
);

test('while PostgreSQL is down the figures are dated and a save is refused, and then all carries on', async (t) => {
  const { page, api, loans } = await product.openSignedIn(t, { loans: [{}] });
  const banner = page.getByText('This could not be updated').filter({ visible: true });
  await page.getByText('2 000 000 kr').first().waitFor();
  await page.goto(`/loans/${loans[0].id}/edit`);
  const balance = page.getByRole('textbox', { name: 'Balance' });
  const save = page.getByRole('button', { name: 'Save' });
  await balance.fill('1 900 000');

  await postgres.stop();
  await save.click();
  await page.getByRole('alert').waitFor();
  await banner.waitFor();
  await page
    .getByText(/^Last updated 6.January.2027/)
    .filter({ visible: true })
    .waitFor();
  assert.equal(await balance.inputValue(), '1 900 000');
  await assertAccessible(page);

  await postgres.start();
  await banner.waitFor({ state: 'detached', timeout: 60_000 });
  assert.equal((await api('GET', '/loans'))[0].balance, 2_000_000);
  await save.click();
  await page.getByText('1 900 000 kr').first().waitFor();
  assert.equal((await api('GET', '/loans'))[0].balance, 1_900_000);
});
