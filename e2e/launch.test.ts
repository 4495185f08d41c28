import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct();

test('the built app opens on a score, from compressed files on its own server only', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}] });
  await page.getByText('2 000 000 kr').first().waitFor();
  await assertAccessible(page);

  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );
  assert.deepEqual([...new Set(fetched.map(({ name }) => new URL(name).origin))], [product.url]);
  const script = fetched.find(({ name }) => name.endsWith('.js'));
  assert.ok(script.encodedBodySize < script.decodedBodySize / 2);
  assert.match(await (await fetch(script.name)).text(), /^\/\/# allFunctionsCalledOnLoad\n/);
});
