import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { backUp } from '../src/wiring/commands/backup';
import { replaceKey } from '../src/wiring/commands/replace-key';
import { restore } from '../src/wiring/commands/restore';
import { startApi } from './support/api';
import { startWithBank } from './support/bank';
import { dump, scratchFolder } from './support/database';
import { runCommand, scratchStorage } from './support/process';
import { locationOf, printedBy, RELEASED, releasedDataDir } from './support/storage';
import { SECRET_KEY } from './support/world';

const ANOTHER_KEY = 'a key that sealed nothing here';

/** With the key that `storage` gives, and no other. */
const start = (t, storage, more = {}) =>
  startApi(t, { database: locationOf(storage), environment: { SECRET_KEY: '', ...storage }, ...more });

/** A connected user, a waiting mail, and a deleted user's consent that the bank has yet to revoke. */
async function withSealedData(t, storage) {
  const { api, bank, user, connect } = await startWithBank(t, {
    database: locationOf(storage),
    environment: storage,
    catchMail: true,
  });
  const leaving = await api.signIn('b@example.com');
  await connect([{ number: '1' }]);
  await connect([{ number: '2' }], leaving);
  await user.post('/feedback', { text: 'Hej' });
  bank.fault({ status: 503 });
  await leaving.delete('/account');
  bank.clearFaults();
  const later = {
    start: '2027-01-06T10:00:00Z',
    catchMail: true,
    settings: { banks: { sbab: { url: bank.url } } },
  };
  return { api, bank, user, later };
}

test('a new database gets a key once, and then does not start without it', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const keyFile = join(DATA_DIR, 'secret-key');
  await start(t, { DATA_DIR });
  const key = readFileSync(keyFile, 'utf8');
  rmSync(keyFile);

  const { code, output } = await runCommand([], { DATA_DIR });
  assert.equal(code, 1);
  assert.match(output, /secret-key is missing[^]*replace-key/);
  assert.equal(existsSync(keyFile), false);
  await start(t, { DATA_DIR, SECRET_KEY: key });
});

test('another key is refused and changes nothing, until replace-key says what goes', async (t) => {
  const printed = printedBy(t);
  const storage = { ...(await scratchStorage(t)), SECRET_KEY };
  const { api, user, later } = await withSealedData(t, storage);
  const before = await dump(api.db);
  const whatGoes = /1 waiting mail\n.*1 waiting revocation \(sbab 1\).*\n.*1 bank connection \(sbab 1\)/;
  const rekeyed = { ...storage, SECRET_KEY: ANOTHER_KEY };

  await assert.rejects(start(t, rekeyed), whatGoes);
  await assert.rejects(replaceKey(storage), /accepts this key/);
  assert.deepEqual(await dump(api.db), before);

  await replaceKey(rekeyed);
  assert.match(printed(), whatGoes);
  await assert.rejects(start(t, storage), /another secret key/);
  const restarted = await start(t, rekeyed, later);
  await restarted.runJobs();
  const again = restarted.as(user.token);
  assert.equal((await again.get('/loans')).length, 1);
  assert.equal((await again.get('/connections'))[0].status, 'expired');
  assert.equal((await again.get('/notifications'))[0].type, 'sync_failed');
});

test('a restore without the key loses nothing: mail and revocations go out once the key is there', async (t) => {
  const printed = printedBy(t);
  const storage = { ...(await scratchStorage(t)), SECRET_KEY };
  const { bank, later } = await withSealedData(t, storage);
  const file = join(scratchFolder(t), 'backup');
  await backUp(storage, file);

  const DATA_DIR = scratchFolder(t);
  await restore({ DATA_DIR }, file);
  assert.match(printed(), /Restored 1 account.\nThe server cannot start yet.*secret-key is missing/);
  await assert.rejects(start(t, { DATA_DIR }), /secret-key is missing/);

  writeFileSync(join(DATA_DIR, 'secret-key'), SECRET_KEY);
  const restored = await start(t, { DATA_DIR }, later);
  assert.equal(bank.consentStatuses().length, 2);
  await restored.runJobs();
  assert.equal(bank.consentStatuses().length, 1);
  assert.equal(restored.mail.filter(({ to }) => to === 'team@example.com').length, 1);
});

test("0.1.0's data is bound only to the key that opens it", async (t) => {
  printedBy(t);
  const restored = { ...(await scratchStorage(t)), SECRET_KEY: ANOTHER_KEY };
  await restore(restored, RELEASED);
  const DATA_DIR = releasedDataDir(t);
  await assert.rejects(start(t, { DATA_DIR }), /secret-key is missing/);
  for (const storage of [{ DATA_DIR }, restored]) {
    await assert.rejects(start(t, { ...storage, SECRET_KEY: ANOTHER_KEY }), /another secret key/);
    await start(t, { ...storage, SECRET_KEY });
  }
});

test('nothing is restored under a server that has another key', async (t) => {
  const storage = { ...(await scratchStorage(t)), SECRET_KEY: ANOTHER_KEY };
  const { db } = await start(t, storage);
  for (const key of [ANOTHER_KEY, SECRET_KEY])
    await assert.rejects(restore({ ...storage, SECRET_KEY: key }, RELEASED), /under another key/);
  assert.deepEqual((await dump(db)).users, []);
});
