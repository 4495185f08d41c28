import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { backUp } from './wiring/commands/backup';
import { HELP } from './wiring/commands/help';
import { printRates } from './wiring/commands/rates';
import { replaceKey } from './wiring/commands/replace-key';
import { restore } from './wiring/commands/restore';
import { serve, serveDemo } from './wiring/commands/serve';
import { OperatorError, reasonOf } from './base/support/operator-error';
import { VERSION } from './base/support/version';

// The build puts the web app beside this file's bundle. Run from source, only the API is served.
const webBuild = fileURLToPath(new URL('web', import.meta.url));
const webRoot = existsSync(webBuild) ? webBuild : null;

const FILE_COUNTS = { 'no FILE': [0, 0], 'one FILE': [1, 1], 'one FILE or more': [1, Infinity] } as const;

const COMMANDS = new Map<string, [takes: keyof typeof FILE_COUNTS, run: (...files: string[]) => unknown]>([
  ['demo', ['no FILE', () => serveDemo(process.env, webRoot)]],
  ['rates', ['one FILE or more', printRates]],
  ['backup', ['one FILE', (file) => backUp(process.env, file)]],
  ['restore', ['one FILE', (file) => restore(process.env, file)]],
  ['replace-key', ['no FILE', () => replaceKey(process.env)]],
]);

const misuse = (cause: string) => new OperatorError(`${cause}\nSee mortgage-review --help.`);

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    });
  } catch (error) {
    throw misuse(reasonOf(error));
  }
}

function run(): unknown {
  const { values, positionals } = readArguments();
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);

  const [name, ...files] = positionals;
  if (name === undefined) return serve(process.env, webRoot);
  const command = COMMANDS.get(name);
  if (!command) throw misuse(`Unknown command: ${positionals.join(' ')}`);
  const [takes, runCommand] = command;
  const [fewest, most] = FILE_COUNTS[takes];
  if (files.length < fewest || files.length > most) throw misuse(`${name} takes ${takes}.`);
  return runCommand(...files);
}

try {
  await run();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
