import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { DAY } from '../src/base/support/time';
import { startApi } from './support/api';
import { startWithBank } from './support/bank';
import { assertRefused } from './support/client';
import { scratchFolder } from './support/database';

const ONE = { number: '1' };
const TWO = { number: '2', balance: 500_000 };

const answer = (user, typed, fetched) =>
  user.call('POST', `/loans/${typed.id}/duplicate`, { sameAsLoanId: fetched?.id ?? null });
const debts = async (user) => (await user.get('/scores')).map(({ figures }) => figures.totalDebt);
const numbered = async (user, number) =>
  (await user.get('/loans')).find((loan) => loan.source === 'bank' && loan.loanNumber === number);

/** Each open question's candidates, by the loans' numbers. */
async function questions(user) {
  const [loans, asked] = [(await user.get('/overview')).loans, await user.get('/duplicates')];
  assert.deepEqual(
    asked.map(({ loanId }) => loanId),
    loans.filter(({ maybeDuplicate }) => maybeDuplicate).map(({ id }) => id),
  );
  const numberOf = (id) => loans.find((loan) => loan.id === id).loanNumber;
  return Object.fromEntries(
    asked.map(({ loanId, candidateIds }) => [numberOf(loanId), candidateIds.map(numberOf)]),
  );
}

test("a typed loan with the bank's number, under any of its names, becomes the bank's with all that the user set", async (t) => {
  const { user, connect, alerts } = await startWithBank(t);
  const own = {
    name: 'House',
    discount: 0.5,
    discountEnd: '2028-01-01',
    monthlyAmortization: 1234,
    startDate: '2020-01-01',
  };
  const typed = await user.addLoan({ lender: 'SBAB Bank', loanNumber: '01 ab', rate: 5, ...own });
  await connect([{ number: '01-AB', monthlyAmortization: null }]);

  assert.equal((await user.get('/overview')).totalDebt, 2_000_000);
  const loan = await user.get(`/loans/${typed.id}`);
  assert.deepEqual({ ...loan, ...own, source: 'bank' }, loan);
  assert.deepEqual([loan.rateHistory.map(({ rate }) => rate), await alerts('rate_change')], [[4, 5], []]);
});

test('every typed loan that could be a fetched one is asked about, whichever came first', async (t) => {
  const TYPED = [
    { loanNumber: 'lender', lender: 'sbab bank', balance: 400_000 },
    { loanNumber: 'unnamed', lender: 'Other lender', balance: 1_800_000 },
    { loanNumber: '2', lender: 'SEB', balance: 100_000 },
    { loanNumber: 'alike', lender: 'SEB', balance: 2_050_000, rate: 4.1 },
    { loanNumber: 'other rate', lender: 'SEB', rate: 3 },
    { loanNumber: 'other balance', lender: 'SEB', balance: 1_000_000 },
  ];
  for (const isTypedFirst of [true, false]) {
    const { user, connect } = await startWithBank(t);
    if (!isTypedFirst) await connect([ONE, TWO]);
    for (const loan of TYPED) await user.addLoan(loan);
    if (isTypedFirst) await connect([ONE, TWO]);
    assert.deepEqual(await questions(user), {
      lender: ['2', '1'],
      unnamed: ['1', '2'],
      2: ['2'],
      alike: ['1'],
    });
  }
});

test('a fetched loan is offered only until it is claimed, and again for a loan typed later', async (t) => {
  const { user, connect } = await startWithBank(t);
  await user.addLoan({ loanNumber: '3' });
  const [a, b] = [await user.addLoan({ loanNumber: 'a' }), await user.addLoan({ loanNumber: 'b' })];
  await connect([ONE, TWO, { number: '3' }]);
  assert.deepEqual(await questions(user), { a: ['1', '2'], b: ['1', '2'] });

  const first = await numbered(user, '1');
  assertRefused(await answer(user, a, b), 409, 'not_mergeable');
  await answer(user, a, first);
  assert.deepEqual(await questions(user), { b: ['2'] });
  assertRefused(await answer(user, b, first), 409, 'not_mergeable');

  await answer(user, b, null);
  await user.addLoan({ loanNumber: 'c' });
  assert.deepEqual(await questions(user), { c: ['3', '1', '2'] });
  assertRefused(await user.call('PUT', `/loans/${b.id}`, { lender: 'SBAB Bank', loanNumber: '1' }), 409);
});

