import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'apps/mobile');
export const EXPO = join(ROOT, 'node_modules/expo/bin/cli');

const NO_CALLS_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SENTRYCLI_SKIP_DOWNLOAD: '1' };
const environment = () => ({ ...process.env, ...NO_CALLS_HOME });

/** Runs Node with these arguments, and ends this process too if it fails. */
export function node(args, cwd = ROOT) {
  const { status } = spawnSync(process.execPath, args, { cwd, env: environment(), stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

async function passes({ name, args, cwd = ROOT }) {
  const child = spawn(process.execPath, args, { cwd, env: environment(), stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  console.log(`\n${name}\n${Buffer.concat(output)}`);
  return status === 0;
}

/** Runs Node for every job at once, and prints each one's output whole when it ends. */
export async function sideBySide(jobs) {
  if (jobs.length === 1) return node(jobs[0].args, jobs[0].cwd);
  const results = await Promise.all(jobs.map(passes));
  const failed = jobs.filter((_, index) => !results[index]).map(({ name }) => name);
  if (failed.length === 0) return;
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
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
