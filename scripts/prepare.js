// npm runs this before packing and for an install from git, which need the build. It also runs it after every
// plain install in the checkout, which does not.
import { join } from 'node:path';

import { ROOT } from './run.js';

const { npm_command: command, npm_config_global: isGlobal, INIT_CWD: startedIn = ROOT } = process.env;
const isInCheckout = join(startedIn, '/').startsWith(join(ROOT, '/'));
const isPlainInstall = ['install', 'ci'].includes(command) && isInCheckout && !isGlobal;

if (!isPlainInstall) await import('./build.js');
