import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { startApi } from './support/api';
import { SWEDISH } from './support/client';

const fixedUntil = (bindingEnd) => ({ rateType: 'fixed', bindingEnd });

test('the daily job alerts at 90 days, across a clock change, and only once', async (t) => {
  const api = await startApi(t, { start: '2027-08-31T09:00:00Z' });
  const user = await api.signIn();
  const loan = await user.addLoan(fixedUntil('2027-11-30'));
  const counts = [];
  for (let day = 0; day < 3; day += 1) {
    await api.runJobs();
    counts.push((await user.get('/notifications')).length);
    api.advance(DAY);
  }
  assert.deepEqual(counts, [0, 1, 1]);

  const [alert] = await user.with(SWEDISH).get('/notifications');
  assert.deepEqual([alert.type, alert.loanId, alert.read], ['consider_fixed', loan.id, false]);
  assert.match(alert.body, /hos SBAB går ut den 30\snovember\s2027/);
  await user.post('/notifications/read', { ids: [alert.id] });
  await user.delete(`/loans/${loan.id}`);
  const [kept] = await user.get('/notifications');
  assert.deepEqual([kept.read, kept.loanId], [true, null]);
});

test('saving alerts once for each end date, and follows the toggle', async (t) => {
  const user = await (await startApi(t)).signIn();
  const count = async () => (await user.get('/notifications')).length;
  await user.addLoan(fixedUntil('2027-01-05'));
  const { id } = await user.addLoan(fixedUntil('2027-03-07'));
  for (const day of ['2027-03-08', '2027-03-07']) await user.put(`/loans/${id}`, fixedUntil(day));
  assert.equal(await count(), 2);

  await user.put('/profile', { notifyFixedAdvice: false });
  await user.put(`/loans/${id}`, fixedUntil('2027-03-09'));
  assert.equal(await count(), 2);
  await user.put('/profile', { notifyFixedAdvice: true });
  assert.equal(await count(), 3);
});
