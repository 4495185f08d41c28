const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const STAND_IN = path.join(__dirname, '../../../server/test/stand-in/main.ts');

async function addressOf(server) {
  const failed = once(server, 'exit').then(() => undefined);
  const ready = await Promise.race([once(createInterface(server.stdout), 'line'), failed]);
  if (!ready) throw new Error('The stand-in API did not start');
  return JSON.parse(ready[0]).url;
}

/** One stand-in API for each Jest worker. */
module.exports = async ({ maxWorkers }) => {
  globalThis.standIns = Array.from({ length: maxWorkers }, () =>
    spawn(process.execPath, ['--import', 'tsx', STAND_IN], { stdio: ['ignore', 'pipe', 'inherit'] }),
  );
  process.env.STAND_IN_URLS = (await Promise.all(globalThis.standIns.map(addressOf))).join(' ');
};
