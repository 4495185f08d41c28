import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';

import { addSampleHouseholds } from '../src/features/samples/sample-households';
import { DAY, MINUTE } from '../src/base/support/time';
import { startApi } from './support/api';
import { assertRefused } from './support/client';
import { atEnd, dump, scratchFolder } from './support/database';
import { startWithFullAccount } from './support/full-account';

const filledTables = async (db) =>
  Object.entries(await dump(db))
    .flatMap(([name, rows]) =>
      rows.length > 0 && !/^(kysely|jobs|server_key|benchmarks)/.test(name) ? name : [],
    )
    .sort();

test('deletion leaves only the sign-in counters and consents to revoke, and those not for long', async (t) => {
  const { api, bank, user, id, email } = await startWithFullAccount(t);
  const tables = Object.keys(await dump(api.db)).filter(
    (name) => !/^(kysely|jobs|server_key|benchmarks|revocations)/.test(name),
  );
  assert.deepEqual(await filledTables(api.db), tables.sort());

  bank.fault({ status: 503 });
  await user.delete('/account');
  assert.deepEqual(await filledTables(api.db), ['revocations', 'sign_in_counters']);
  assert.doesNotMatch(JSON.stringify(await dump(api.db)), new RegExp(`${id}|${email}`));
  assertRefused(await user.call('GET', '/overview'), 401);

  bank.clearFaults();
  api.advance(MINUTE);
  await api.runJobs();
  assert.deepEqual(bank.consentStatuses(), []);
  api.advance(DAY);
  await api.runJobs();
  assert.deepEqual(await filledTables(api.db), []);
  assert.equal((await (await api.signIn()).get('/overview')).score, null);
});

test('nothing of a deleted user is left in the SQLite files', async (t) => {
  const dataDir = scratchFolder(t);
  const api = await startApi(t, {
    database: { file: join(dataDir, 'test.sqlite') },
    environment: { DATA_DIR: dataDir },
  });
  // Enough users, growing in turns, that rows move between pages.
  const users = [];
  for (let at = 0; at < 120; at += 1) {
    const client = await api.signIn(`user-${at}@example.com`);
    const { id, email } = await client.get('/profile');
    users.push({ client, traces: [id, email, `mark-${at}-`] });
  }
  for (const { client, traces } of [...users, ...users]) {
    traces.push((await client.addLoan({ lender: traces[2] })).id);
    await client.post('/feedback', { text: traces[2].repeat(traces.length * 20) });
  }

  for (const { client, traces } of users) {
    await client.delete('/account');
    for (const name of readdirSync(dataDir)) {
      const bytes = readFileSync(join(dataDir, name));
      assert.deepEqual(
        traces.filter((trace) => bytes.includes(trace)),
        [],
        name,
      );
    }
  }
});

test('a file too large to rewrite at once is rewritten the night after a deletion', async (t) => {
  const dataDir = scratchFolder(t);
  const file = join(dataDir, 'test.sqlite');
  const api = await startApi(t, { database: { file }, environment: { DATA_DIR: dataDir } });
  await api.runJobs();
  await addSampleHouseholds(api.services, 6000);
  await (await api.signIn()).delete('/account');
  // So many that some will have left a copy behind.
  const deleted = new Set(
    (await api.db.deleteFrom('users').where('id', '>', '1').returning('id').execute()).map(({ id }) => id),
  );
  const sizeBefore = readFileSync(file).length;

  api.advance(DAY);
  await api.runJobs();
  const text = readFileSync(file, 'latin1');
  assert.ok(text.length < sizeBefore / 2);
  assert.deepEqual(
    text.match(/\w{8}(-\w{4}){3}-\w{12}/g).filter((id) => deleted.has(id)),
    [],
  );
});

test('a deletion during a backup waits for nothing, and leaves the files when the backup ends', async (t) => {
  const dataDir = scratchFolder(t);
  const file = join(dataDir, 'test.sqlite');
  const api = await startApi(t, { database: { file }, environment: { DATA_DIR: dataDir } });
  const user = await api.signIn('gone@example.com');
  await api.runJobs();
  const isOnDisk = () =>
    readdirSync(dataDir).some((name) => readFileSync(join(dataDir, name)).includes('gone@'));

  const backup = new Sqlite(file);
  atEnd(t, () => backup.close());
  backup.exec('begin');
  backup.prepare('select * from users').all();
  // How long each attempt to empty the log would have waited for the backup.
  const patience = [];
  const statements = Object.getPrototypeOf(backup.prepare('select 1'));
  const { all } = statements;
  t.mock.method(statements, 'all', function (...values) {
    if (this.source.includes('wal_checkpoint'))
      patience.push(this.database.pragma('busy_timeout', { simple: true }));
    return all.apply(this, values);
  });

  await user.delete('/account');
  await api.runJobs();
  assert.deepEqual([patience, isOnDisk()], [[0, 0], true]);
  backup.exec('commit');
  await api.runJobs();
  assert.equal(isOnDisk(), false);
});