test('a yes leaves one loan with its history, one binding alert, and no debt that never existed', async (t) => {
  const { api, user, connect, sync, alerts } = await startWithBank(t);
  const fixed = { bindingEnd: '2027-03-07' };
  const typed = await user.addLoan({
    ...fixed,
    rateType: 'fixed',
    rate: 4.5,
    name: 'House',
    monthlyAmortization: 777,
  });
  const second = await user.addLoan({ balance: 510_000 });
  api.advance(DAY);
  await user.put(`/loans/${typed.id}`, { rate: 4.2 });
  const [ownAlert] = await alerts('consider_fixed');
  const listed = (rate) => [{ ...ONE, ...fixed, rate, monthlyAmortization: null }, TWO];
  await connect(listed(4));
  await sync(listed(3.9));
  assert.equal((await debts(user))[0], 5_010_000);

  const fetched = await numbered(user, '1');
  await answer(user, typed, fetched);
  await answer(user, second, await numbered(user, '2'));
  await sync();

  const [merged, other, ...rest] = await Promise.all(
    (await user.get('/loans')).map(({ id }) => user.get(`/loans/${id}`)),
  );
  assert.deepEqual(
    [merged.id, merged.name, merged.monthlyAmortization, rest],
    [fetched.id, 'House', 777, []],
  );
  assert.deepEqual(
    [merged, other].map(({ rateHistory }) => rateHistory.map(({ rate }) => rate)),
    [[3.9, 4, 4.2, 4.5], [4]],
  );
  assert.deepEqual(await alerts('consider_fixed'), [{ ...ownAlert, loanId: fetched.id }]);
  assert.deepEqual(await debts(user), [2_500_000, 2_510_000, 2_510_000, 2_000_000]);
});

test('a question that was asked later takes its own doubled entries with it', async (t) => {
  const { user, connect } = await startWithBank(t);
  const a = await user.addLoan({ lender: 'SEB' });
  await connect([ONE, TWO]);
  await user.put('/profile', { propertyValue: 5_000_000 });
  const b = await user.addLoan({ lender: 'SEB', balance: 500_000 });
  await answer(user, a, await numbered(user, '1'));
  await answer(user, b, await numbered(user, '2'));
  assert.deepEqual(await debts(user), [2_500_000, 2_000_000]);
});

test('overrides, answers and open questions outlast a disconnection', async (t) => {
  const { user, connect } = await startWithBank(t);
  const listed = (monthlyAmortization) =>
    ['1', '2', '3', '4'].map((number) => ({ number, monthlyAmortization }));
  const separate = await user.addLoan({ loanNumber: 'separate' });
  await user.addLoan({ loanNumber: 'open' });
  const id = await connect(listed(3000));
  await answer(user, separate, null);
  const amortize = async (at, monthlyAmortization) =>
    user.put(`/loans/${(await user.get('/loans'))[at].id}`, { monthlyAmortization });
  await amortize(2, 5000);
  await amortize(3, 3000);

  await user.delete(`/connections/${id}`);
  assert.deepEqual(await questions(user), {});
  await amortize(4, 4000);
  await user.delete(`/connections/${await connect(listed(3500))}`);
  await connect(listed(3600));

  assert.deepEqual(
    (await user.get('/loans'))
      .slice(2)
      .map((loan) => [loan.monthlyAmortization, loan.amortizationOverridden]),
    [
      [5000, true],
      [3000, true],
      [4000, true],
      [3600, false],
    ],
  );
  assert.deepEqual(await questions(user), { open: ['1', '2', '3', '4'] });
});

test("0.1.0's answers are kept, and a loan that it doubled unasked is asked about", async (t) => {
  for (const [change, expected] of [
    [`lender = 'SBAB', "updatedAt" = "updatedAt" + 1`, {}],
    [
      `lender = 'Other lender', "updatedAt" = "updatedAt" + 1, "maybeDuplicate" = 1`,
      { 'T-1': ['1234-567890'] },
    ],
    [`lender = 'SBAB Bank'`, { 'T-1': ['1234-567890'] }],
  ]) {
    const DATA_DIR = scratchFolder(t);
    const file = join(DATA_DIR, 'released.sqlite');
    copyFileSync(new URL('fixtures/0.1.0.sqlite', import.meta.url), file);
    new Database(file)
      .exec(`update loans set ${change} where "bankCode" is null`)
      .exec(`update score_snapshots set "computedAt" = "computedAt" - 1 where position = 1`)
      .close();
    const user = await (await startApi(t, { database: { file }, environment: { DATA_DIR } })).signIn();
    assert.deepEqual(await questions(user), expected);
    if (!expected['T-1']) continue;

    await answer(user, ...(await user.get('/loans')));
    assert.deepEqual(await debts(user), [2_000_000, 800_000]);
  }
});
