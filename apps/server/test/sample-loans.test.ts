import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { dump } from './support/database';
import { startWithDemoBank } from './support/demo-bank';

const debts = async (user) => (await user.get('/scores')).map(({ figures }) => figures.totalDebt);

test('a typed loan is asked about beside samples, and a yes only sets it aside until they go', async (t) => {
  const { api, user, connect } = await startWithDemoBank(t);
  const typed = await user.addLoan({ lender: 'Nordea', loanNumber: 'DEMO-1001' });
  const id = await connect();
  const [asked, ...samples] = await user.get('/loans');
  assert.deepEqual(
    [asked, samples.map(({ sample }) => sample)],
    [{ ...typed, maybeDuplicate: true }, [true, true]],
  );

  await user.post(`/loans/${typed.id}/duplicate`, { sameAsLoanId: samples[0].id });
  await user.post('/sync');
  assert.deepEqual([await user.get('/loans'), (await user.get('/overview')).totalDebt], [samples, 2_400_000]);

  await user.delete(`/connections/${id}`);
  assert.deepEqual([await user.get('/loans'), await debts(user)], [[typed], [2_000_000]]);
  assert.equal((await dump(api.db)).loans.length, 1);
});

test('a loan that is set aside comes back when its stand-in is deleted, or the server goes public', async (t) => {
  const { api, user, connect } = await startWithDemoBank(t);
  await connect();
  const samples = await user.get('/loans');
  const typed = [];
  for (const { id: sameAsLoanId } of samples) {
    typed.push(await user.addLoan());
    await user.post(`/loans/${typed.at(-1).id}/duplicate`, { sameAsLoanId });
  }
  const ids = async () => (await user.get('/loans')).map(({ id }) => id);
  await user.delete(`/loans/${samples[0].id}`);
  assert.deepEqual(await ids(), [samples[1].id, typed[0].id]);

  api.services.settings.publicUrl = 'https://example.com';
  await user.post('/sync');
  assert.deepEqual([await ids(), await user.get('/duplicates')], [typed.map(({ id }) => id), []]);
});

test("disconnecting the demo bank takes its alerts and its share of the history, and nothing of the user's", async (t) => {
  const { user, connect, changeRate } = await startWithDemoBank(t);
  const typed = await user.addLoan({ rateType: 'fixed', bindingEnd: '2027-03-07' });
  const ownAlerts = await user.get('/notifications');
  const id = await connect();
  await user.post(`/loans/${typed.id}/duplicate`, { sameAsLoanId: null });
  await changeRate('3,45');
  await user.put(`/loans/${typed.id}`, { balance: 1_900_000 });
  await user.put(`/loans/${typed.id}`, { balance: 1_800_000 });
  assert.equal((await user.get('/notifications')).length, 2);

  await user.delete(`/connections/${id}`);
  assert.deepEqual(await debts(user), [1_800_000, 1_900_000, 2_000_000]);
  assert.deepEqual(await user.get('/notifications'), ownAlerts);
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
