import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join, relative, resolve } from 'node:path';

import { APP, ROOT } from './run.js';
import { exportWeb } from './web-export.js';

/** BUILD_DIR puts the build outside the checkout. */
const HOME = resolve(process.env.BUILD_DIR || ROOT);
const DIST = join(HOME, 'dist');
export const BIN = join(DIST, 'cli.js');

const NOT_SOURCE = /^(node_modules|test|__tests__|dist|ios|android|\.expo|expo-env\.d\.ts)$/;
const SHARED_SOURCES = ['package-lock.json', 'scripts', 'packages/core'];

function sourcesIn(path) {
  if (!fs.statSync(path).isDirectory()) return [path];
  const names = fs.readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourcesIn(join(path, name)));
}

/** By content, since file times say nothing after a clone or a change of branch. */
function fingerprint(sources, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...SHARED_SOURCES, ...sources].flatMap((path) => sourcesIn(join(ROOT, path))))
    hash.update(`${relative(ROOT, file)}\0`).update(fs.readFileSync(file));
  return hash.digest('hex');
}

async function ifStale({ name, output, sources, settings = [] }, make) {
  const stamp = join(DIST, `.${name}-sources`);
  const current = fingerprint(sources, settings);
  if (fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === current) return;
  console.log(`Building the ${name}.`);
  fs.rmSync(stamp, { force: true });
  await make();
  fs.writeFileSync(stamp, current);
}

// What is not in the root's `dependencies` is bundled, and CommonJS packages among it need a `require`.
const BANNER = `#!/usr/bin/env node
const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);`;

async function bundleServer() {
  // Imported late, since a fresh clone has no packages when this file loads.
  const esbuild = await import('esbuild');
  const { dependencies } = JSON.parse(fs.readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/main.ts'],
    outfile: BIN,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    banner: { js: BANNER },
  });
  fs.chmodSync(BIN, 0o755);
  fs.copyFileSync(join(ROOT, 'apps/server/data/market-rates.csv'), join(DIST, 'market-rates.csv'));
}

export function lendPackagesTo(folder) {
  fs.copyFileSync(join(ROOT, 'package.json'), join(folder, 'package.json'));
  const link = join(folder, 'node_modules');
  if (!fs.existsSync(link)) fs.symlinkSync(join(ROOT, 'node_modules'), link, 'junction');
}

export async function buildIfStale() {
  fs.mkdirSync(DIST, { recursive: true });
  if (HOME !== ROOT) lendPackagesTo(HOME);

  const serverSources = ['package.json', 'apps/server', 'packages/demo-bank'];
  await ifStale({ name: 'server', output: BIN, sources: serverSources }, bundleServer);

  const web = join(DIST, 'web');
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  await ifStale({ name: 'app', output: web, sources: ['apps/mobile'], settings: settings.sort() }, () =>
    exportWeb(APP, web),
  );
}
