import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../src/base/support/time';
import { startApi } from './support/api';
import { startWithBank } from './support/bank';
import { assertRefused, SWEDISH } from './support/client';
import { dump } from './support/database';

const start = (user, request = {}) => user.post('/connections', { bankCode: 'sbab', ...request });
const statusOf = async (user, { id }) => (await user.get(`/connections/${id}`)).status;

test('a signing is pending until signed, and complete means that the loans are stored', async (t) => {
  const { api, bank, user } = await startWithBank(t);
  const signing = await start(user, { platform: 'ios' });
  assert.equal(new URL(signing.link).searchParams.get('redirect'), 'mortgagereview://connect/signing');
  await Promise.all([1, 2, 3].map(async () => assert.equal(await statusOf(user, signing), 'pending')));
  assert.equal(bank.requests.filter(({ method }) => method === 'GET').length, 1);
  assert.deepEqual(await user.get('/connections'), []);

  bank.sign();
  api.advance(2 * SECOND);
  assert.equal(await statusOf(user, signing), 'complete');
  assert.deepEqual(
    (await user.get('/loans')).map(({ source, lender, sample }) => [source, lender, sample]),
    Array(2).fill(['bank', 'SBAB', false]),
  );
  assert.deepEqual(
    (await user.get('/connections')).map(({ id, status }) => [id, status]),
    [[signing.id, 'active']],
  );
  assert.deepEqual(
    [await user.get('/notifications'), (await user.get('/scores')).map(({ cause }) => cause)],
    [[], ['bank']],
  );
  assert.ok(!JSON.stringify(await dump(api.db)).includes(bank.requests.at(-1).headers['consent-id']));

  const other = await api.signIn('b@example.com');
  for (const method of ['GET', 'DELETE'])
    assertRefused(await other.call(method, `/connections/${signing.id}`), 404);
});

test('after three minutes the bank is asked once more, polled or not', async (t) => {
  const { api, bank, user } = await startWithBank(t);
  const unsigned = await start(user);
  bank.fault({ method: 'GET', status: 200, body: { scaStatus: 'started' }, times: 2 });
  api.advance(3 * MINUTE - 2 * SECOND);
  assert.equal(await statusOf(user, unsigned), 'pending');
  api.advance(2 * SECOND);
  assert.equal(await statusOf(user, unsigned), 'expired');
  assert.deepEqual(bank.consentStatuses(), []);

  await start(user);
  bank.sign();
  api.advance(3 * MINUTE);
  await api.runJobs();
  assert.equal((await user.get('/loans')).length, 2);
});

test('each way to fail has its ending, and leaves a working connection as it was', async (t) => {
  const { api, bank, user, connect, sync } = await startWithBank(t);
  const id = await connect([{ number: '1' }]);
  const hint = (bankIdHintCode) => () => bank.setSigning({ scaStatus: 'failed', bankIdHintCode });
  for (const [happen, status, message] of [
    [hint('userCancel'), 'failed', /avbröts/],
    [hint('certificateErr'), 'failed', /godkände inte/],
    [hint('startFailed'), 'expired', /gick ut/],
    [
      () => [
        bank.sign(),
        bank.fault({ path: '/v2/loans', times: 1, status: 500, code: 'X', text: 'Underhåll' }),
      ],
      'failed',
      /Underhåll/,
    ],
  ]) {
    const signing = await start(user);
    happen();
    const ending = await user.with(SWEDISH).get(`/connections/${signing.id}`);
    assert.equal(ending.status, status);
    assert.match(ending.message, message);
  }
  await user.delete(`/connections/${(await start(user)).id}`);
  assert.deepEqual([await sync(), bank.consentStatuses()], [{ id, bankCode: 'sbab', ok: true }, ['valid']]);

  const signing = await start(user);
  bank.sign();
  bank.fault({ times: 1, drop: true });
  assert.equal(await statusOf(user, signing), 'pending');
  api.advance(2 * SECOND);
  assert.equal(await statusOf(user, signing), 'complete');
});

test('a bank that is unknown, not set up or failing says so', async (t) => {
  const { bank, user } = await startWithBank(t);
  const attempt = (bankCode) => user.call('POST', '/connections', { bankCode });
  assertRefused(await attempt('constructor'), 400, 'unknown_bank');
  assertRefused(await attempt('nordea'), 409, 'bank_not_available');
  bank.fault({ status: 401, code: 'CERTIFICATE_INVALID', text: 'No entry' });
  const refused = await attempt('sbab');
  assertRefused(refused, 502);
  assert.match(refused.body.message, /SBAB.*No entry/);
});

test("a login bank's page returns to ours, which leads back to the app", async (t) => {
  const { api, bank, user } = await startWithBank(t);
  const { link } = await start(user, { bankCode: 'avanza', platform: 'android' });
  assert.ok(link.startsWith(bank.url));
  const page = await api.app.inject(new URL(bank.requests[0].headers['client-redirect-uri']).pathname);
  assert.match(page.body, /href="mortgagereview:\/\/connect\/signing"/);
});

test('reconnecting and disconnecting make no copies, and revoke what they replace', async (t) => {
  const { bank, user, connect, numbers } = await startWithBank(t);
  const loans = [{ number: '1' }, { number: '2' }];
  await connect(loans);
  const [first, second] = await user.get('/loans');
  await user.put(`/loans/${first.id}`, { monthlyAmortization: 5000 });
  await user.delete(`/loans/${second.id}`);
  const id = await connect(loans);
  assert.deepEqual([await numbers(), bank.consentStatuses()], [['1'], ['valid']]);

  await user.delete(`/connections/${id}`);
  assert.deepEqual([await user.get('/connections'), bank.consentStatuses()], [[], []]);
  const kept = await user.put(`/loans/${first.id}`, { rate: 3 });
  assert.deepEqual([kept.source, kept.connectionId, kept.monthlyAmortization], ['manual', null, 5000]);

  await connect(loans);
  assert.deepEqual(
    (await user.get('/loans')).map((loan) => [loan.id, loan.source]),
    [[first.id, 'bank']],
  );
});

test("the demo bank's loans are samples: apart from typed ones, unseen in public, and gone on disconnect", async (t) => {
  const api = await startApi(t);
  const user = await api.signIn();
  const [{ code, demo }] = await user.get('/banks');
  const typed = await user.addLoan({ lender: 'Demo bank', loanNumber: 'DEMO-1001' });
  const signing = await start(user, { bankCode: code });
  const { pathname, search } = new URL(signing.link);
  await api.app.inject({
    method: 'POST',
    url: pathname + search,
    body: 'answer=sign',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
  assert.deepEqual([demo, await statusOf(user, signing)], [true, 'complete']);
  const [first, ...samples] = await user.get('/loans');
  assert.deepEqual([first, samples.map(({ sample }) => sample)], [typed, [true, true]]);

  api.services.settings.publicUrl = 'https://example.com';
  assert.deepEqual(await user.get('/loans'), [typed]);
  api.services.settings.publicUrl = null;

  await user.delete(`/connections/${signing.id}`);
  assert.deepEqual(
    (await dump(api.db)).loans.map(({ id }) => id),
    [typed.id],
  );
  assert.deepEqual(
    (await user.get('/scores')).map(({ figures }) => figures.totalDebt),
    [2_000_000, 2_000_000],
  );
});
