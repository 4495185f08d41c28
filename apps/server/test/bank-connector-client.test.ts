import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { startScriptedBank } from '@mortgage-review/demo-bank/scripted';

import { bankIdLink, connectorFor } from '../src/features/bank/connector';

const today = '2027-01-06';
const REQUEST = {
  method: 'id_sign',
  today,
  userIp: '::ffff:192.0.2.1',
  returnUrl: 'https://example.com/back',
};
const CONSENTS = '/v2/consents/account-access';

async function scripted(t, limits?) {
  const bank = await startScriptedBank({ now: () => Date.parse(today) });
  t.after(bank.stop);
  return { bank, connector: connectorFor(bank.url, limits) };
}

/** A bank that gives the `answers` in turn, each as [status, body, headers]. */
async function recorded(t) {
  const bank = { url: '', answers: [], calls: [] };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    bank.calls.push({ line: `${method} ${url}`, headers, body: await text(request) });
    const [status, body, answerHeaders] = bank.answers.shift() ?? [500];
    response.writeHead(status, answerHeaders).end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  bank.url = `http://127.0.0.1:${server.address().port}`;
  return bank;
}

const consent = (href = `${CONSENTS}/c/a`) => [
  201,
  { consentId: 'c', _links: { startAuthorisation: { href } } },
];
const authorisation = (href = `${CONSENTS}/c/a/1`) => [
  201,
  { _links: { scaStatus: { href } }, challengeData: { data: ['token'] } },
];
const loginAt = (href) => [201, { _links: { scaStatus: { href: '/s' }, scaRedirect: { href } } }];
const failsWith = (call, kind, bankText = null) => assert.rejects(call, { failure: { kind, bankText } });

test('signs, lists the loans and revokes', async (t) => {
  const { bank, connector } = await scripted(t);
  const { consentId, statusLink } = await connector.startSigning(REQUEST);
  assert.equal(await connector.signingStatus(statusLink), 'pending');
  assert.equal(await connector.consentStatus(consentId), 'pending');
  bank.sign();
  assert.equal(await connector.signingStatus(statusLink), 'signed');
  assert.equal(await connector.consentStatus(consentId), 'valid');

  const { loans } = await connector.listLoans(consentId, { today, userIp: '192.0.2.1' });
  assert.deepEqual(
    loans.map(({ balance, rateType }) => [balance, rateType]),
    [
      [1_400_000, 'floating'],
      [1_000_000, 'fixed'],
    ],
  );
  await connector.listLoans(consentId, { today });
  assert.deepEqual(
    bank.requests.slice(-2).map(({ headers }) => headers['psu-ip-address']),
    ['192.0.2.1', undefined],
  );

  await connector.revoke(consentId);
  await connector.revoke(consentId);
  await failsWith(connector.listLoans(consentId, { today }), 'reconnect', 'The consent is not known.');
  assert.equal(
    new Set(bank.requests.map(({ headers }) => headers['x-request-id'])).size,
    bank.requests.length,
  );
});

test('asks for a consent to loans alone, for 180 days', async (t) => {
  const bank = await recorded(t);
  bank.answers.push(consent(), authorisation());
  assert.deepEqual((await connectorFor(bank.url).startSigning(REQUEST)).entry, { autostartToken: 'token' });
  const [{ headers, body }] = bank.calls;
  assert.deepEqual(JSON.parse(body), {
    access: { loans: [{ rights: ['accountDetails', 'balances'] }] },
    consentType: 'aspspManaged',
    recurringIndicator: true,
    validTo: '2027-07-05',
    frequencyPerDay: 4,
  });
  assert.equal(headers['psu-ip-address'], '192.0.2.1');
  assert.equal(headers['client-sca-approach-preference'], 'decoupled');
  assert.equal(headers['client-redirect-uri'], undefined);
});

test('tells the endings of a signing apart', async (t) => {
  const { bank, connector } = await scripted(t);
  const { statusLink } = await connector.startSigning(REQUEST);
  for (const [scaStatus, bankIdHintCode, progress] of [
    ['exempted', undefined, 'signed'],
    ['unconfirmed', 'userSign', 'pending'],
    ['somethingNew', null, 'pending'],
    ['failed', 'expiredTransaction', 'expired'],
    ['failed', 'startFailed', 'not-started'],
    ['failed', 'userCancel', 'cancelled'],
    ['failed', 'constructor', 'failed'],
    ['failed', undefined, 'failed'],
  ]) {
    bank.setSigning({ scaStatus, bankIdHintCode });
    assert.equal(await connector.signingStatus(statusLink), progress);
  }
});

