import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { givenLoanNumber, partsToday, statementOf } from '@mortgage-review/core';

import { startWithBank } from './support/bank';
import { causes, fieldsOf, fixedUntil, goTo, startOverTime } from './support/calendar';
import { assertRefused, SWEDISH } from './support/client';
import { dump } from './support/database';

const aPart = (fields = {}) => ({
  id: randomUUID(),
  balance: 1_000_000,
  rate: 3,
  rateType: 'floating',
  monthlyAmortization: 1000,
  ...fields,
});

const confirmation = (overview) =>
  partsToday(overview).map((part) => ({ id: part.loan.id, ...statementOf(part, overview.today) }));

test('a first mortgage is one call and one snapshot, and a repeat changes nothing', async (t) => {
  const { api, user } = await startOverTime(t);
  const body = {
    loans: [aPart({ lender: 'seb' }), aPart({ lender: 'SEB', ...fixedUntil('2027-03-01') }), aPart()],
    remove: [randomUUID()],
    household: { propertyValue: 5_000_000, borrowers: 2 },
  };
  assert.equal((await user.call('POST', '/check-in', body)).status, 204);
  const stored = await dump(api.db);
  api.advance(1000);
  await user.post('/check-in', body);
  assert.deepEqual(await dump(api.db), stored);

  const { loans, household, totalDebt } = await user.get('/overview');
  assert.deepEqual(
    loans.map((loan) => [loan.id, loan.lender, givenLoanNumber(loan)]),
    body.loans.map(({ id }, at) => [id, ['SEB', 'SEB', 'Other lender'][at], null]),
  );
  assert.deepEqual([totalDebt, household.borrowers, await causes(user)], [3_000_000, 2, ['edit']]);
});

test('parts are split, removed and renumbered together, also at the limit of 50', async (t) => {
  const { user } = await startOverTime(t);
  const loans = Array.from({ length: 50 }, (_, at) => aPart({ loanNumber: `${at}`, balance: 10_000 }));
  await user.post('/check-in', { loans });
  assertRefused(await user.call('POST', '/check-in', { loans: [aPart()] }), 409, 'loan_limit');

  const [a, b, c] = loans.map(({ id }) => id);
  const swapped = [
    { id: a, loanNumber: '1', balance: 4000 },
    { id: b, loanNumber: '0' },
  ];
  await user.post('/check-in', {
    loans: [...swapped, aPart({ loanNumber: '2', balance: 6000 })],
    remove: [c],
  });
  const after = await user.get('/overview');
  assert.deepEqual(
    [after.loans.length, after.totalDebt, await causes(user)],
    [50, 490_000, ['edit', 'edit']],
  );
});

test('bad input is refused beside its fields, and nothing of the call is stored', async (t) => {
  const { api, user, goTo } = await startOverTime(t);
  const [{ id }, other] = [await user.addLoan({ loanNumber: '7' }), await user.addLoan()];
  await user.addLoan({ balance: 3000 });
  const foreign = await (await api.signIn('b@example.com')).addLoan();
  await goTo('2027-03-06');
  await user.get('/overview');
  const stored = await dump(api.db);

  const sound = { id: other.id, balance: 1_500_000, rate: 2 };
  const second = (loan, more = {}) => ({ loans: [sound, loan], household: { monthlyIncome: 1 }, ...more });
  for (const [status, fields, body] of [
    [400, ['loans.1.rate'], second({ id, rate: 16 })],
    [400, ['loans.1.name'], second({ id, name: 'x'.repeat(31) })],
    [400, ['loans.1.discount'], second({ id, discount: 0, discountEnd: '2028-01-01' })],
    [400, ['loans.1.discount'], second({ id, discount: 5.01, discountEnd: '2028-01-01' })],
    [400, ['loans.1.discount'], second({ id, discountEnd: '2028-01-01' })],
    [400, ['loans.1.discountEnd'], second({ id, discount: 0.2 })],
    [400, ['loans.1.monthlyAmortization'], second({ id, balance: 2000 })],
    [400, ['loans.1.monthlyAmortization'], second(aPart({ monthlyAmortization: null }))],
    [400, ['loans.1.balance', 'loans.1.rate'], second(aPart({ balance: undefined, rate: undefined }))],
    [400, ['loans.1.id'], second(sound)],
    [400, ['loans.1.id'], second({ id }, { remove: [id] })],
    [400, ['household.borrowers'], second({ id }, { household: { borrowers: 3 } })],
    [
      400,
      ['loans.1.bindingEnd', 'household.basisDebt'],
      second({ id, rateType: 'fixed' }, { household: { basisValue: 3e6 } }),
    ],
    [409, ['loans.1.loanNumber'], second(aPart({ lender: 'SBAB Bank', loanNumber: '7' }))],
    [404, [], second(aPart({ id: foreign.id }), { remove: [id] })],
  ]) {
    const answer = await user.with(SWEDISH).call('POST', '/check-in', body);
    assertRefused(answer, status);
    assert.deepEqual(Object.keys(answer.body.fields ?? {}), fields);
    assert.deepEqual(await dump(api.db), stored);
  }
  await user.post('/check-in', { loans: [], remove: [foreign.id] });
  assert.deepEqual((await dump(api.db)).loans, stored.loans);
});

