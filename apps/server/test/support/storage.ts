import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { readSettings } from '../../src/base/settings/settings';
import { scratchFolder } from './database';

/** A database that 0.1.0 wrote under the tests' SECRET_KEY. Its backups have the same form. */
export const RELEASED = fileURLToPath(new URL('../fixtures/0.1.0.sqlite', import.meta.url));

export const locationOf = (environment) => readSettings(environment).database;

export function releasedDataDir(t) {
  const folder = scratchFolder(t);
  copyFileSync(RELEASED, join(folder, 'mortgage-review.sqlite'));
  return folder;
}

/** Catches what a command prints in this process. The result gives what has come since it was last called. */
export function printedBy(t) {
  const lines = [];
  for (const stream of ['log', 'error']) t.mock.method(console, stream, (line) => lines.push(line));
  return () => lines.splice(0).join('\n');
}
