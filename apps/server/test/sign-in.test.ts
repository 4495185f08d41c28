import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE } from '../src/base/support/time';
import { startApi } from './support/api';
import { assertRefused, SWEDISH } from './support/client';
import { dump } from './support/database';

const email = 'a@example.com';
const ask = (api, address = email) => api.guest.call('POST', '/auth/code', { email: address });
const verify = (api, code) => api.guest.call('POST', '/auth/verify', { email, code });
const wrongCode = (api) => (api.codeFor(email) === '000000' ? '000001' : '000000');
const times = (count, attempt) => Promise.all(Array.from({ length: count }, (_, at) => attempt(at)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

test('a printed code signs in once, and the address is the same in any case or padding', async (t) => {
  const api = await startApi(t);
  const asked = await ask(api, '  A@Example.COM ');
  assert.deepEqual([asked.status, asked.body], [204, undefined]);
  assert.match(api.printed[0], /^Sign-in code for a@example\.com: \d{6}$/);

  const answers = await times(3, () => verify(api, api.codeFor(email)));
  assert.deepEqual([countOf(answers, 200), countOf(answers, 400)], [1, 2]);
  const first = await api.as(answers.find(({ status }) => status === 200).body.token).get('/profile');
  assert.equal(first.email, email);
  assert.equal((await (await api.signIn()).get('/profile')).id, first.id);
});

test('a code lasts ten minutes and five tries, and then a long one is sent', async (t) => {
  const api = await startApi(t);
  await ask(api);
  api.advance(10 * MINUTE);
  assertRefused(await verify(api, api.codeFor(email)), 400, 'wrong_code');

  await ask(api);
  await times(5, () => verify(api, wrongCode(api)));
  assertRefused(await verify(api, api.codeFor(email)), 400);

  await ask(api);
  assert.match(api.codeFor(email), /^\d{12}$/);
  await times(3, () => verify(api, wrongCode(api)));
  api.advance(10 * MINUTE - 1);
  assert.equal((await verify(api, api.codeFor(email))).status, 200);
});

test('asking again, or failing to, leaves the first code working', async (t) => {
  const api = await startApi(t, { catchMail: true });
  await ask(api);
  const first = api.codeFor(email);
  api.advance(9 * MINUTE);
  await ask(api);
  assert.deepEqual(
    api.mail.map(({ text }) => text.includes(first)),
    [true, true],
  );

  const deliver = api.services.mailer;
  api.services.mailer = () => Promise.reject(new Error('Down'));
  assertRefused(await ask(api), 503);
  api.services.mailer = deliver;
  assert.equal(countOf(await times(4, () => ask(api)), 429), 1);

  api.advance(10 * MINUTE - 1);
  assert.equal((await verify(api, first)).status, 200);
});

test('an address gets five codes an hour from one network, also when asked all at once', async (t) => {
  const api = await startApi(t);
  const answers = await times(8, () => ask(api));
  assert.deepEqual([countOf(answers, 204), countOf(answers, 429)], [5, 3]);
  api.advance(HOUR);
  assert.equal((await ask(api)).status, 204);
});

test('an IP address gets 200 codes an hour, and only a named proxy can say whose it is', async (t) => {
  for (const [environment, otherClient] of [
    [{}, 429],
    [{ TRUST_PROXY: '127.0.0.1' }, 204],
  ]) {
    const api = await startApi(t, { environment });
    const from = (chain) => ({ guest: api.guest.with({ 'x-forwarded-for': chain }) });
    for (let at = 0; at < 200; at += 1)
      assert.equal((await ask(from('192.0.2.1'), `${at}@example.com`)).status, 204);
    assertRefused(await ask(from('192.0.2.7, 192.0.2.1')), 429);
    assert.equal((await ask(from('192.0.2.2'))).status, otherClient);
  }
});

test('20 wrong tries close an address to their network for a day, even to the right code', async (t) => {
  const api = await startApi(t);
  await api.signIn();
  assert.equal(countOf(await times(23, () => verify(api, wrongCode(api))), 400), 20);
  await ask(api);
  assertRefused(await verify(api, api.codeFor(email)), 429, 'too_many_wrong_codes');
  api.advance(DAY);
  assert.ok((await api.signIn()).token);
});

test('a session lasts 30 days from its last use, or until sign-out', async (t) => {
  const api = await startApi(t);
  const [phone, tablet, laptop] = [await api.signIn(), await api.signIn(), await api.signIn()];
  await laptop.with({ 'content-type': 'application/json' }).post('/auth/sign-out');
  assertRefused(await laptop.call('GET', '/overview'), 401);

  api.advance(29 * DAY);
  await phone.get('/overview');
  api.advance(29 * DAY);
  await phone.get('/loans');
  assertRefused(await tablet.call('GET', '/loans'), 401);
  api.advance(30 * DAY);
  assertRefused(await phone.call('GET', '/overview'), 401);

  await api.runJobs();
  const { sessions, sign_in_counters } = await dump(api.db);
  assert.deepEqual([sessions, sign_in_counters], [[], []]);
});

test('neither a code nor a token is stored or printed in the clear when there is mail', async (t) => {
  const api = await startApi(t, { catchMail: true });
  const { token } = await api.signIn();
  const deliver = api.services.mailer;
  api.services.mailer = async (mail) => {
    await deliver(mail);
    throw new Error(`Cannot reach ${mail.to}`);
  };
  assertRefused(await api.guest.with(SWEDISH).call('POST', '/auth/code', { email: 'b@example.com' }), 503);
  assert.match(api.mail.at(-1).text, /^Din engångskod är \d{6}/);

  const written = JSON.stringify([await dump(api.db), api.printed, api.failures]);
  assert.doesNotMatch(written, new RegExp(`\\b${api.codeFor('b@example.com')}\\b|${token}|b@example`));
});
