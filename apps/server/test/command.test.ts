import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { VERSION } from '../src/base/support/version';
import { scratchFolder } from './support/database';
import { runCommand, startProcess } from './support/process';

test('the command explains itself, and names what is wrong with no stack', async (t) => {
  assert.deepEqual(await runCommand(['--version']), { code: 0, output: `${VERSION}\n` });
  assert.match((await runCommand(['--help'])).output, /^Usage: mortgage-review/);
  for (const [args, environment, message] of [
    [['serv'], {}, /^Unknown command: serv/],
    [['backup'], {}, /^backup takes one FILE/],
    [['rates', 'no-such.csv'], {}, /^no-such.csv: /],
    [[], { RATES_FILE: 'no-such.csv', DATA_DIR: scratchFolder(t) }, /^RATES_FILE/],
  ]) {
    const { code, output } = await runCommand(args, environment);
    assert.equal(code, 1);
    assert.match(output, message);
    assert.doesNotMatch(output, / {4}at /);
  }
});

test("data is the owner's alone, a taken port is named, and SIGTERM stops cleanly", async (t) => {
  const DATA_DIR = join(scratchFolder(t), 'data');
  const server = await startProcess(t, { DATA_DIR });
  await (await server.signIn()).addLoan();
  for (const name of ['.', ...readdirSync(DATA_DIR)])
    assert.equal(statSync(join(DATA_DIR, name)).mode & 0o077, 0, name);
  assert.match(
    (await runCommand([], { DATA_DIR, PORT: new URL(server.url).port })).output,
    /^Cannot listen .* PORT/,
  );
  assert.equal(await server.stop(), 0);
  assert.deepEqual(
    readdirSync(DATA_DIR).filter((name) => /-wal$/.test(name)),
    [],
  );
});

test('the demo shows Compare, and touches no real storage', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const server = await startProcess(t, { DATA_DIR }, { args: ['demo'] });
  assert.deepEqual(await server.guest.get('/info'), {
    codeIsPrinted: true,
    sampleData: true,
    sendsMail: false,
    hasTeam: false,
    operatorContact: null,
  });
  const user = await server.signIn();
  await user.addLoan();
  await user.put('/profile', { propertyValue: 3_500_000 });
  assert.equal((await user.get('/compare')).enough, true);
  assert.deepEqual(readdirSync(DATA_DIR), []);
});
