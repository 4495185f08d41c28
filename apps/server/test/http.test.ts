import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { buildApp } from '../src/wiring/app';
import { startApi } from './support/api';
import { assertRefused } from './support/client';
import { atEnd, scratchFolder } from './support/database';

test('a request that cannot be read gets a refusal like any other', async (t) => {
  const user = await (await startApi(t)).signIn();
  const as = (type) => user.with({ 'content-type': type });
  assertRefused(await as('application/json').call('POST', '/feedback', '{"text":'), 400);
  assertRefused(await as('application/json').call('POST', '/feedback', ''), 400);
  assertRefused(await as('text/plain').call('POST', '/feedback', '{"text":"Hej"}'), 400);
  assertRefused(await user.call('POST', '/feedback', { text: 'x'.repeat(66_000) }), 413);
  assertRefused(await user.call('GET', '/loans/%E0'), 400);
  assertRefused(await user.call('GET', '/nothing'), 404);
});

test('the language is the one that Accept-Language ranks highest', async (t) => {
  const { guest } = await startApi(t);
  for (const [header, word] of [
    ['SV', /utloggad/],
    ['de, sv;q=0.5, en;q=0.4', /utloggad/],
    ['sv;q=0.2, en-GB', /signed out/],
    ['*', /signed out/],
  ])
    assert.match((await guest.with({ 'accept-language': header }).call('GET', '/loans')).body.message, word);
});

test('every documented route needs a session unless it says otherwise', async (t) => {
  const api = await startApi(t);
  const open = [];
  for (const [path, methods] of Object.entries((await api.guest.get('/openapi.json')).paths)) {
    for (const [method, { security }] of Object.entries(methods)) {
      if (security?.length === 0) open.push(path);
      else
        for (const client of [api.guest, api.as('stale')])
          assertRefused(await client.call(method, path.slice('/api'.length)), 401);
    }
  }
  assert.deepEqual(open, ['/api/health', '/api/info', '/api/auth/code', '/api/auth/verify']);
});

test('the web build is served compressed and cached, and its routes get the page', async (t) => {
  const root = scratchFolder(t);
  const script = '/_expo/static/js/entry-1a2b.js';
  for (const [file, content] of [
    ['index.html', '<script>start()</script>'],
    [script, 'code'],
    [`${script}.gz`, gzipSync('code')],
  ]) {
    mkdirSync(dirname(join(root, file)), { recursive: true });
    writeFileSync(join(root, file), content);
  }
  const { services } = await startApi(t, {
    environment: { EXPO_PUBLIC_SENTRY_DSN: 'https://key@crash.example.com/1' },
  });
  const app = await buildApp(services, root);
  atEnd(t, () => app.close());

  const { headers } = await app.inject({ url: script, headers: { 'accept-encoding': 'br, gzip' } });
  assert.deepEqual(
    [headers['content-encoding'], headers['cache-control']],
    ['gzip', 'public, max-age=31536000, immutable'],
  );
  for (const url of ['/', '/loans/1?from=a.b', '/what-if?rule=rate.negotiate']) {
    const page = await app.inject({ url });
    assert.deepEqual(
      [page.statusCode, page.body, page.headers['cache-control']],
      [200, '<script>start()</script>', 'no-cache'],
    );
    assert.match(page.headers['content-security-policy'], /script-src 'self' 'sha256-[^']+';/);
    assert.match(page.headers['content-security-policy'], /connect-src 'self' https:\/\/crash.example.com/);
  }
  for (const url of ['/api/nothing', '/_expo/static/js/old.js', '/favicon.png'])
    assert.equal((await app.inject({ url })).statusCode, 404);
});
