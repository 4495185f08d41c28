import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { backUp, restore } from './wiring/commands/backup';
import { HELP } from './wiring/commands/help';
import { printRates } from './wiring/commands/rates';
import { serve, serveDemo } from './wiring/commands/serve';
import { OperatorError, reasonOf } from './base/support/operator-error';
import { VERSION } from './base/support/version';

// The build puts the web app beside this file's bundle. Run from source, only the API is served.
const webBuild = fileURLToPath(new URL('web', import.meta.url));
const webRoot = existsSync(webBuild) ? webBuild : null;

const FILE_COMMANDS = new Map<string, (file: string) => unknown>([
  ['rates', printRates],
  ['backup', (file) => backUp(process.env, file)],
  ['restore', (file) => restore(process.env, file)],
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

  const [command, file, ...extra] = positionals;
  if (command === undefined) return serve(process.env, webRoot);
  if (command === 'demo' && file === undefined) return serveDemo(process.env, webRoot);
  const fileCommand = FILE_COMMANDS.get(command);
  if (!fileCommand) throw misuse(`Unknown command: ${positionals.join(' ')}`);
  if (file === undefined || extra.length > 0) throw misuse(`${command} takes one FILE.`);
  return fileCommand(file);
}

try {
  await run();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
