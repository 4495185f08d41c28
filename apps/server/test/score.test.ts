import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR } from '../src/base/support/time';
import { startApi } from './support/api';
import { causes, startOverTime } from './support/calendar';
import { assertRefused, SWEDISH } from './support/client';
import { addHouseholds, ratesFrom } from './support/households';

const card = async (user, id) => (await user.get('/overview')).advice.find((advice) => advice.id === id);

test('the overview goes from empty to a score against the market', async (t) => {
  const user = await (await startApi(t)).signIn();
  const empty = await user.get('/overview');
  assert.deepEqual([empty.score, empty.loans, empty.totalDebt, empty.advice], [null, [], 0, []]);

  await user.addLoan();
  const overview = await user.get('/overview');
  assert.deepEqual(overview.score, {
    total: 48,
    rateScore: 0,
    durationScore: 13,
    debtScore: 12,
    amortScore: 23,
  });
  assert.deepEqual(overview.benchmark, { basis: 'market', p25: 2.47, p50: 2.72, p75: 2.97 });
  assert.deepEqual(
    [overview.totalDebt, overview.monthlyCost, overview.debtFreeYear],
    [2_000_000, 9667, 2083],
  );
  assert.match((await card(user, 'debt.value-missing')).text, /value/);
  assert.match((await card(user.with(SWEDISH), 'debt.value-missing')).text, /värd/);
});

test('the profile changes only what is given, and null clears', async (t) => {
  const user = await (await startApi(t)).signIn();
  const before = await user.put('/profile', {
    propertyValue: 4_000_000,
    monthlyIncome: 60_000,
    pushToken: 'p',
  });
  const after = await user.put('/profile', {
    monthlyIncome: null,
    notifyRateChange: false,
    email: 'b@example.com',
  });
  assert.deepEqual(after, { ...before, monthlyIncome: null, notifyRateChange: false });
  assertRefused(await user.call('PUT', '/profile', { propertyValue: 500_000_001 }), 400);
  assert.deepEqual(await user.get('/profile'), after);
});

test('each real change is a snapshot, even when the points stay', async (t) => {
  const user = await (await startApi(t)).signIn();
  await user.put('/profile', { propertyValue: 5_000_000 });
  const { id } = await user.addLoan();
  await user.put(`/loans/${id}`, { rate: 4.5 });
  await user.put(`/loans/${id}`, { rate: 4.5 });
  await user.put('/profile', { notifyRateChange: false, propertyValue: 5_000_000 });
  await user.get('/overview');
  const [newer, older, ...rest] = await user.get('/scores');
  assert.deepEqual([newer.figures.weightedRate, older.figures.weightedRate, rest], [4.5, 4, []]);
  assert.equal(newer.total, older.total);
});

test('a binding that ends is recorded once, from midnight in Stockholm, and not blamed on the next edit', async (t) => {
  const api = await startApi(t, { start: '2027-01-06T22:30:00Z' });
  const [reader, editor, absent] = [
    await api.signIn(),
    await api.signIn('b@example.com'),
    await api.signIn('c@example.com'),
  ];
  for (const user of [reader, editor, absent]) {
    await user.put('/profile', { riskTolerance: 'low' });
    await user.addLoan({ rateType: 'fixed', bindingEnd: '2027-01-06' });
  }
  assert.deepEqual(await causes(reader), ['edit']);

  api.advance(HOUR);
  await Promise.all([reader.get('/overview'), reader.get('/overview')]);
  await editor.put('/profile', { monthlyIncome: 90_000 });
  await api.runJobs();
  api.advance(DAY);
  assert.deepEqual(await causes(reader), ['binding', 'edit']);
  assert.deepEqual(await causes(editor), ['edit', 'binding', 'edit']);
  assert.equal((await absent.get('/scores'))[0].computedAt, '2027-01-06T23:30:00.000Z');
});

test('a new benchmark that moves the points is recorded', async (t) => {
  const api = await startApi(t);
  const user = await api.signIn();
  await user.addLoan({ rate: 3.1 });
  await addHouseholds(api.services, ratesFrom(3.2, 30));
  await api.runJobs();
  const [latest] = await user.get('/scores');
  assert.deepEqual(
    [latest.cause, latest.rateScore, latest.figures.benchmark.basis],
    ['benchmark', 25, 'everyone'],
  );
});

test('snapshots come 100 at a time', async (t) => {
  const user = await (await startApi(t)).signIn();
  const { id } = await user.addLoan({ balance: 10_000 });
  for (let step = 1; step <= 102; step += 1) await user.put(`/loans/${id}`, { balance: 10_000 + step });
  const first = await user.get('/scores');
  const second = await user.get(`/scores?before=${first.at(-1).id}`);
  assert.deepEqual([first.length, first[0].figures.totalDebt], [100, 10_102]);
  assert.deepEqual(
    second.map(({ figures }) => figures.totalDebt),
    [10_002, 10_001, 10_000],
  );
});

test('a hidden card stays hidden through a payment, and returns with a new rate', async (t) => {
  const user = await (await startApi(t)).signIn();
  const { id } = await user.addLoan();
  const isHidden = async () => (await card(user, 'rate.negotiate')).dismissed;
  await user.put('/advice/rate.negotiate', { dismissed: true });
  await user.put(`/loans/${id}`, { balance: 1_997_000 });
  assert.equal(await isHidden(), true);
  await user.put('/advice/rate.negotiate', { dismissed: false });
  assert.equal(await isHidden(), false);
  await user.put('/advice/rate.negotiate', { dismissed: true });
  await user.put(`/loans/${id}`, { rate: 4.2 });
  assert.equal(await isHidden(), false);
  assertRefused(await user.call('PUT', '/advice/rate.locked', { dismissed: true }), 404);
});

test('a repeated overview has the new time, and follows every change at once', async (t) => {
  const { api, user, goTo, setMarket } = await startOverTime(t);
  const { id } = await user.addLoan({ rate: 2.8 });
  const first = await user.get('/overview');
  api.advance(1234);
  const repeated = await user.call('GET', '/overview');
  assert.deepEqual(repeated.body, { ...first, generatedAt: '2027-01-06T09:00:01.234Z' });
  assert.equal(repeated.headers['content-type'], 'application/json; charset=utf-8');
  assert.notDeepEqual((await user.with(SWEDISH).get('/overview')).advice, first.advice);

  for (const [change, read, expected] of [
    [() => user.put(`/loans/${id}`, { name: 'Huset' }), ({ loans }) => loans[0].name, 'Huset'],
    [() => user.put('/profile', { borrowers: 2 }), ({ household }) => household.borrowers, 2],
    [
      () => user.put('/advice/rate.negotiate', { dismissed: true }),
      ({ advice }) => advice[0].dismissed,
      true,
    ],
    [() => setMarket({ '2027-01-01': { '5y': 4 } }), ({ market }) => market['5y'], 4],
    [() => goTo('2027-02-01'), ({ totalDebt }) => totalDebt, 1_997_000],
    [
      () => addHouseholds(api.services, ratesFrom(2.5, 30)).then(api.runJobs),
      ({ benchmark }) => benchmark.basis,
      'everyone',
    ],
  ]) {
    await user.get('/overview');
    await change();
    assert.equal(read(await user.get('/overview')), expected);
  }
  await user.post('/auth/sign-out');
  assertRefused(await user.call('GET', '/overview'), 401);
});
