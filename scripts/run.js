import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'apps/mobile');

const NO_CALLS_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SENTRYCLI_SKIP_DOWNLOAD: '1' };

/** Runs Node with these arguments, and ends this process too if it fails. */
export function node(args, cwd = ROOT) {
  const env = { ...process.env, ...NO_CALLS_HOME };
  const { status } = spawnSync(process.execPath, args, { cwd, env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** Takes the npm that started this script, which needs no shell on any platform. */
export function npm(args) {
  if (!process.env.npm_execpath) fail('Run this through npm, such as `npm start`.');
  // The options of an outer `npm install --global` are inherited.
  node([process.env.npm_execpath, ...args, '--global=false', '--prefix', ROOT]);
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** The asked-for keys of `choices`, or `defaults` when none is named. */
export function chosen(names, choices, defaults = Object.keys(choices)) {
  const unknown = names.find((name) => !Object.hasOwn(choices, name));
  if (unknown) fail(`There is no "${unknown}". Choose from: ${Object.keys(choices).join(', ')}.`);
  return names.length > 0 ? names : defaults;
}
