import { installIfStale } from './install.js';
import { buildIfStale } from './package.js';

installIfStale();
await buildIfStale();