test('follows every form of link under a base path', async (t) => {
  const bank = await recorded(t);
  const path = `/psd2${CONSENTS}/c/a`;
  for (const base of ['/psd2', '/psd2/'])
    for (const href of [
      bank.url + path,
      path,
      `${CONSENTS}/c/a`,
      `${CONSENTS.slice(1)}/c/a`,
      'account-access/c/a',
    ]) {
      bank.answers.push(consent(href), authorisation('a/1?x=y'), [200, '\ufeff{"scaStatus":"finalised"}']);
      const connector = connectorFor(bank.url + base);
      assert.equal(
        await connector.signingStatus((await connector.startSigning(REQUEST)).statusLink),
        'signed',
      );
      const lines = bank.calls.splice(0).map(({ line }) => line);
      assert.deepEqual(lines, [`POST /psd2${CONSENTS}`, `POST ${path}`, `GET ${path}/1?x=y`]);
    }
});

test('follows a redirect within the bank, but not for ever', async (t) => {
  const bank = await recorded(t);
  const connector = connectorFor(bank.url);
  bank.answers.push([307, '', { location: '/moved' }], consent(), authorisation());
  await connector.startSigning(REQUEST);
  assert.deepEqual([bank.calls[1].line, bank.calls[1].body], ['POST /moved', bank.calls[0].body]);
  bank.answers.push(...Array(20).fill([302, '', { location: '/again' }]));
  await failsWith(connector.listLoans('c', { today }), 'nonsense');
});

test('refuses a link or a redirect to another origin', async (t) => {
  const [bank, other] = [await recorded(t), await recorded(t)];
  for (const href of [`${other.url}/x`, `${other.url.slice(5)}/x`])
    for (const answers of [
      [consent(href)],
      [consent(), authorisation(href)],
      [[307, '', { location: href }]],
    ]) {
      bank.answers.push(...answers);
      await failsWith(connectorFor(bank.url).startSigning(REQUEST), 'nonsense');
    }
  assert.deepEqual(other.calls, []);
});

test('a login page may be on any https host, and nowhere else', async (t) => {
  const bank = await recorded(t);
  function start(page) {
    bank.answers.push(consent(), loginAt(page));
    return connectorFor(bank.url).startSigning({ ...REQUEST, method: 'login' });
  }
  assert.deepEqual((await start('https://example.com/in')).entry, { loginPage: 'https://example.com/in' });
  assert.deepEqual((await start('/in')).entry, { loginPage: `${bank.url}/in` });
  assert.equal(bank.calls[0].headers['client-sca-approach-preference'], 'redirect');
  assert.equal(bank.calls[0].headers['client-redirect-uri'], REQUEST.returnUrl);
  for (const page of ['javascript:void(0)', 'data:text/html,x', `blob:${bank.url}/x`])
    await failsWith(start(page), 'nonsense');
});

test("names each kind of failure, with the bank's own text", async (t) => {
  const { bank, connector } = await scripted(t);
  for (const [fault, kind, bankText] of [
    [{ status: 401, code: 'CONSENT_EXPIRED', text: 'Gone\r\nnow\0' }, 'reconnect', 'Gone now'],
    [{ status: 401, code: 'CONSENT_INVALID' }, 'reconnect'],
    [{ status: 401 }, 'refused'],
    [{ status: 429 }, 'rate-limited'],
    [{ status: 503, code: 'X', text: 'x'.repeat(9000) }, 'unreachable', `${'x'.repeat(500)}…`],
    [{ status: 502, body: '<h1>Bad gateway</h1>' }, 'unreachable'],
    [{ status: 504 }, 'timeout'],
    [{ drop: true }, 'unreachable'],
    [{ status: 204 }, 'nonsense'],
    [{ status: 200, body: {} }, 'nonsense'],
    [{ status: 200, body: { accounts: null } }, 'nonsense'],
    [{ status: 200, body: '{"accounts":[' }, 'nonsense'],
    [{ status: 200, body: { accounts: [], padding: 'x'.repeat(1_100_000) } }, 'nonsense'],
  ]) {
    bank.fault({ ...fault, times: 1 });
    await failsWith(connector.listLoans('c', { today }), kind, bankText);
  }
  bank.fault({ status: 200, body: { accounts: [] }, times: 1 });
  assert.deepEqual(await connector.listLoans('c', { today }), { loans: [], unreadable: [] });
  bank.fault({ status: 500 });
  await failsWith(connector.revoke('c'), 'unreachable');
});

