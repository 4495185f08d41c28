import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { startApi } from './support/api';
import { fieldsOf, fixedUntil, startOverTime } from './support/calendar';
import { aLoan, SWEDISH } from './support/client';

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

async function alertsOn({ api, user, goTo }, day) {
  await goTo(day);
  await api.runJobs();
  return user.get('/notifications');
}

test('a discount is told 90 days ahead, once for each date, and its end as an estimate', async (t) => {
  const started = await startOverTime(t);
  const { id } = await started.user.addLoan({ name: 'Huset', discount: 0.5, discountEnd: '2027-04-07' });
  const kindsOn = async (day) =>
    (await alertsOn(started, day)).map((alert) => fieldsOf(alert, 'type', 'estimated', 'loanId'));
  assert.deepEqual(await kindsOn('2027-01-06'), []);
  for (const day of ['2027-01-07', '2027-04-07'])
    assert.deepEqual(await kindsOn(day), [['discount_ends', false, id]]);
  assert.deepEqual(await kindsOn('2027-04-08'), [
    ['rate_change', true, id],
    ['discount_ends', false, id],
  ]);

  const [moved, ends] = await started.user.get('/notifications');
  assert.match(moved.body, /“Huset” at SBAB has probably gone up from 4.00\s% to about 4.50\s%/);
  assert.match(ends.body, /discount on “Huset” at SBAB ends on 7\sApril\s2027/);
});

test('a likely rate change is told once for each stated rate, from 0.1', async (t) => {
  const started = await startOverTime(t);
  const { id } = await started.user.addLoan();
  async function countOn(day, floating) {
    await started.goTo(day);
    started.setMarket({ [day]: { floating } });
    return (await alertsOn(started, day)).length;
  }
  assert.deepEqual([await countOn('2027-04-08', 3.5), await countOn('2027-04-09', 2.819)], [0, 0]);
  assert.deepEqual([await countOn('2027-04-10', 2.82), await countOn('2027-05-01', 3.5)], [1, 1]);
  await started.user.put(`/loans/${id}`, { rate: 4 });
  assert.equal(await countOn('2027-09-01', 2.6), 2);
});

test('the rate toggle silences both', async (t) => {
  const started = await startOverTime(t);
  await started.user.put('/profile', { notifyRateChange: false });
  await started.user.addLoan({ discount: 0.5, discountEnd: '2027-02-01' });
  assert.deepEqual(await alertsOn(started, '2027-02-02'), []);
});

test('alike loans are told apart by name, number or place, never by a generated number', async (t) => {
  const { user } = await startOverTime(t);
  const loans = [{ name: 'Huset' }, { loanNumber: '12-3' }, { loanNumber: undefined }];
  await user.post('/check-in', {
    loans: loans.map((loan) => aLoan({ ...loan, ...fixedUntil('2027-02-01') })),
  });
  assert.deepEqual(
    (await user.get('/notifications')).map(({ body }) => body.match(/on (.*) at SBAB/)[1]),
    ['part 3', 'loan 12-3', '“Huset”'],
  );
});
