import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import Fastify from 'fastify';

import { relayPages, signingPage, startDemoBank } from '../src';
import { Consents, MOST_CONSENTS, SIGNED } from '../src/consents';

const CONSENTS = '/v2/consents/account-access';
const DAY = 24 * 3600_000;
const PRESENT = { 'psu-ip-address': '192.0.2.1' };

async function open(t, file?) {
  const clock = { now: Date.parse('2027-01-06T09:00:00Z') };
  const bank = await startDemoBank({ now: () => clock.now, file });
  const front = Fastify().register(relayPages, { prefix: '/demo-bank', bankUrl: bank.url });
  t.after(bank.stop);

  async function call(method, path, headers = {}, body?) {
    const json = body && { 'content-type': 'application/json' };
    const response = await fetch(bank.url + path, {
      method,
      headers: { 'x-request-id': crypto.randomUUID(), ...json, ...headers },
      body: JSON.stringify(body),
    });
    return response.json();
  }

  /** A browser with its own cookie, which posts `form` if given and follows a redirect. */
  function browser() {
    let cookie = '';
    return async function visit(page, form?) {
      const answer = await front.inject({
        method: form ? 'POST' : 'GET',
        url: `/demo-bank/${page}`,
        headers: { cookie, ...(form && { 'content-type': 'application/x-www-form-urlencoded' }) },
        body: form && String(new URLSearchParams(form)),
      });
      cookie = answer.headers['set-cookie']?.split(';')[0] ?? cookie;
      return answer.headers.location ? visit(answer.headers.location.replace('./', '')) : answer.body;
    };
  }

  const loansOf = (id, headers: object = PRESENT) =>
    call('GET', '/v2/loans', { 'consent-id': id, ...headers });

  async function begin() {
    const terms = { access: { loans: [{ rights: ['balances'] }] }, validTo: '2027-07-05' };
    const { consentId: id, _links } = await call('POST', CONSENTS, PRESENT, terms);
    const started = await call('POST', _links.startAuthorisation.href);
    const [token] = started.challengeData.data;
    const visit = browser();
    return {
      id,
      token,
      visit,
      answer: (answer) => visit(signingPage(token), { answer }),
      status: () => call('GET', started._links.scaStatus.href),
      rates: async () => (await loansOf(id)).accounts.map(({ interest }) => interest[0].rate[0].percentage),
    };
  }

  async function signed() {
    const user = await begin();
    await user.answer('sign');
    return user;
  }

  return { clock, front, begin, signed, loansOf, stop: bank.stop };
}

const codeOf = (answer) => answer.apiClientMessages?.[0].code;

test('loans are given only once Sign is pressed on a page marked as a demo', async (t) => {
  const { begin, loansOf } = await open(t);
  const user = await begin();
  assert.match(await user.visit(signingPage(user.token)), /This is a demo/);
  assert.match(await user.visit(`${signingPage(user.token)}&lang=sv`), /lang="sv"[^]*är en demo[^]*Signera/);
  assert.equal(codeOf(await loansOf(user.id)), 'CONSENT_INVALID');
  assert.match(await user.answer('sign'), /Signed[^]*DEMO-1001/);
  assert.deepEqual(await user.status(), { scaStatus: 'finalised' });
  assert.deepEqual(await user.rates(), ['3.15', '2.95']);
  assert.equal(codeOf(await loansOf(user.token)), 'CONSENT_UNKNOWN');
});

test('a signing that was cancelled or has timed out cannot be signed', async (t) => {
  const { begin, clock } = await open(t);
  const [cancelled, late] = [await begin(), await begin()];
  await cancelled.answer('cancel');
  assert.match(await cancelled.answer('sign'), /was cancelled/);
  clock.now += 180_000;
  assert.match(await late.answer('sign'), /has expired/);
  assert.deepEqual(await cancelled.status(), { scaStatus: 'failed', bankIdHintCode: 'userCancel' });
  assert.deepEqual(await late.status(), { scaStatus: 'failed', bankIdHintCode: 'expiredTransaction' });
});

test('a changed rate reaches its own consent only', async (t) => {
  const { signed } = await open(t);
  const [user, other] = [await signed(), await signed()];
  const change = { token: user.token, loan: 'DEMO-1001', rate: '3,8 %' };
  assert.match(await user.visit('', change), /The rate is changed/);
  assert.ok(!(await other.visit('', { ...change, rate: '9' })).includes(user.token));
  assert.deepEqual(
    [await user.rates(), await other.rates()],
    [
      ['3.8', '2.95'],
      ['3.15', '2.95'],
    ],
  );
});

test('a bad rate is refused, and stays in its field as text', async (t) => {
  const user = await (await open(t)).signed();
  const change = (rate) => user.visit('', { token: user.token, loan: 'DEMO-1001', rate });
  for (const rate of ['20', '-1', '']) assert.match(await change(rate), /Enter a rate from 0 to 15/);
  assert.match(await change('"><b>'), /value="&#34;&#62;&#60;b&#62;"/);
  assert.deepEqual(await user.rates(), ['3.15', '2.95']);
});

test('four reads a day are allowed without the user, until the consent expires', async (t) => {
  const { signed, loansOf, clock } = await open(t);
  const { id } = await signed();
  for (let read = 0; read < 4; read++) assert.ok((await loansOf(id, {})).accounts);
  assert.equal(codeOf(await loansOf(id, {})), 'ACCESS_EXCEEDED');
  assert.ok((await loansOf(id)).accounts);
  clock.now += 180 * DAY;
  assert.ok((await loansOf(id, {})).accounts);
  clock.now += DAY;
  assert.equal(codeOf(await loansOf(id)), 'CONSENT_EXPIRED');
});

test('consents survive a restart, and a damaged file only ends them', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'demo-bank-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'consents.json');
  const first = await open(t, file);
  const { id, token, visit } = await first.signed();
  await visit('', { token, loan: 'DEMO-1002', rate: '2' });
  const before = await first.loansOf(id);
  await first.stop();

  assert.ok(!readFileSync(file, 'utf8').includes(id));
  assert.deepEqual(await (await open(t, file)).loansOf(id), before);
  writeFileSync(file, '[[');
  assert.equal(codeOf(await (await open(t, file)).loansOf(id)), 'CONSENT_UNKNOWN');
});

test('abandoned signings make room before a working consent does', () => {
  const consents = new Consents(() => 0);
  const id = consents.add('2027-07-05');
  consents.update(consents.withId(id), { signing: SIGNED });
  for (let count = 0; count < MOST_CONSENTS + 5; count++) consents.add('2027-07-05');
  assert.equal(consents.all().length, MOST_CONSENTS);
  assert.ok(consents.withId(id));
});

test('the relay shows the pages and not the API', async (t) => {
  const { front } = await open(t);
  assert.equal((await front.inject('/demo-bank')).headers.location, '/demo-bank/');
  assert.match((await front.inject('/demo-bank/')).body, /No loans here yet/);
  for (const path of ['v2/loans', '..%2fv2/loans'])
    assert.equal((await front.inject(`/demo-bank/${path}`)).statusCode, 404);
});