test("the bank's basis holds together with what is stored", async (t) => {
  const { user } = await startOverTime(t);
  const basis = async (change) =>
    fieldsOf(await user.put('/profile', change), 'basisValue', 'basisDebt', 'basisDate');
  assertRefused(await user.call('PUT', '/profile', { basisDate: '2021-06-01' }), 400);
  await basis({ basisValue: 4e6, basisDebt: 3e6 });
  assert.deepEqual(await basis({ basisDate: '2021-06-01' }), [4e6, 3e6, '2021-06-01']);
  assert.deepEqual(Object.keys((await user.call('PUT', '/profile', { basisDebt: null })).body.fields), [
    'basisDebt',
  ]);
  assert.deepEqual(await basis({ basisValue: null, basisDebt: null }), [null, null, null]);
});

test("a part's last payment may be confirmed, though it exceeds what is left", async (t) => {
  const { user, goTo } = await startOverTime(t);
  await user.addLoan({ balance: 4000 });
  await goTo('2027-02-06');
  const [last] = confirmation(await user.get('/overview'));
  assert.deepEqual(fieldsOf(last, 'balance', 'monthlyAmortization'), [1000, 3000]);
  await user.post('/check-in', { loans: [last] });
  await user.put(`/loans/${last.id}`, { name: 'Sista' });
  assertRefused(await user.call('POST', '/check-in', { loans: [{ ...last, balance: 900 }] }), 400);
});

test("a bank's loan takes its own figures back and the user's fields, and nothing else", async (t) => {
  const { api, user, connect } = await startWithBank(t);
  await connect([{ number: '1', balance: 1_000_000, rate: 3, monthlyAmortization: 1000 }]);
  const [{ id }] = await user.get('/loans');
  await user.post('/check-in', { loans: [{ id, name: 'Huset', discount: 0.5, discountEnd: '2027-01-31' }] });
  await goTo(api, '2027-03-06');
  const before = await user.get('/overview');
  assert.deepEqual(fieldsOf(before.loans[0], 'name', 'balanceToday', 'rateToday'), ['Huset', 998_000, 3.5]);

  for (const loans of [before.loans, confirmation(before)]) {
    await user.post('/check-in', { loans });
    assert.deepEqual(await user.get('/overview'), before);
  }
  const refused = await user.call('POST', '/check-in', { loans: [{ id, balance: 5000, rate: 1 }] });
  assertRefused(refused, 400, 'set_by_bank');
  assert.deepEqual(Object.keys(refused.body.fields), ['loans.0.balance', 'loans.0.rate']);

  const overridden = await user.put(`/loans/${id}`, { monthlyAmortization: 5000 });
  assert.deepEqual(fieldsOf(overridden, 'amortizationOverridden', 'balanceToday'), [true, 998_000]);
});
