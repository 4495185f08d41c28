import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startWithBank } from './support/bank';
import { fieldsOf, fixedUntil, goTo, startOverTime } from './support/calendar';
import { assertRefused } from './support/client';

const RATE = ['rate', 'rateDate', 'rateToday'];
const MONEY = ['balance', 'balanceDate', 'balanceToday', 'monthlyAmortization'];

const rates = async (user, id) => (await user.get(`/loans/${id}`)).rateHistory.map(({ rate }) => rate);
const money = async (user) => (await user.get('/loans')).map((loan) => fieldsOf(loan, ...MONEY));

test('a balance or rate in a body is stated today, also when it is unchanged', async (t) => {
  const { user, goTo, setMarket } = await startOverTime(t);
  const { id } = await user.addLoan();
  await goTo('2027-06-10');
  setMarket({ '2027-05-01': { floating: 3.22 } });

  const named = await user.put(`/loans/${id}`, { name: ' Huset ' });
  assert.deepEqual(fieldsOf(named, 'name', ...RATE), ['Huset', 4, '2027-01-06', 4.5]);
  assert.deepEqual(fieldsOf(named, ...MONEY), [2_000_000, '2027-01-06', 1_985_000, 3000]);

  const rated = await user.put(`/loans/${id}`, { rate: 4 });
  assert.deepEqual(fieldsOf(rated, ...RATE, 'balanceDate'), [4, '2027-06-10', 4, '2027-01-06']);
  const paid = await user.put(`/loans/${id}`, { balance: 2_000_000 });
  assert.deepEqual(fieldsOf(paid, ...MONEY), [2_000_000, '2027-06-10', 2_000_000, 3000]);
  assert.deepEqual(await rates(user, id), [4]);
});

test('a month that is published late moves no estimate', async (t) => {
  const { user, goTo, setMarket } = await startOverTime(t);
  const { id } = await user.addLoan();
  await goTo('2027-06-10');
  setMarket({ '2027-01-01': { floating: 3.5 } });
  assert.deepEqual(fieldsOf(await user.get(`/loans/${id}`), 'marketThen', 'rateToday'), [3.5, 4]);
});

test("a new amortization applies from today, and must fit today's balance", async (t) => {
  const { user, goTo } = await startOverTime(t);
  const { id } = await user.addLoan({ balance: 100_000 });
  await goTo('2027-06-10');
  assertRefused(await user.call('PUT', `/loans/${id}`, { monthlyAmortization: 90_000 }), 400);
  await user.put(`/loans/${id}`, { monthlyAmortization: 10_000 });
  await goTo('2027-07-01');
  assert.deepEqual(await money(user), [[85_000, '2027-06-10', 75_000, 10_000]]);
});

async function withPaidOffPart(t) {
  const started = await startOverTime(t);
  const small = await started.user.addLoan({ balance: 5000, monthlyAmortization: 2000 });
  const large = await started.user.addLoan({ balance: 1_000_000, monthlyAmortization: 1000 });
  await started.goTo('2027-05-10');
  return { ...started, small, large };
}

test('a part at 0 is closed by the next change of money, and its payment is handed on once', async (t) => {
  const { user, large, small } = await withPaidOffPart(t);
  await user.put(`/loans/${large.id}`, { rate: 3 });
  assert.deepEqual(await money(user), [
    [5000, '2027-01-06', 0, 2000],
    [1_000_000, '2027-01-06', 993_000, 1000],
  ]);
  await user.put(`/loans/${large.id}`, { balance: 990_000 });
  assert.deepEqual(await money(user), [[990_000, '2027-05-10', 990_000, 3000]]);
  assertRefused(await user.call('GET', `/loans/${small.id}`), 404);
});

test('deleting a part at 0 loses no payment, and giving it a balance again doubles none', async (t) => {
  const deleting = await withPaidOffPart(t);
  await deleting.user.delete(`/loans/${deleting.small.id}`);
  assert.deepEqual(await money(deleting.user), [[993_000, '2027-05-10', 993_000, 3000]]);

  const { user, small } = await withPaidOffPart(t);
  await user.put(`/loans/${small.id}`, { balance: 4000 });
  assert.deepEqual(await money(user), [
    [4000, '2027-05-10', 4000, 2000],
    [993_000, '2027-05-10', 993_000, 1000],
  ]);
});

test('a new loan takes over nothing from a mortgage that was paid off', async (t) => {
  const { user, goTo } = await startOverTime(t);
  await user.addLoan({ balance: 5000 });
  await goTo('2027-05-10');
  await user.addLoan({ monthlyAmortization: 100 });
  assert.deepEqual(await money(user), [[2_000_000, '2027-05-10', 2_000_000, 100]]);
});

test('a payment handed to an unknown one stays marked until the user gives the amount', async (t) => {
  const { api, user, large } = await withPaidOffPart(t);
  await api.db.updateTable('loans').set({ monthlyAmortization: null }).where('id', '=', large.id).execute();
  const payment = async () =>
    fieldsOf(await user.get('/overview'), 'monthlyAmortization', 'amortizationUnknown');
  assert.deepEqual(await payment(), [2000, true]);
  await user.put(`/loans/${large.id}`, { balance: 997_000, monthlyAmortization: 2000 });
  assert.deepEqual(await payment(), [2000, true]);
  await user.put(`/loans/${large.id}`, { monthlyAmortization: 2000 });
  assert.deepEqual(await payment(), [2000, false]);
});

