import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { installIfStale } from './install.js';
import { buildIfStale } from './package.js';
import { APP, chosen, node, ROOT } from './run.js';

function nodeTests(folder, ...options) {
  const names = readdirSync(join(ROOT, folder)).filter((name) => name.endsWith('.test.ts'));
  const files = names.map((name) => join(folder, name));
  node(['--import', 'tsx', '--test', '--test-reporter=spec', ...options, ...files]);
}

const SUITES = {
  core: () => nodeTests('packages/core/test'),
  'demo-bank': () => nodeTests('packages/demo-bank/test'),
  server: () => nodeTests('apps/server/test'),
  app: () => node([join(ROOT, 'node_modules/jest/bin/jest.js'), '--maxWorkers=2'], APP),
  browser: () => buildIfStale().then(() => nodeTests('e2e', '--test-concurrency=1')),
  install: () => nodeTests('e2e/install'),
};

const suites = chosen(process.argv.slice(2), SUITES, ['core', 'demo-bank', 'server', 'app']);
installIfStale();
for (const suite of suites) await SUITES[suite]();
