import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { formatOf } from '../src/base/database/migrate';
import { connect, openDatabase, using } from '../src/base/database/open';
import { backUp } from '../src/wiring/commands/backup';
import { restore } from '../src/wiring/commands/restore';
import { startApi } from './support/api';
import { POSTGRES_URL, scratchFolder } from './support/database';
import { runCommand, scratchStorage, startProcess } from './support/process';
import { locationOf, printedBy, RELEASED, releasedDataDir } from './support/storage';
import { SECRET_KEY } from './support/world';

const newFile = (t) => join(scratchFolder(t), 'backup');

// With TEST_DATABASE_URL this goes from SQLite to PostgreSQL and back.
test('a backup of a running server restores whole, and never over other data', async (t) => {
  const printed = printedBy(t);
  const everything = (user) =>
    Promise.all(
      ['/profile', '/loans', '/scores', '/notifications', '/switch-requests'].map((path) => user.get(path)),
    );
  let storage: object = { DATA_DIR: scratchFolder(t), SECRET_KEY };
  const user = await (await startProcess(t, storage)).signIn();
  await user.addLoan({
    rate: 3.125,
    rateType: 'fixed',
    bindingEnd: new Date(Date.now() + 3e9).toISOString().slice(0, 10),
  });
  const expected = await everything(user);

  for (const next of [await scratchStorage(t), { DATA_DIR: scratchFolder(t) }]) {
    const file = newFile(t);
    await backUp(storage, file);
    assert.match(printed(), /^Backed up 1 account /);
    await assert.rejects(restore(storage, file), /already has accounts/);
    storage = { ...next, SECRET_KEY };
    assert.deepEqual(await runCommand(['restore', file], storage), {
      code: 0,
      output: 'Restored 1 account.\n',
    });
    assert.deepEqual(await everything((await startProcess(t, storage)).as(user.token)), expected);
  }

  const other = join(scratchFolder(t), 'notes.txt');
  writeFileSync(other, '');
  await assert.rejects(backUp(storage, other), /already exists/);
  for (const file of [other, `${other}.missing`, dirname(other)])
    await assert.rejects(restore(storage, file), /not a backup/);
  assert.equal(readFileSync(other, 'utf8'), '');
});

test("a backup leaves 0.1.0's database in its format, and a restore only reads the backup", async (t) => {
  printedBy(t);
  const DATA_DIR = releasedDataDir(t);
  const [fresh, released] = [newFile(t), newFile(t)];
  await backUp({ DATA_DIR }, fresh);
  copyFileSync(RELEASED, released);
  assert.deepEqual(readdirSync(DATA_DIR), ['mortgage-review.sqlite']);
  assert.equal(await using(connect(locationOf({ DATA_DIR })), formatOf), '0001-first-release');

  const original = await startApi(t, { database: locationOf({ DATA_DIR }), environment: { DATA_DIR } });
  const everything = async (api) => {
    const { sessions, ...tables } = (await (await api.signIn()).get('/account/export')).tables;
    return tables;
  };
  const expected = await everything(original);
  for (const file of [fresh, released]) {
    // A file that came and went beside it would change the folder's time.
    const untouched = () => [readFileSync(file), statSync(dirname(file)).mtimeMs];
    const before = untouched();
    const storage = { ...(await scratchStorage(t)), SECRET_KEY };
    await restore(storage, file);
    assert.deepEqual(untouched(), before);
    const restored = await startApi(t, { database: locationOf(storage), environment: storage });
    assert.deepEqual(await everything(restored), expected);
  }
});

test('a damaged backup is refused before anything is written', async (t) => {
  printedBy(t);
  const file = newFile(t);
  await backUp({ DATA_DIR: releasedDataDir(t) }, file);
  const [fresh, released] = [readFileSync(file), readFileSync(RELEASED)];
  const overwritten = (bytes, at, length) => Buffer.from(bytes).fill('x', at, at + length);
  const DATA_DIR = scratchFolder(t);

  for (const bytes of [
    ...[1, 10, 300, 4096, 50_000].flatMap((cut) => [fresh.subarray(0, -cut), released.subarray(0, -cut)]),
    overwritten(fresh, fresh.indexOf('example.com'), 1),
    overwritten(released, 4096, 4096),
    released.subarray(0, 20),
  ]) {
    writeFileSync(file, bytes);
    await assert.rejects(
      restore({ DATA_DIR, SECRET_KEY }, file),
      /^OperatorError: Nothing was restored.* damaged/,
    );
  }
  assert.deepEqual(readdirSync(DATA_DIR), []);
});

test('a backup onto a full disk gives a clear error and leaves nothing', async (t) => {
  const file = newFile(t);
  const { code, output } = await runCommand(
    ['backup', file],
    { DATA_DIR: releasedDataDir(t) },
    { largestFileKb: 64 },
  );
  assert.equal(code, 1);
  assert.match(output, /^No backup was written to .*disk.*\n$/);
  assert.deepEqual(readdirSync(dirname(file)), []);
});

test('there is no backup of a database that is missing or empty', async (t) => {
  const [storage, file] = [await scratchStorage(t), newFile(t)];
  await assert.rejects(backUp(storage, file), POSTGRES_URL ? /has no accounts/ : /There is no database/);
  assert.deepEqual(readdirSync(storage.DATA_DIR), []);
  await (await openDatabase(locationOf(storage))).db.destroy();
  await assert.rejects(backUp(storage, file), /has no accounts/);
  assert.deepEqual(readdirSync(dirname(file)), []);
});