test("a payment handed to a bank's loan gives way to what the bank then says", async (t) => {
  const { api, user, connect, sync } = await startWithBank(t);
  const typed = await user.addLoan({ lender: 'SEB', balance: 5000, monthlyAmortization: 2000 });
  await connect([{ number: '1', balance: 1_000_000, monthlyAmortization: 1000 }]);
  await goTo(api, '2027-05-10');
  await user.delete(`/loans/${typed.id}`);
  assert.deepEqual(await money(user), [[993_000, '2027-05-10', 993_000, 3000]]);
  await sync([{ number: '1', balance: 993_000, monthlyAmortization: 2500 }]);
  assert.deepEqual(await money(user), [[993_000, '2027-05-10', 993_000, 2500]]);
});

test('new terms with no rate bring back no stale rate, and count a discount once', async (t) => {
  const { user, goTo, setMarket } = await startOverTime(t);
  const [kept, today] = ['2027-01-06', '2027-06-10'];
  const discountTo = (discountEnd, discount = 0.3) => ({ discount, discountEnd });
  // Each is stated at 2 %, and the market has since risen from 2.72 to 3.22.
  const rows = [
    [fixedUntil('2027-03-01'), { rateType: 'floating' }, [3.22, today, 3.22]],
    [fixedUntil('2027-03-01'), { bindingEnd: '2028-03-01' }, [3.22, today, 3.22]],
    [fixedUntil('2028-03-01'), { bindingEnd: '2028-04-01' }, [2, kept, 2]],
    [fixedUntil('2028-03-01'), { bindingEnd: '2027-03-01' }, [2, kept, 3.22]],
    [fixedUntil('2028-03-01'), { rateType: 'floating' }, [2, today, 2]],
    [{}, fixedUntil('2028-03-01'), [2.5, today, 2.5]],
    [{}, discountTo('2028-03-01'), [2, kept, 2.5]],
    [discountTo('2028-03-01'), { discount: null }, [2, kept, 2.5]],
    [discountTo('2027-03-01'), { discount: null }, [2.8, today, 2.8]],
    [discountTo('2027-03-01'), { discount: 0.4 }, [2, kept, 2.9]],
    [discountTo('2027-03-01'), { discountEnd: '2028-03-01' }, [2, kept, 2.5]],
    [discountTo('2027-03-01'), discountTo('2028-03-01', 0.1), [2.7, today, 2.7]],
    [discountTo('2027-03-01'), { rate: 2.8 }, [2.8, today, 2.8]],
    [discountTo('2027-03-01'), fixedUntil('2028-03-01'), [2.8, today, 2.8]],
  ];
  const loans = [];
  for (const [terms] of rows)
    loans.push(await user.addLoan({ ...terms, rate: 2, lender: `Bank ${loans.length}` }));
  await goTo(today);
  setMarket({ '2027-05-01': { floating: 3.22 } });
  for (const [at, [terms, change, expected]] of rows.entries()) {
    const changed = await user.put(`/loans/${loans[at].id}`, change);
    assert.deepEqual(fieldsOf(changed, ...RATE), expected, JSON.stringify([terms, change]));
  }
});

test('a rate corrected on the same day replaces the typo in the history', async (t) => {
  const { user, goTo } = await startOverTime(t);
  const { id } = await user.addLoan({ rate: 14 });
  await user.put(`/loans/${id}`, { rate: 4 });
  await goTo('2027-01-07');
  for (const [rate, history] of [
    [8.3, [8.3, 4]],
    [3.8, [3.8, 4]],
    [4, [4]],
  ]) {
    await user.put(`/loans/${id}`, { rate });
    assert.deepEqual(await rates(user, id), history);
  }
  assert.deepEqual(await user.get('/notifications'), []);
});

test('each lender has one spelling, which prices an ended binding', async (t) => {
  const { user, goTo } = await startOverTime(t);
  const first = await user.addLoan({ lender: 'Mormors bank', rate: 3.5 });
  assert.equal((await user.put(`/loans/${first.id}`, { lender: 'Mormors Bank' })).lender, 'Mormors Bank');
  await user.addLoan({ lender: 'mormors  BANK', rate: 1, ...fixedUntil('2027-01-31') });
  await user.addLoan({ lender: 'swedbank hypotek AB' });
  await user.addLoan({ lender: 'Annan långivare' });
  await goTo('2027-02-01');
  assert.deepEqual(
    (await user.get('/loans')).map((loan) => fieldsOf(loan, 'lender', 'rateToday')),
    [
      ['Mormors Bank', 3.5],
      ['Mormors Bank', 3.5],
      ['Swedbank', 4],
      ['Other lender', 4],
    ],
  );
});

test("offers and switch requests rest on today's balance and rate", async (t) => {
  const { api, user, goTo } = await startOverTime(t, { catchMail: true });
  await user.addLoan({ lender: 'Mormor', rate: 1, discount: 3, discountEnd: '2027-01-31' });
  assert.deepEqual((await user.get('/rates')).offers, []);
  await goTo('2027-02-01');
  const [best] = (await user.get('/rates')).offers;
  assert.equal(best.savingPerYear, Math.round(19_970 * (4 - best.rate)));
  await user.post('/switch-requests', { targetLender: best.lender });
  await api.runJobs();
  assert.match(
    api.mail.find(({ to }) => to === 'team@example.com').text,
    /1\s997\s000 ?\skr.*estimated rate/s,
  );
});
