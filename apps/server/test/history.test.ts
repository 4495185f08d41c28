import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MOST_SNAPSHOTS } from '../src/features/score/snapshots';
import { causes, fieldsOf, fixedUntil, startOverTime } from './support/calendar';

const isHidden = async (user, id) =>
  (await user.get('/overview')).advice.find((card) => card.id === id).dismissed;

test('points that move by themselves are recorded with what moved them', async (t) => {
  const { api, setMarket, goTo } = await startOverTime(t);
  const households = {
    payments: { rate: 2, monthlyAmortization: 100_000 },
    binding: { rate: 1, monthlyAmortization: 0, ...fixedUntil('2027-01-31') },
    discount: { rate: 2, monthlyAmortization: 0, discount: 1, discountEnd: '2027-01-31' },
    benchmark: { rate: 2.8, monthlyAmortization: 0 },
  };
  const users = new Map();
  for (const [cause, loan] of Object.entries(households)) {
    users.set(cause, await api.signIn(`${cause}@example.com`));
    await users.get(cause).put('/profile', { propertyValue: 3_000_000 });
    await users.get(cause).addLoan(loan);
  }
  await goTo('2027-02-10');
  setMarket({ '2027-02-01': { floating: 2.82 } });
  for (const [cause, user] of users) {
    const scores = await user.get('/scores');
    assert.deepEqual(
      scores.map((entry) => fieldsOf(entry, 'cause', 'rules')),
      [
        [cause, 2],
        ['edit', 2],
      ],
    );
  }
});

test('a change that moves no figure adds no entry', async (t) => {
  const { user, goTo } = await startOverTime(t);
  const { id } = await user.addLoan({ monthlyAmortization: 100 });
  await goTo('2027-02-10');
  for (const change of [
    { loanNumber: '99', name: 'Huset', startDate: '2020-01-01' },
    { lender: 'SEB' },
    { discount: 0.2, discountEnd: '2028-01-01' },
    { balance: 1_999_900, rate: 4 },
  ])
    await user.put(`/loans/${id}`, change);
  await user.put('/profile', { borrowers: 2, basisValue: 4e6, basisDebt: 3e6 });
  assert.deepEqual(await causes(user), ['edit']);
});

test("one user's history is bounded, and keeps the newest", async (t) => {
  const { api, user } = await startOverTime(t);
  const { id } = await user.addLoan();
  const first = await api.db.selectFrom('score_snapshots').selectAll().executeTakeFirst();
  const copies = Array.from({ length: MOST_SNAPSHOTS - 1 }, (_, at) => ({ ...first, position: at + 2 }));
  await api.db.insertInto('score_snapshots').values(copies).execute();
  for (const rate of [3, 2]) await user.put(`/loans/${id}`, { rate });
  const kept = await api.db.selectFrom('score_snapshots').select('position').orderBy('position').execute();
  assert.deepEqual([kept.length, kept[0].position], [MOST_SNAPSHOTS, 3]);
  assert.equal((await user.get('/scores'))[0].figures.weightedRate, 2);
});

test('a hidden card that is put right shows again when it comes back', async (t) => {
  const { user } = await startOverTime(t);
  const { id } = await user.addLoan();
  await user.put('/advice/duration.fix-more', { dismissed: true });
  const fixed = await user.addLoan(fixedUntil('2030-01-01'));
  await user.delete(`/loans/${fixed.id}`);
  await user.put(`/loans/${id}`, { balance: 5_000_000 });
  assert.equal(await isHidden(user, 'duration.fix-more'), false);
});

test('a dismissal outlasts payments, and ends with its card while the user is away', async (t) => {
  const { api, user, goTo, setMarket } = await startOverTime(t);
  await user.addLoan({ rate: 2.8 });
  await user.put('/advice/rate.negotiate', { dismissed: true });
  await goTo('2027-02-10');
  assert.equal(await isHidden(user, 'rate.negotiate'), true);

  setMarket({ '2027-02-01': { floating: 2.8 } });
  await api.runJobs();
  setMarket({});
  assert.equal(await isHidden(user, 'rate.negotiate'), false);
});
