import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addSampleHouseholds } from '../src/features/samples/sample-households';
import { DAY } from '../src/base/support/time';
import { startApi } from './support/api';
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
    p25: 2.575,
    p50: 2.65,
    p75: 2.705,
    percentile: 70,
    histogram: [
      { from: null, to: 2.6, count: 10 },
      { from: 2.6, to: 2.7, count: 10 },
      { from: 2.7, to: null, count: 11 },
    ],
    medianLtv: 57.14,
    medianAmortPct: 1.2,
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
