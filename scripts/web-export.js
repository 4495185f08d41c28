import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { node, ROOT } from './run.js';

export const expoExport = (project, folder, ...options) =>
  node([join(ROOT, 'node_modules/expo/bin/cli'), 'export', '--output-dir', folder, ...options], project);

/** An Expo app's web build, with a .br and a .gz beside each file that gains from it. */
export function exportWeb(project, folder) {
  expoExport(project, folder, '--platform', 'web');
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|html|ttf|ico)$/.test(name)) continue;
    const file = join(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}
