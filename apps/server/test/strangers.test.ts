import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '../src/base/support/time';
import { spellCode } from '../src/features/auth/codes';
import { startApi } from './support/api';
import { assertRefused } from './support/client';

const email = 'a@example.com';

/** The addresses are only named in a header, as a proxy would. */
async function startBehindProxy(t) {
  const api = await startApi(t, { catchMail: true, environment: { TRUST_PROXY: '127.0.0.1' } });
  function from(ip) {
    const client = api.guest.with({ 'x-forwarded-for': ip });
    const verify = (code) => client.call('POST', '/auth/verify', { email, code });
    return {
      verify,
      ask: () => client.call('POST', '/auth/code', { email }),
      signsIn: async (code = api.codeFor(email)) => (await verify(code)).status === 200,
      async guess(times) {
        const wrong = api.codeFor(email) === '000000' ? '000001' : '000000';
        for (let at = 0; at < times; at += 1) assert.notEqual((await verify(wrong)).status, 200);
      },
    };
  }
  return { api, from, owner: from('192.0.2.1'), stranger: (number = 1) => from(`198.51.100.${number}`) };
}

test("a stranger's wrong codes and requests leave the owner's code working", async (t) => {
  const { api, owner, stranger } = await startBehindProxy(t);
  await stranger().guess(25);
  assert.equal((await owner.ask()).status, 204);
  const code = api.codeFor(email);
  assert.match(code, /^\d{6}$/);

  for (const number of [2, 3, 4]) {
    await stranger(number).guess(25);
    for (let at = 0; at < 6; at += 1) await stranger(number).ask();
  }
  assert.ok(await owner.signsIn(code));
});

test('when a stranger asks first and uses up every try, the long code lets the owner in', async (t) => {
  const { api, owner, stranger } = await startBehindProxy(t);
  for (let at = 0; at < 6; at += 1) await stranger().ask();
  const short = api.codeFor(email);
  for (const number of [1, 2]) await stranger(number).guess(25);
  assert.equal(await stranger(3).signsIn(short), false);

  assert.equal((await owner.ask()).status, 204);
  const long = api.codeFor(email);
  for (const number of [4, 5]) {
    await stranger(number).guess(25);
    await stranger(number).ask();
  }
  assert.ok(await owner.signsIn(long));
});

test('however many networks guess, a day has at most 19 tries at six digits', async (t) => {
  const { api, stranger } = await startBehindProxy(t);
  // The worst case: stay one under the count that ends short codes, then use all of one more code's tries.
  for (const [network, others] of [
    [10, 4],
    [20, 5],
  ]) {
    await stranger(network).ask();
    assert.match(api.codeFor(email), /^\d{6}$/);
    await stranger(network).guess(5);
    for (let at = 1; at <= others; at += 1) await stranger(network + at).guess(1);
    assert.equal(others === 5 && (await stranger(network + 9).signsIn()), false);
    api.advance(10 * MINUTE);
  }

  await stranger(30).ask();
  const { seed } = await api.db.selectFrom('sign_in_codes').select('seed').executeTakeFirst();
  for (let digits = 6; digits < 12; digits += 1)
    for (const number of [30, 31])
      assert.equal(await stranger(number).signsIn(spellCode(api.services, seed, digits)), false);

  await api.db
    .updateTable('sign_in_counters')
    .set({ count: 1_000_000 })
    .where('key', '=', api.services.secrets.digest('wrongForAddress', email))
    .execute();
  assertRefused(await stranger(32).verify(api.codeFor(email)), 429);

  api.advance(24 * HOUR);
  await stranger(40).ask();
  assert.match(api.codeFor(email), /^\d{6}$/);
});

test('an IPv6 /48 is one network', async (t) => {
  const { from } = await startBehindProxy(t);
  for (let at = 0; at < 20; at += 1) await from(`2001:db8:1:${at}::1`).guess(1);
  assertRefused(await from('2001:db8:1:ffff::1').verify('000000'), 429);
  assertRefused(await from('2001:db8:2::1').verify('000000'), 400);
});

test('many networks cannot flood an inbox, and the last mail in it always works', async (t) => {
  const { api, owner, stranger } = await startBehindProxy(t);
  for (let minute = 0; minute < 59; minute += 1) {
    assert.equal((await stranger(minute).ask()).status, 204);
    api.advance(MINUTE);
  }
  assert.equal((await owner.ask()).status, 204);
  assert.equal(api.mail.length, 16);
  api.advance(5 * MINUTE);
  assert.ok(await owner.signsIn());
});
