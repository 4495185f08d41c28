import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

const inServer = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

let bundle;

/** The command as one file, which starts in a fraction of the time that compiling and resolving its modules takes. */
export function commandFile() {
  if (bundle) return bundle;
  // Inside the package, where it finds the shipped rates and the native SQLite module.
  mkdirSync(inServer('dist'), { recursive: true });
  const folder = mkdtempSync(inServer('dist/test-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  buildSync({
    entryPoints: [inServer('src/main.ts')],
    outfile: (bundle = join(folder, 'cli.js')),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3', 'pg-native'],
    banner: { js: `const require = (await import('node:module')).createRequire(import.meta.url);` },
  });
  return bundle;
}