test('gives up on a bank that never answers, or never finishes its answer', async (t) => {
  const { bank, connector } = await scripted(t, { timeoutMs: 200 });
  bank.fault({ hang: true });
  await failsWith(connector.consentStatus('c'), 'timeout');

  const stalling = await recorded(t);
  stalling.answers.push([200, '{', { 'content-length': 100 }]);
  await failsWith(connectorFor(stalling.url, { timeoutMs: 200 }).consentStatus('c'), 'timeout');
});

test('asks for the balances, which a bank may leave out otherwise', async (t) => {
  const bank = await recorded(t);
  bank.answers.push([200, { accounts: [] }]);
  await connectorFor(bank.url).listLoans('c', { today });
  assert.equal(bank.calls[0].line, 'GET /v2/loans?withBalance=true');
});

test('a consent may start its authorisation at once, with or without a status link', async (t) => {
  const bank = await recorded(t);
  function start(answer, method = 'id_sign') {
    bank.answers.push([201, { consentId: 'c', ...answer }]);
    return connectorFor(bank.url).startSigning({ ...REQUEST, method });
  }
  assert.deepEqual(await start(authorisation('/s')[1]), {
    consentId: 'c',
    statusLink: '/s',
    entry: { autostartToken: 'token' },
  });
  assert.deepEqual(await start({ _links: { scaRedirect: { href: 'https://example.com/in' } } }, 'login'), {
    consentId: 'c',
    statusLink: null,
    entry: { loginPage: 'https://example.com/in' },
  });
  assert.equal(bank.calls.length, 2);
  await failsWith(start({ _links: { startAuthorisationWithPsuIdentification: { href: '/a' } } }), 'nonsense');
});

test('reads an error that comes as application/problem+json', async (t) => {
  const bank = await recorded(t);
  for (const [status, problem, kind, bankText] of [
    [401, { code: 'CONSENT_EXPIRED', title: 'Expired', detail: 'Since May' }, 'reconnect', 'Since May'],
    [403, { code: 'X', additionalErrors: [{ code: 'CONSENT_UNKNOWN', title: 'Who?' }] }, 'reconnect', 'Who?'],
    [400, { code: 'FORMAT_ERROR', title: 'Bad' }, 'refused', 'Bad'],
    [400, { code: 'X', status: 429 }, 'rate-limited'],
    [500, { code: 7, status: 'down', additionalErrors: 1 }, 'unreachable'],
  ]) {
    const body = { type: 'about:blank', ...problem };
    bank.answers.push([status, body, { 'content-type': 'application/problem+json' }]);
    await failsWith(connectorFor(bank.url).listLoans('c', { today }), kind, bankText);
  }
});

test('the BankID link suits the device, and leads back to where the user was', () => {
  const waysBack = { app: 'app://connect', web: 'https://example.com/sign' };
  const iphone = (browser) =>
    `Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) ${browser} Mobile/15E148 Safari/604.1`;
  const web = (userAgent, more?) => ({ platform: 'web', userAgent, ...more });
  const [PHONE, COMPUTER] = ['https://app.bankid.com/', 'bankid:///'];
  for (const [device, start, redirect] of [
    [{ platform: 'ios', userAgent: '' }, PHONE, 'app://connect'],
    [{ platform: 'android', userAgent: '' }, PHONE, 'null'],
    [{ userAgent: 'Mozilla/5.0 (X11; Linux x86_64)' }, PHONE, 'null'],
    [web(iphone('Version/18.5')), PHONE, 'https://example.com/sign#bankid'],
    [web(iphone('Version/18.5'), { homeScreen: true }), PHONE, 'null'],
    [web(iphone('CriOS/137.0')), PHONE, 'googlechrome://'],
    [web(iphone('FxiOS/139.0')), PHONE, 'firefox://'],
    [web(iphone('Version/18.0 EdgiOS/137.0')), PHONE, 'null'],
    [web('Mozilla/5.0 (Linux; Android 10; K) Chrome/137.0 Mobile Safari/537.36'), PHONE, 'null'],
    [web('Mozilla/5.0 (Windows NT 10.0; Win64; x64) Chrome/137.0 Safari/537.36'), COMPUTER, 'null'],
    [web('Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Version/18.5 Safari/605.1.15'), COMPUTER, 'null'],
  ])
    assert.equal(
      bankIdLink('a&b', device, waysBack),
      `${start}?autostarttoken=a%26b&redirect=${encodeURIComponent(redirect)}`,
    );
});
