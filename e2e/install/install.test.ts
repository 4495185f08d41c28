import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { scratchFolder } from '../../apps/server/test/support/database';
import sqlite from '../../node_modules/better-sqlite3/package.json';
import manifest from '../../package.json';
import { ROOT } from '../../scripts/run.js';
import { startServer } from '../support/server';

/** Offers the checkout's SQLite binary to its installer, which might otherwise compile it three times. */
function prebuiltSqlite(): string {
  const folder = scratchFolder({ after });
  const name = `better-sqlite3-v${sqlite.version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  execFileSync('tar', ['-czf', join(folder, `${name}.tar.gz`), 'build/Release/better_sqlite3.node'], {
    cwd: join(ROOT, 'node_modules/better-sqlite3'),
  });
  return folder;
}

const env = { ...process.env, BUILD_DIR: '', npm_config_better_sqlite3_local_prebuilds: prebuiltSqlite() };
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

async function assertInstalls(t, source) {
  const folder = scratchFolder(t);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ allowScripts: { 'better-sqlite3': true } }));
  run(folder, 'npm', 'install', '--prefer-offline', '--engine-strict', source);

  const tools = ['expo', 'react', 'react-native', 'metro', 'esbuild', 'tsx', 'typescript'];
  const isInstalled = (name) => existsSync(join(folder, 'node_modules', name));
  assert.deepEqual(tools.filter(isInstalled), []);

  const bin = join(folder, 'node_modules/.bin/mortgage-review');
  assert.equal(run(folder, bin, '--version').trim(), manifest.version);

  const server = await startServer({ bin });
  t.after(server.stop);
  const page = await (await fetch(`${server.url}/loans/new`)).text();
  const script = await fetch(server.url + /<script src="([^"]+)"/.exec(page)[1]);
  assert.match(script.headers.get('content-type'), /javascript/);
  const font = /\/assets\/[^"]+\.ttf/.exec(await script.text())[0];
  const fontAnswer = await fetch(server.url + font);
  assert.equal(fontAnswer.status, 200, font);
  await fontAnswer.arrayBuffer();

  const { api } = await server.addUser({ loans: [{}], profile: { propertyValue: 4_000_000 } });
  const { score, totalDebt, benchmark } = await api('GET', '/overview');
  assert.deepEqual(
    [score.debtScore, score.amortScore, totalDebt, benchmark.basis],
    [25, 25, 2_000_000, 'market'],
  );
  assert.equal(await server.stop(), 0);
}

test('installed from npm pack, the command serves the app and scores a loan', async (t) => {
  const folder = scratchFolder(t);
  run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  await assertInstalls(t, join(folder, readdirSync(folder)[0]));
});

test('installed from git, the command serves the app and scores a loan', async (t) => {
  // A repository of its own, so that changes not yet committed are tested too.
  const repository = scratchFolder(t);
  run(repository, 'git', 'init', '--bare');
  const git = (...args) => run(ROOT, 'git', '--git-dir', repository, '--work-tree', ROOT, ...args);
  git('add', '--all');
  git(
    '-c',
    'user.name=Test',
    '-c',
    'user.email=a@example.com',
    'commit',
    '--no-gpg-sign',
    '--message',
    'Test',
  );
  await assertInstalls(t, `git+${pathToFileURL(repository)}`);
});
