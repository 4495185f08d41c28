import { join } from 'node:path';

import { APP, EXPO, node, ROOT, sideBySide } from './run.js';

const TSC = join(ROOT, 'node_modules/typescript/bin/tsc');

// Writes the routes' types to .expo/types, which git ignores. Without them any string passes for a route.
node([EXPO, 'customize', 'tsconfig.json'], APP);
await sideBySide([
  { name: 'server and packages', args: [TSC] },
  { name: 'app', args: [TSC, '-p', APP] },
]);
