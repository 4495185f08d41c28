import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from '../src/base/database/open';
import { HOUR } from '../src/base/support/time';
import { startApi } from './support/api';
import { aLoan, assertRefused } from './support/client';
import { atEnd, fillDisk, onPostgres, POSTGRES_URL } from './support/database';
import { startRelay } from './support/loopback';
import { eventually, scratchStorage, startProcess } from './support/process';

test('20 kills in the middle of writes lose no acknowledged write, and leave none half done', async (t) => {
  const storage = await scratchStorage(t);
  let server = await startProcess(t, storage);
  const writers = [];
  for (const name of ['a', 'b', 'c']) {
    const user = await server.signIn(`${name}@example.com`);
    const { id } = await user.post('/loans', aLoan({ rate: 0 }));
    writers.push({ token: user.token, path: `/loans/${id}`, acknowledged: 0 });
  }

  // Write number n sets the rate to n thousandths.
  async function writeUntilKilled(writer) {
    for (;;) {
      const change = { rate: (writer.acknowledged + 1) / 1000 };
      const answer = await server
        .as(writer.token)
        .call('PUT', writer.path, change)
        .catch(() => null);
      if (!answer) return;
      assert.equal(answer.status, 200);
      writer.acknowledged += 1;
    }
  }

  for (let kill = 0; kill < 20; kill += 1) {
    const target = writers[0].acknowledged + 2;
    const writing = Promise.all(writers.map(writeUntilKilled));
    await eventually(() => writers[0].acknowledged >= target);
    await server.stop('SIGKILL');
    await writing;

    server = await startProcess(t, storage);
    for (const writer of writers) {
      const user = server.as(writer.token);
      const { rate, rateHistory } = await user.get(writer.path);
      const stored = Math.round(rate * 1000);
      assert.ok([0, 1].includes(stored - writer.acknowledged), `${stored} after ${writer.acknowledged}`);
      assert.deepEqual(
        [rateHistory[0].rate, (await user.get('/scores'))[0].figures.weightedRate],
        [rate, rate],
      );
      writer.acknowledged = stored;
    }
  }
});

test('with the database down, requests get a clear error until it is back', onPostgres, async (t) => {
  const storage = await scratchStorage(t);
  const { hostname, port } = new URL(POSTGRES_URL);
  const relay = await startRelay(t, Number(port || 5432), hostname);
  const url = Object.assign(new URL(storage.DATABASE_URL), { host: `127.0.0.1:${relay.port}` });
  const server = await startProcess(t, { ...storage, DATABASE_URL: url.href });
  const user = await server.signIn();

  const underWay = Array.from({ length: 20 }, () => user.call('POST', '/loans', aLoan()));
  await Promise.race(underWay);
  relay.cut();
  const answers = await Promise.all(underWay);
  assert.deepEqual(
    answers.filter(({ status }) => status !== 200 && status !== 503),
    [],
  );
  assertRefused(await user.call('GET', '/overview'), 503, 'database_unavailable');
  assertRefused(await user.call('POST', '/loans', aLoan()), 503, 'database_unavailable');
  await server.guest.get('/health');

  relay.mend();
  await user.addLoan();
  assert.ok((await user.get('/loans')).length > answers.filter(({ status }) => status === 200).length);
});

test('a database from a newer release is refused and left alone', async (t) => {
  const storage = await scratchStorage(t);
  const location = POSTGRES_URL
    ? { url: storage.DATABASE_URL }
    : { file: `${storage.DATA_DIR}/newer.sqlite` };
  const { db } = await openDatabase(location);
  atEnd(t, () => db.destroy());
  await db
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: '2999-01-01T00:00:00.000Z' })
    .execute();
  await assert.rejects(openDatabase(location), /newer release/);
});

test('with the disk full, reads work and writes get a clear error', async (t) => {
  const api = await startApi(t);
  const user = await api.signIn();
  await user.addLoan();
  await fillDisk(api.db);
  // The session is now due for renewal.
  api.advance(HOUR);
  for (const path of [
    '/overview',
    '/loans',
    '/profile',
    '/scores',
    '/compare',
    '/rates',
    '/notifications',
    '/account/export',
  ])
    await user.get(path);
  assertRefused(await user.call('POST', '/loans', aLoan()), 503, 'database_unavailable');
});
