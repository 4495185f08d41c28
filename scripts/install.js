import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { npm, ROOT } from './run.js';

const packagesIn = (lockfile) => JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;

/** npm writes this record last, so an install that was cut off has none. */
const INSTALLED = 'node_modules/.package-lock.json';

function matchesLockfile() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || (installed[path] ? installed[path].version === version : optional),
  );
}

/** It does not after a change of Node version, or an install that skipped scripts. */
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'], { cwd: ROOT }).status === 0;

export function installIfStale() {
  if (!matchesLockfile()) {
    console.log('Installing packages. The first time takes a few minutes.');
    npm(['install', '--no-save', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
  }
  if (!sqliteLoads()) npm(['rebuild', 'better-sqlite3', '--ignore-scripts=false']);
}
