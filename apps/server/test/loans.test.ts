import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startApi } from './support/api';
import { aLoan, assertRefused, SWEDISH } from './support/client';

test('a loan is stored as given, and a repeat adds nothing', async (t) => {
  const user = await (await startApi(t)).signIn();
  const loan = aLoan({ rate: 3.125, rateType: 'fixed', bindingEnd: '2028-03-07', lender: `O'Brien <b>"&` });
  await Promise.all([user.post('/loans', loan), user.post('/loans', loan)]);
  const [stored, ...others] = await user.get('/loans');
  assert.deepEqual(stored, { ...stored, ...loan, source: 'manual' });
  assert.deepEqual(others, []);
  assert.equal((await user.get('/scores')).length, 1);
});

test('bad input is refused beside its field, in the language asked for', async (t) => {
  const user = await (await startApi(t)).signIn();
  for (const [field, change] of [
    ['rate', { rate: 20 }],
    ['rate', { rate: -0.5 }],
    ['rate', { rate: '4' }],
    ['balance', { balance: 0 }],
    ['balance', { balance: 50_000_001 }],
    ['monthlyAmortization', { monthlyAmortization: 2_000_001 }],
    ['monthlyAmortization', { monthlyAmortization: null }],
    ['bindingEnd', { rateType: 'fixed' }],
    ['bindingEnd', { rateType: 'fixed', bindingEnd: '2027-02-30' }],
    ['loanNumber', { loanNumber: '1'.repeat(31) }],
    ['lender', { lender: 'a\0b' }],
  ]) {
    const answer = await user.call('POST', '/loans', aLoan(change));
    assertRefused(answer, 400);
    assert.deepEqual(Object.keys(answer.body.fields), [field]);
  }
  const { body } = await user.with(SWEDISH).call('POST', '/loans', aLoan({ rate: 20 }));
  assert.equal(body.fields.rate, 'Räntan måste vara mellan 0 och 15 %.');
  assert.deepEqual(await user.get('/loans'), []);
});

test('a change is checked together with the fields that it leaves alone', async (t) => {
  const user = await (await startApi(t)).signIn();
  const loan = await user.addLoan({ rateType: 'fixed', bindingEnd: '2029-01-01' });
  const path = `/loans/${loan.id}`;
  for (const change of [{ balance: 2000 }, { bindingEnd: null }, { monthlyAmortization: null }])
    assertRefused(await user.call('PUT', path, change), 400);
  assert.deepEqual(await user.get('/loans'), [loan]);
  assert.equal((await user.put(path, { rateType: 'floating' })).bindingEnd, null);
});

test('a deleted loan is gone', async (t) => {
  const user = await (await startApi(t)).signIn();
  const path = `/loans/${(await user.addLoan()).id}`;
  await user.delete(path);
  assertRefused(await user.call('GET', path), 404);
});

test('a loan number is used once at a lender, however it is written', async (t) => {
  const user = await (await startApi(t)).signIn();
  await user.addLoan({ loanNumber: '0123-AB' });
  const repeated = await user.call('POST', '/loans', aLoan({ lender: 'sbab', loanNumber: '0123 ab' }));
  assertRefused(repeated, 409);
  assert.ok(repeated.body.fields.loanNumber);
  await user.addLoan({ loanNumber: '123-AB' });
  const elsewhere = await user.addLoan({ lender: 'SEB', loanNumber: '0123-AB' });
  assertRefused(await user.call('PUT', `/loans/${elsewhere.id}`, { lender: 'SBAB' }), 409);
});

test('50 loans is the limit, also for requests that arrive together', async (t) => {
  const user = await (await startApi(t)).signIn();
  const answers = await Promise.all(Array.from({ length: 53 }, () => user.call('POST', '/loans', aLoan())));
  assert.equal(answers.filter(({ body }) => body.code === 'loan_limit').length, 3);
  assert.equal((await user.get('/loans')).length, 50);
});

test("another user's ids are not found", async (t) => {
  const api = await startApi(t);
  const [owner, other] = [await api.signIn(), await api.signIn('b@example.com')];
  const loan = await owner.addLoan({ rateType: 'fixed', bindingEnd: '2027-02-01' });
  const request = await owner.post('/switch-requests', { targetLender: 'Nordea' });
  const own = await other.addLoan();
  for (const [method, path, body] of [
    ['GET', `/loans/${loan.id}`],
    ['PUT', `/loans/${loan.id}`, { rate: 1 }],
    ['DELETE', `/loans/${loan.id}`],
    ['POST', '/loans', aLoan({ id: loan.id })],
    ['POST', `/loans/${own.id}/duplicate`, { sameAsLoanId: loan.id }],
    ['PUT', `/switch-requests/${request.id}`, { status: 'declined' }],
    ['GET', '/loans/not-an-id'],
  ])
    assertRefused(await other.call(method, path, body), 404);

  await other.post('/notifications/read', { ids: [(await owner.get('/notifications'))[0].id] });
  assert.equal((await owner.get('/notifications'))[0].read, false);
  assert.deepEqual([await owner.get('/loans'), await other.get('/loans')], [[loan], [own]]);
});
