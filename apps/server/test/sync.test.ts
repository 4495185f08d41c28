import assert from 'node:assert/strict';
import { test } from 'node:test';

import { accountFor } from '@mortgage-review/demo-bank/scripted';

import { DAY, HOUR } from '../src/base/support/time';
import { connectorFor } from '../src/features/bank/connector';
import { startWithBank } from './support/bank';
import { assertRefused } from './support/client';

const ONE = { number: '1' };
const TWO = { number: '2' };

test('a new rate gives one history row, one snapshot and one alert, however syncs overlap', async (t) => {
  const { bank, user, connect, sync, alerts } = await startWithBank(t);
  await connect([ONE]);
  bank.setLoans([{ ...ONE, rate: 3.8 }, TWO]);
  assert.deepEqual(
    (await Promise.all([sync(), sync()])).map(({ ok }) => ok),
    [true, true],
  );
  await sync();

  const [loan, ...others] = await user.get('/loans');
  assert.deepEqual(
    (await user.get(`/loans/${loan.id}`)).rateHistory.map(({ rate }) => rate),
    [3.8, 4],
  );
  assert.deepEqual([others.length, (await user.get('/scores')).length], [1, 2]);
  const [alert, ...more] = await alerts('rate_change');
  assert.deepEqual([alert.loanId, more], [loan.id, []]);
  assert.match(alert.body, /loan 1 at SBAB has gone down from 4.00\s% to 3.80\s%/);
});

test('the rate always follows the bank, history needs 0.01, and the alert its toggle', async (t) => {
  const { user, connect, sync, alerts } = await startWithBank(t);
  await connect([ONE]);
  const path = `/loans/${(await user.get('/loans'))[0].id}`;
  const after = async (rate) => {
    await sync([{ ...ONE, rate }]);
    const loan = await user.get(path);
    return [loan.rate, loan.rateHistory.length, (await alerts('rate_change')).length];
  };
  assert.deepEqual(await after(3.995), [3.995, 1, 0]);
  assert.deepEqual(await after(3.99), [3.99, 2, 1]);
  await user.put('/profile', { notifyRateChange: false });
  assert.deepEqual(await after(3.5), [3.5, 3, 1]);
});

test('a loan closes when missing twice running, within the hour, and reopens when it returns', async (t) => {
  const { api, bank, user, connect, sync, numbers } = await startWithBank(t);
  await connect([ONE, TWO]);
  const [, second] = await user.get('/loans');
  for (const loans of [[ONE], [ONE, TWO]]) await sync(loans);
  bank.setLoans([ONE]);
  bank.fault({ delayMs: 300, times: 2 });
  await Promise.all([sync(), sync()]);
  assert.deepEqual(
    (await user.get('/loans')).map(({ missingAtBank }) => missingAtBank),
    [false, true],
  );

  api.advance(HOUR);
  await api.runJobs();
  assert.deepEqual([await numbers(), (await user.get('/overview')).totalDebt], [['1'], 2_000_000]);
  assert.equal(bank.requests.at(-1).headers['psu-ip-address'], undefined);
  await sync([ONE, TWO]);
  assert.deepEqual((await user.get('/loans'))[1], { ...second, updatedAt: '2027-01-06T10:00:00.000Z' });

  for (const [expected, message] of [
    [['1', '2'], /^Missing at SBAB: 1, 2\./],
    [[], /closed and not counted: 1, 2\.$/],
  ]) {
    assert.match((await sync([])).message, message);
    assert.deepEqual(await numbers(), expected);
  }
});

test('failures and unreadable loans change and close nothing, and a run of failures alerts once', async (t) => {
  const { bank, user, connect, sync, alerts } = await startWithBank(t);
  await connect([ONE]);
  const before = await user.get('/loans');
  for (const fault of [
    { status: 500 },
    { status: 429 },
    { status: 401 },
    { status: 200, body: {} },
    { drop: true },
  ]) {
    bank.fault({ ...fault, times: 1 });
    const { ok, message } = await sync();
    assert.deepEqual([ok, (await user.get('/connections'))[0].error], [false, message]);
    assert.match(message, /SBAB/);
  }
  assert.equal((await alerts('sync_failed')).length, 1);

  for (const [damage, named] of [
    [{ balances: [] }, /1 \(no balance\)/],
    [{ other: null }, /a loan \(no loan number\)/],
  ]) {
    bank.setAccounts([{ ...accountFor(ONE), ...damage }]);
    await sync();
    assert.match((await sync()).message, named);
  }
  assert.deepEqual(await user.get('/loans'), before);

  bank.fault({ status: 401, code: 'CONSENT_EXPIRED' });
  assert.match((await sync()).message, /Connect the bank again/);
  assert.deepEqual(
    [(await user.get('/connections'))[0].status, (await alerts('sync_failed')).length],
    ['expired', 2],
  );
});

test('an ended consent alerts also after another failure, and later failures do not hide it', async (t) => {
  const { bank, connect, sync, alerts } = await startWithBank(t);
  await connect([ONE]);
  const expired = { status: 401, code: 'CONSENT_EXPIRED' };
  for (const fault of [{ status: 500 }, expired, expired]) {
    bank.fault({ ...fault, times: 1 });
    await sync();
  }
  const [newest, ...older] = await alerts('sync_failed');
  assert.match(newest.body, /Connect the bank again/);
  assert.equal(older.length, 1);
  bank.fault({ status: 500 });
  assert.match((await sync()).message, /Connect the bank again/);
});

