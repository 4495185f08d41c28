import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { addNamedHouseholds, NAMED_HOUSEHOLDS } from '../src/features/samples/named-households';
import { rebuildBenchmarks } from '../src/features/peers/rebuild';
import { addSampleHouseholds } from '../src/features/samples/sample-households';
import { DAY } from '../src/base/support/time';
import { startApi } from './support/api';
import { goTo } from './support/calendar';
import { addHouseholds, ratesFrom } from './support/households';

async function homeowner(api, email = 'a@example.com', propertyValue = 3_000_000) {
  const user = await api.signIn(email);
  await user.put('/profile', { propertyValue });
  await user.addLoan({ rate: 2.7 });
  return user;
}

const basisOf = async (user) => (await user.get('/overview')).benchmark.basis;

test('the user is not one of the 30, but stays in the figures', async (t) => {
  const api = await startApi(t);
  const counted = await homeowner(api);
  await addHouseholds(api.services, ratesFrom(2.5, 29));
  await api.runJobs();
  assert.deepEqual([await counted.get('/compare'), await basisOf(counted)], [{ enough: false }, 'market']);

  // The 30 in the stored figures are all others to someone who came after the rebuild.
  const newcomer = await homeowner(api, 'b@example.com');
  assert.deepEqual([(await newcomer.get('/compare')).enough, await basisOf(newcomer)], [true, 'peers']);

  api.advance(DAY);
  await api.runJobs();
  const { updatedAt, ...comparison } = await counted.get('/compare');
  assert.deepEqual(comparison, {
    enough: true,
    p25: 2.6,
    p50: 2.65,
    p75: 2.7,
    weightedRate: 2.7,
    percentile: 70,
    histogram: [
      { from: null, to: 2.6, count: 10 },
      { from: 2.6, to: 2.7, count: 10 },
      { from: 2.7, to: null, count: 11 },
    ],
    medianLtv: 55,
    medianAmortPct: 1.25,
  });
});

test('a member of a thin band falls back on everyone, and counts as another in a band moved to', async (t) => {
  const api = await startApi(t);
  const user = await homeowner(api, 'a@example.com', 2_999_999);
  await addHouseholds(api.services, ratesFrom(2.5, 30));
  await api.runJobs();
  assert.deepEqual([await user.get('/compare'), await basisOf(user)], [{ enough: false }, 'everyone']);
  await user.put('/profile', { propertyValue: 3_000_000 });
  assert.equal(await basisOf(user), 'peers');
  await user.put('/profile', { propertyValue: null });
  assert.deepEqual([await user.get('/compare'), await basisOf(user)], [{ enough: false }, 'everyone']);
});

test('closed loans are no peers, and samples are only in the demo', async (t) => {
  for (const sampleData of [false, true]) {
    const api = await startApi(t, { settings: { sampleData } });
    await addHouseholds(api.services, ratesFrom(2.5, 30), { state: 'closed' });
    await addSampleHouseholds(api.services, 400);
    await api.runJobs();
    const user = await homeowner(api);
    for (const propertyValue of [1e6, 2e6, 3e6, 4e6, 6e6, 9e6]) {
      await user.put('/profile', { propertyValue });
      assert.equal((await user.get('/compare')).enough, sampleData);
    }
  }
});

async function basisAfterRebuild(api) {
  await rebuildBenchmarks(api.services);
  const newcomer = await api.signIn(`${randomUUID()}@example.com`);
  await newcomer.put('/profile', { propertyValue: 3_000_000 });
  return basisOf(newcomer);
}

test('households that have not checked their rate for a year are no peers', async (t) => {
  const api = await startApi(t);
  await addHouseholds(api.services, ratesFrom(2.5, 31));
  await goTo(api, '2028-01-06');
  assert.equal(await basisAfterRebuild(api), 'peers');
  await goTo(api, '2028-01-07');
  assert.equal(await basisAfterRebuild(api), 'market');
});

test('tiny debts, unlikely rates, and groups that are too alike or far from the market set no score', async (t) => {
  const api = await startApi(t);
  for (const [rates, loan] of [
    [ratesFrom(2.5, 30), { balance: 99_999 }],
    [ratesFrom(0, 30), {}],
    [Array(30).fill(2.7), {}],
    [ratesFrom(3.7, 30), {}],
  ]) {
    await api.db.deleteFrom('users').execute();
    await addHouseholds(api.services, rates, loan);
    assert.equal(await basisAfterRebuild(api), 'market');
  }
});

const PUBLIC = {
  catchMail: true,
  environment: { PUBLIC_URL: 'https://example.com', TRUST_PROXY: 'loopback', MAIL_FROM: 'a@example.com' },
};

test('on a public server an account counts from its eighth day', async (t) => {
  const api = await startApi(t, PUBLIC);
  await addHouseholds(api.services, ratesFrom(2.5, 30));
  await goTo(api, '2027-01-12');
  assert.equal(await basisAfterRebuild(api), 'market');
  await goTo(api, '2027-01-13');
  assert.equal(await basisAfterRebuild(api), 'peers');
});

test("on a public server addresses that differ after a + are one household, and none of the user's 30", async (t) => {
  const api = await startApi(t, PUBLIC);
  await addHouseholds(api.services, ratesFrom(2.5, 28));
  const accounts = [];
  for (const tag of ['', '+1', '+2+3']) accounts.push(await homeowner(api, `o_ne${tag}@example.com`));
  await goTo(api, '2027-02-01');
  assert.equal(await basisAfterRebuild(api), 'market');

  await homeowner(api, 'two@example.com');
  const lookalike = await api.signIn('oxne+1@example.com');
  await goTo(api, '2027-03-01');
  assert.equal(await basisAfterRebuild(api), 'peers');
  for (const account of accounts) assert.equal(await basisOf(account), 'market');
  assert.equal(await basisOf(lookalike), 'everyone');
});

test('a household between 30 accounts of one owner keeps its exact figures to itself', async (t) => {
  const api = await startApi(t);
  await addHouseholds(api.services, ratesFrom(2, 15), { balance: 1_000_000, monthlyAmortization: 0 });
  await addHouseholds(api.services, [2.837], { balance: 2_345_678, monthlyAmortization: 3210 });
  await addHouseholds(api.services, ratesFrom(3.5, 15), { balance: 3_000_000, monthlyAmortization: 9000 });
  await rebuildBenchmarks(api.services);
  const { p50, medianLtv, medianAmortPct } = await (await homeowner(api)).get('/compare');
  assert.deepEqual([p50, medianLtv, medianAmortPct], [2.85, 65, 1.75]);
});

test("the demo's named households show what they are there for, on any day", async (t) => {
  const api = await startApi(t, { start: '2027-10-31T09:00:00Z', settings: { sampleData: true } });
  await addNamedHouseholds(api.services);
  const shown = [];
  for (const { email } of NAMED_HOUSEHOLDS) {
    const { loans, advice } = await (await api.signIn(email)).get('/overview');
    assert.ok(loans.every(({ sample }) => sample));
    shown.push(advice[0].rule);
  }
  assert.deepEqual(shown, [
    'duration.binding-ends',
    'rate.update',
    'rate.negotiate',
    'rate.negotiate',
    'amortization.revalue',
    'rate.negotiate',
  ]);
});
