// npm test                                  core, demo-bank, server and app, side by side
// npm test -- SUITE…                        only those
// npm test -- SUITE FILE… [-t TEST_NAME]    only the files whose path holds FILE
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { installIfStale } from './install.js';
import { buildIfStale } from './package.js';
import { APP, chosen, fail, ROOT, sideBySide } from './run.js';

const CORES = availableParallelism();

const nodeOptions = (testName) => [
  ...['--import', 'tsx', '--test-reporter=spec'],
  ...(testName ? [`--test-name-pattern=${testName}`] : []),
];

/** Gives each file a process of its own. */
const nodeTest = (atOnce) => (files, testName) => [
  { args: [...nodeOptions(testName), '--test', `--test-concurrency=${atOnce}`, ...files] },
];

/** Loading the server takes seconds, so its files share one process for each core. They can have no top-level hooks. */
const inSharedProcesses = (files, testName) =>
  files.slice(0, CORES).map((_, core) => {
    const imports = files
      .filter((_, at) => at % CORES === core)
      .map((file) => `--import=${pathToFileURL(file)}`);
    return { args: [...nodeOptions(testName), ...imports, '--eval', ''] };
  });

const jest = (files, testName) => [
  {
    args: [
      // Rendering makes much short-lived garbage. The workers inherit this.
      '--max-semi-space-size=64',
      join(ROOT, 'node_modules/jest/bin/jest.js'),
      `--maxWorkers=${Math.min(CORES, files.length)}`,
      ...(testName ? [`--testNamePattern=${testName}`] : []),
      ...['--runTestsByPath', ...files],
    ],
    cwd: APP,
  },
];

const SUITES = {
  core: { folder: 'packages/core/test', run: nodeTest(CORES) },
  'demo-bank': { folder: 'packages/demo-bank/test', run: nodeTest(CORES) },
  server: { folder: 'apps/server/test', run: inSharedProcesses },
  app: { folder: 'apps/mobile/__tests__', run: jest },
  // Each file has a server and a browser of its own.
  browser: { folder: 'e2e', run: nodeTest(Math.max(1, CORES - 1)) },
  install: { folder: 'e2e/install', run: nodeTest(1) },
};

const testFilesOf = (suite) =>
  readdirSync(join(ROOT, SUITES[suite].folder))
    .filter((name) => /\.test\.tsx?$/.test(name))
    .map((name) => join(ROOT, SUITES[suite].folder, name));

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { test: { type: 'string', short: 't' } },
});
const isSuite = (word, index) => index === 0 || Object.hasOwn(SUITES, word);
const suites = chosen(positionals.filter(isSuite), SUITES, ['core', 'demo-bank', 'server', 'app']);
const wanted = positionals.filter((word, index) => !isSuite(word, index));

const matches = (file, word) => relative(ROOT, file).includes(word);
const unmatched = wanted.find((word) => !suites.flatMap(testFilesOf).some((file) => matches(file, word)));
if (unmatched) fail(`No test file in ${suites.join(' or ')} has "${unmatched}" in its path.`);

installIfStale();
if (suites.includes('browser')) await buildIfStale();

const isWanted = (file) => wanted.length === 0 || wanted.some((word) => matches(file, word));
await sideBySide(
  suites.flatMap((name) => {
    const files = testFilesOf(name).filter(isWanted);
    const jobs = files.length > 0 ? SUITES[name].run(files, values.test) : [];
    return jobs.map((job, at) => ({
      ...job,
      name: jobs.length > 1 ? `${name} ${at + 1}/${jobs.length}` : name,
    }));
  }),
);
