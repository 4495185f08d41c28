import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { START, startApi } from './support/api';
import { assertRefused } from './support/client';
import { dump } from './support/database';
import { startWithFullAccount } from './support/full-account';

/** These hold nothing that can be traced to an account. */
const NOBODYS = /^(kysely_.*|jobs|benchmarks|revocations|server_key|sign_in_.*)$/;

test("an export has every row of the user's, none of another's, and no secret", async (t) => {
  const { api, user } = await startWithFullAccount(t);
  const stored = await dump(api.db);

  const other = await api.signIn('b@example.com');
  await other.addLoan();
  await other.post('/feedback', { text: 'Not yours' });

  const { exportedAt, tables } = await user.get('/account/export');
  const secrets = [user.token];
  for (const [table, rows] of Object.entries(stored).filter(([name]) => !NOBODYS.test(name))) {
    assert.equal(tables[table]?.length, rows.length, table);
    for (const { consent, message, tokenHash, ...shown } of rows) {
      assert.deepEqual(Object.keys(tables[table][0]), Object.keys(shown), table);
      secrets.push(consent ?? message ?? tokenHash ?? user.token);
    }
  }
  assert.deepEqual(
    secrets.filter((secret) => JSON.stringify(tables).includes(secret)),
    [],
  );
  assert.deepEqual(
    [exportedAt, tables.users[0].email, tables.users[0].createdAt, tables.feedback[0].text],
    [START, 'a@example.com', START, 'Hej'],
  );
  assert.equal(tables.score_snapshots.at(-1).score.total, (await user.get('/scores'))[0].total);
});

test("signing out everywhere ends all of the user's sessions, and no one else's", async (t) => {
  const api = await startApi(t);
  const [phone, tablet, laptop] = [await api.signIn(), await api.signIn(), await api.signIn()];
  const other = await api.signIn('b@example.com');
  await laptop.post('/auth/sign-out', { everywhere: false });
  assertRefused(await phone.call('POST', '/auth/sign-out', { everywhere: 'yes' }), 400);
  await phone.post('/auth/sign-out', { everywhere: true });
  for (const device of [phone, tablet, laptop]) assertRefused(await device.call('GET', '/overview'), 401);
  await other.get('/overview');
});

test('feedback with a repeated id is stored and mailed once', async (t) => {
  const api = await startApi(t, { catchMail: true });
  const [user, other] = [await api.signIn(), await api.signIn('b@example.com')];
  const id = randomUUID();
  await Promise.all(
    [id, id, id.toUpperCase()].map((same) => user.post('/feedback', { id: same, text: 'A' })),
  );
  await other.post('/feedback', { id, text: 'B' });
  await api.runJobs();
  assert.deepEqual((await dump(api.db)).feedback.map(({ text }) => text).sort(), ['A', 'B']);
  assert.equal(api.mail.filter(({ to }) => to === 'team@example.com').length, 2);
});

test('the server says whom it mails, and who runs it', async (t) => {
  for (const [environment, expected] of [
    [{ TEAM_EMAIL: 'team@example.com' }, [false, false, null]],
    [
      { SMTP_URL: 'smtp://127.0.0.1', OPERATOR_CONTACT: 'AB, a@example.com' },
      [true, false, 'AB, a@example.com'],
    ],
    [{ SMTP_URL: 'smtp://127.0.0.1', TEAM_EMAIL: 'team@example.com' }, [true, true, null]],
  ]) {
    const { sendsMail, hasTeam, operatorContact } = await (
      await startApi(t, { environment })
    ).guest.get('/info');
    assert.deepEqual([sendsMail, hasTeam, operatorContact], expected);
  }
});
