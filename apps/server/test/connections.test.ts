import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../src/base/support/time';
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
  for (const [method, tail = ''] of [['GET'], ['DELETE'], ['POST', '/cancel']])
    assertRefused(await other.call(method, `/connections/${signing.id}${tail}`), 404);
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
    [hint('expiredTransaction'), 'expired', /gick ut/],
    [hint('startFailed'), 'expired', /^BankID startade inte/],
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

test('cancelling never removes a connection, and a reconnection that is signed goes through', async (t) => {
  const { api, bank, user, connect, sync } = await startWithBank(t);
  const cancel = async ({ id }) => (await user.post(`/connections/${id}/cancel`)).status;
  const first = await start(user);
  bank.sign();
  assert.deepEqual([await cancel(first), await user.get('/connections')], ['failed', []]);

  await connect([{ number: '1' }]);
  assert.equal(await cancel(await start(user)), 'failed');
  for (const isPolledFirst of [false, true]) {
    const signing = await start(user);
    bank.sign();
    if (isPolledFirst) assert.equal(await statusOf(user, signing), 'complete');
    api.advance(2 * SECOND);
    assert.equal(await cancel(signing), 'complete');
    assert.deepEqual([(await sync()).ok, bank.consentStatuses()], [true, ['valid']]);
  }
});

test('a failed attempt does not revoke a consent that the bank handed out again', async (t) => {
  const { bank, user, connect, sync } = await startWithBank(t);
  await connect([{ number: '1' }]);
  const consentId = bank.requests.at(-1).headers['consent-id'];
  const body = { consentId, _links: { scaStatus: { href: '/s' } }, challengeData: { data: ['token'] } };
  bank.fault({ method: 'POST', status: 201, body, times: 1 });
  bank.fault({ method: 'GET', status: 200, body: { scaStatus: 'failed' }, times: 1 });
  assert.equal(await statusOf(user, await start(user)), 'failed');
  assert.equal((await sync()).ok, true);
});

test('with no status link, the consent tells how the signing went', async (t) => {
  const { api, bank, user } = await startWithBank(t);
  const body = { _links: { scaRedirect: { href: 'https://example.com/in' } } };
  bank.fault({ method: 'POST', path: '/authorisations', status: 201, body, times: 1 });
  const signing = await start(user);
  assert.equal(await statusOf(user, signing), 'pending');
  bank.sign();
  api.advance(2 * SECOND);
  assert.equal(await statusOf(user, signing), 'complete');
});

test('a connection with no loans says why', async (t) => {
  const { user, connect, sync } = await startWithBank(t);
  const whyEmpty = async () => (await user.get('/connections'))[0].whyEmpty;
  await connect([]);
  assert.equal(await whyEmpty(), 'SBAB is connected, but lists no mortgage for you.');
  await sync([{ number: 'A-1' }]);
  assert.equal(await whyEmpty(), null);
  await sync([]);
  await sync([]);
  assert.match(await whyEmpty(), /lists no mortgage for you\. .*closed and not counted: A-1\.$/);
  await sync([{ number: 'A-1' }]);
  await user.delete(`/loans/${(await user.get('/loans'))[0].id}`);
  assert.match(await whyEmpty(), /^You have deleted the loans from SBAB/);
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
    [
      [first.id, 'bank'],
      [second.id, 'bank'],
    ],
  );
});
