import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { dump } from './support/database';
import { startWithDemoBank } from './support/demo-bank';

test("the demo bank's loans are samples: apart from typed ones, unseen in public, and gone on disconnect", async (t) => {
  const { api, user, connect } = await startWithDemoBank(t);
  const typed = await user.addLoan({ lender: 'Demo bank', loanNumber: 'DEMO-1001' });
  const id = await connect();
  const [first, ...samples] = await user.get('/loans');
  assert.deepEqual([first, samples.map(({ sample }) => sample)], [typed, [true, true]]);

  api.services.settings.publicUrl = 'https://example.com';
  assert.deepEqual(await user.get('/loans'), [typed]);
  api.services.settings.publicUrl = null;

  await user.delete(`/connections/${id}`);
  assert.deepEqual(
    (await dump(api.db)).loans.map(({ id }) => id),
    [typed.id],
  );
  assert.deepEqual(
    (await user.get('/scores')).map(({ figures }) => figures.totalDebt),
    [2_000_000, 2_000_000],
  );
});

test('reconnecting the demo bank changes no loan and sends no alert, also in a new year', async (t) => {
  const { api, user, connect, changeRate } = await startWithDemoBank(t, { start: '2026-12-30T09:00:00Z' });
  const seen = async () => [
    (await user.get('/loans')).map(({ id, rate, bindingEnd }) => [id, rate, bindingEnd]),
    (await user.get('/notifications')).length,
  ];
  await connect();
  await changeRate('3,45');
  const before = await seen();
  assert.deepEqual([before[0][0][1], before[1]], [3.45, 1]);
  for (const wait of [0, 3 * DAY]) {
    api.advance(wait);
    await connect();
    assert.deepEqual(await seen(), before);
  }
});
