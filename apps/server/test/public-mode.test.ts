import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused } from './support/client';
import { selfSignedCertificate, startRelay, startSmtp } from './support/loopback';
import { eventually, scratchStorage, startProcess } from './support/process';

test('in public, over real TLS and SMTP, and through a mail outage', async (t) => {
  const { cert, key, certFile, keyFile } = selfSignedCertificate(t);
  const smtp = await startSmtp(t, { cert, key });
  const relay = await startRelay(t, smtp.port);
  const server = await startProcess(
    t,
    {
      ...(await scratchStorage(t)),
      PUBLIC_URL: 'https://localhost',
      TLS_CERT: certFile,
      TLS_KEY: keyFile,
      NODE_EXTRA_CA_CERTS: certFile,
      SMTP_URL: `smtp://127.0.0.1:${relay.port}?requireTLS=true`,
      MAIL_FROM: 'Mortgage Review <codes@example.com>',
      TEAM_EMAIL: 'team@example.com',
    },
    { ca: cert },
  );

  const user = await server.signIn('a@example.com', smtp.codes);
  assert.equal(smtp.mailTo('a@example.com')[0].secure, true);
  assert.match(smtp.mailTo('a@example.com')[0].raw, /^From: Mortgage Review <codes@example.com>/m);
  await user.addLoan({ balance: 1_234_567 });
  const { headers, body } = await user.with({ origin: 'http://localhost:8081' }).call('GET', '/overview');
  assert.equal(body.totalDebt, 1_234_567);
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-content-type-options'], 'nosniff');
  assert.equal(headers['access-control-allow-origin'], undefined);
  assert.match(headers['strict-transport-security'], /max-age=\d{7}/);
  assert.match(headers['content-security-policy'], /frame-ancestors 'none'/);
  assert.deepEqual(
    (await user.get('/banks')).filter(({ available, demo }) => available || demo),
    [],
  );

  relay.cut();
  for (let tries = 0; tries < 6; tries += 1)
    assertRefused(
      await server.guest.call('POST', '/auth/code', { email: 'b@example.com' }),
      503,
      'mail_unavailable',
    );
  await user.post('/feedback', { text: 'Kept until it can be sent' });
  relay.mend();
  await eventually(
    () => smtp.mailTo('team@example.com').length > 0 && smtp.codes('b@example.com').length > 0,
  );
  await server.signIn('b@example.com', smtp.codes);

  assert.equal(await server.stop(), 0);
  assert.equal(smtp.mailTo('team@example.com').length, 1);
  assert.doesNotMatch(
    server.output(),
    new RegExp(`example\\.com|1234567|${user.token}|${smtp.codes('a@example.com')[0]}`),
  );
});
