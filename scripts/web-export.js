import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { EXPO, node } from './run.js';

export const expoExport = (project, folder, ...options) =>
  node([EXPO, 'export', '--output-dir', folder, ...options], project);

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