test('a bank that never answers is given up on, and nothing changes', async (t) => {
  const { api, bank, user, connect, sync } = await startWithBank(t);
  await connect([ONE]);
  const before = await user.get('/loans');
  api.services.banks.connectorOf = () => connectorFor(bank.url, { timeoutMs: 100 });
  bank.fault({ hang: true });
  assert.match((await sync()).message, /SBAB did not answer in time/);
  assert.deepEqual(await user.get('/loans'), before);
});

test('each connection is synced daily, and a binding alerts once', async (t) => {
  const { api, bank, connect, sync, alerts } = await startWithBank(t);
  await connect([{ ...ONE, bindingEnd: '2027-03-07' }]);
  await sync();
  const reads = () => bank.requests.filter(({ path }) => path === '/v2/loans').length;
  for (const [wait, expected] of [
    [DAY - 1, 2],
    [1, 3],
    [HOUR, 3],
    [DAY, 4],
  ]) {
    api.advance(wait);
    await Promise.all([api.runJobs(), api.runJobs()]);
    assert.equal(reads(), expected);
  }
  assert.equal((await alerts('consider_fixed')).length, 1);
});

test("only a bank loan's amortization can be changed, and the override outlasts syncs", async (t) => {
  const { user, connect, sync } = await startWithBank(t);
  await connect([ONE]);
  const path = `/loans/${(await user.get('/loans'))[0].id}`;
  assertRefused(await user.call('PUT', path, { rate: 1 }), 400, 'set_by_bank');
  assertRefused(await user.call('PUT', path, { monthlyAmortization: 2_000_001 }), 400);
  await user.put(path, { rate: 4, monthlyAmortization: 5000 });
  await sync([{ ...ONE, balance: 4000, monthlyAmortization: null }]);
  assert.equal((await user.get('/overview')).monthlyAmortization, 4000);
  const plain = await user.put(path, { monthlyAmortization: null });
  assert.deepEqual([plain.monthlyAmortization, plain.amortizationOverridden], [null, false]);
});

test("a sync states the bank's loans afresh, and one that it cannot read goes on from its last statement", async (t) => {
  const { api, user, connect, sync } = await startWithBank(t);
  await connect([ONE, TWO]);
  api.advance(26 * DAY);
  await sync([ONE, { ...TWO, rate: 99 }]);
  assert.deepEqual(
    (await user.get('/loans')).map((loan) => [loan.balanceDate, loan.rateDate, loan.balanceToday]),
    [
      ['2027-02-01', '2027-02-01', 2_000_000],
      ['2027-01-06', '2027-01-06', 1_997_000],
    ],
  );
});

test('a payment that a paid-off loan has handed on is counted once after a sync', async (t) => {
  const { api, user, connect, sync } = await startWithBank(t);
  await user.addLoan({ lender: 'SEB', balance: 1000, monthlyAmortization: 1000 });
  await user.addLoan({ lender: 'SEB', balance: 500_000, monthlyAmortization: 500 });
  await connect([ONE]);
  api.advance(26 * DAY);
  await sync([{ ...ONE, balance: 1_997_000 }]);
  const { totalDebt, monthlyAmortization } = await user.get('/overview');
  assert.deepEqual([totalDebt, monthlyAmortization], [2_496_500, 4500]);
});

test('alerts name their loan, also when two change alike or close', async (t) => {
  const { user, connect, sync, alerts } = await startWithBank(t);
  await connect([ONE, TWO]);
  await user.put(`/loans/${(await user.get('/loans'))[0].id}`, { name: 'Kitchen' });
  await sync([ONE, TWO].map((loan) => ({ ...loan, rate: 3.8 })));
  await sync([]);
  assert.deepEqual(await alerts('loan_closed'), []);
  await sync([]);
  await sync([]);
  for (const type of ['rate_change', 'loan_closed'])
    assert.deepEqual(
      (await alerts(type)).map(({ body }) => /“Kitchen”|loan 2/.exec(body)?.[0]),
      ['loan 2', '“Kitchen”'],
    );
});

test('loans past the limit are named and left out', async (t) => {
  const { user, connect, sync } = await startWithBank(t);
  await user.addLoan({ lender: 'SEB' });
  await connect(Array.from({ length: 50 }, (_, at) => ({ number: `N${at + 1}` })));
  assert.equal((await user.get('/loans')).length, 50);
  assert.match((await sync()).message, /: N50 \(over the limit of 50 loans\)\.$/);
});

test('a balance that the bank reports as negative adds to the debt', async (t) => {
  const { user, connect } = await startWithBank(t);
  await user.addLoan({ lender: 'Nordea', balance: 1_000_000, rate: 5 });
  const loan = { ...ONE, balance: 1_000_000, rate: 3 };
  assert.equal(accountFor(loan).balances[0].balanceAmount.amount, '-1000000');
  await connect([loan]);
  const { totalDebt, weightedRate } = await user.get('/overview');
  assert.deepEqual([totalDebt, weightedRate], [2_000_000, 4]);
});
