import { pathToFileURL } from 'node:url';

import './build.js';
import { BIN } from './package.js';

// In this process, so that the server gets the arguments and signals itself.
await import(pathToFileURL(BIN).href);
