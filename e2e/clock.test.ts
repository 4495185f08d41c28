import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually, startProduct } from './support';

const product = await startProduct({ start: '2031-03-01T09:00:00Z', mail: true });

test('the server and the page share a clock that the test moves, and mail reaches the test', async (t) => {
  const loan = { rateType: 'fixed', bindingEnd: '2031-06-20' };
  const { page, api, email } = await product.openSignedIn(t, { loans: [loan] });
  const shownDay = () => page.evaluate(() => new Date().toISOString().slice(0, 10));
  assert.equal(await shownDay(), '2031-03-01');
  assert.equal((await product.mailTo(email)).length, 1);
  assert.deepEqual(await api('GET', '/notifications'), []);

  await product.setClock('2031-03-25T09:00:00Z');
  assert.equal(await shownDay(), '2031-03-25');
  const { sentAt } = await eventually(async () => (await api('GET', '/notifications'))[0]);
  assert.match(sentAt, /^2031-03-25/);
  await page.reload();
  assert.equal(await shownDay(), '2031-03-25');
});
