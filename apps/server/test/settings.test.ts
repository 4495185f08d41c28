import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { readSettings } from '../src/base/settings/settings';
import { scratchFolder } from './support/database';
import { SECRET_KEY } from './support/world';

// Reading settings opens no connection, so the addresses here are never called.
const PUBLIC = {
  PUBLIC_URL: 'https://example.com',
  TRUST_PROXY: '10.0.0.0/8, ::1',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Team <team@example.com>',
};

test('each wrong or unsafe setting is refused by name', (t) => {
  const banks = (content) => {
    const file = join(scratchFolder(t), 'banks.json');
    writeFileSync(file, content);
    return { BANKS_FILE: file };
  };
  for (const [environment, named] of [
    [{ PORT: '70000' }, /^PORT/],
    [{ HOST: '0.0.0.0' }, /HOST other than loopback/],
    [{ HOST: '127.example.com' }, /HOST other than loopback/],
    [{ TLS_CERT: 'cert.pem' }, /TLS_KEY/],
    [{ TLS_CERT: 'no-such.pem', TLS_KEY: 'no-such.pem' }, /^TLS_CERT/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY/],
    [{ TRUST_PROXY: '0.0.0.0/0' }, /^TRUST_PROXY/],
    [{ ...PUBLIC, PUBLIC_URL: 'http://example.com' }, /^PUBLIC_URL/],
    [{ ...PUBLIC, TRUST_PROXY: '' }, /needs TLS/],
    [{ ...PUBLIC, SMTP_URL: '' }, /needs SMTP_URL/],
    [{ ...PUBLIC, MAIL_FROM: '' }, /needs MAIL_FROM/],
    [{ SMTP_URL: 'smtp://u:hidden@mail.example.com' }, /^SMTP_URL/],
    [{ SMTP_URL: 'smtp://mail.example.com?requireTLS=true&ignoreTLS=true' }, /^SMTP_URL/],
    [{ DATABASE_URL: 'postgres://u:hidden@db.example.com/m' }, /^DATABASE_URL/],
    [{ DATABASE_URL: 'postgres://localhost/m?host=db.example.com&sslmode=disable' }, /^DATABASE_URL/],
    [{ DATABASE_URL: 'postgres://localhost/m', SECRET_KEY: '' }, /needs SECRET_KEY/],
    [{ SECRET_KEY: 'hidden' }, /^SECRET_KEY/],
    [{ TEAM_EMAIL: 'team' }, /^TEAM_EMAIL/],
    [{ OPERATOR_CONTACT: 'Two\nlines' }, /^OPERATOR_CONTACT/],
    [banks('{'), /^BANKS_FILE/],
    [banks('{"sbab":{"url":"http://bank.example.com"}}'), /^BANKS_FILE: sbab.url must be an https/],
    [banks('{"sbap":{"url":"https://bank.example.com"}}'), /^BANKS_FILE: "sbap"/],
  ]) {
    assert.throws(
      () => readSettings({ SECRET_KEY, ...environment }),
      ({ name, message }) => name === 'OperatorError' && named.test(message) && !message.includes('hidden'),
      JSON.stringify(environment),
    );
  }
});

test('safe settings are taken, and the defaults are local', () => {
  const { host, port, publicUrl, mail } = readSettings({ SECRET_KEY, PORT: '' });
  assert.deepEqual([host, port, publicUrl, mail], ['127.0.0.1', 3000, null, null]);
  for (const more of [
    { HOST: '0.0.0.0' },
    { SMTP_URL: 'smtp://mail.example.com:587?requireTLS=true' },
    { DATABASE_URL: 'postgres://db.example.com/m?sslmode=verify-full' },
    { DATABASE_URL: 'postgres:///m?host=/run/postgresql' },
  ])
    assert.equal(readSettings({ SECRET_KEY, ...PUBLIC, ...more }).publicUrl, 'https://example.com');
});
