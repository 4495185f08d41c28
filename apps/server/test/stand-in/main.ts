// The real API on an in-memory database, behind a wrapper that tests steer through POST /control/<name>.
// Run it with `node --import tsx`. It prints {"url": ...} when ready, and ends when its parent does.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { startScriptedBank } from '@mortgage-review/demo-bank/scripted';

import { requestDailyJob } from '../../src/base/jobs/nightly';
import { runDueJobs } from '../../src/wiring/jobs/scheduler';
import { rebuildBenchmarks } from '../../src/features/peers/rebuild';
import { addHouseholds, ratesFrom } from '../support/households';
import { openWorld } from '../support/world';

let world;
let bank;
let clockOffset = 0;
let faults = [];
let requests = [];
const hanging = new Set();
const now = () => Date.now() + clockOffset;

function setClock({ now: instant, advanceMs = 0 }) {
  if (instant !== undefined) clockOffset = new Date(instant).getTime() - Date.now();
  clockOffset += advanceMs;
  return { now: new Date(now()).toISOString() };
}

function clearFaults() {
  faults = [];
  for (const response of hanging) response.destroy();
  hanging.clear();
}

const CONTROLS = {
  async reset({ now: instant, mail = false, sampleData = false, environment }) {
    clearFaults();
    requests = [];
    setClock({ now: instant ?? Date.now() });
    const previous = [world, bank];
    bank = await startScriptedBank({ now });
    const banks = { sbab: { url: bank.url }, avanza: { url: bank.url } };
    const opened = await openWorld({ now, catchMail: mail, environment, settings: { sampleData, banks } });
    await opened.app.ready();
    world = opened;
    void previous[1]?.stop().then(previous[0].close);
  },
  code: ({ email }) => ({ code: world.codeFor(email) }),
  'sign-in': async ({ email }) => ({ token: await world.signIn(email) }),
  'end-sessions': async () => void (await world.services.db.deleteFrom('sessions').execute()),
  clock: setClock,
  fault: (fault) => void faults.unshift({ times: Infinity, ...fault }),
  'clear-faults': clearFaults,
  async jobs() {
    await requestDailyJob(world.services);
    await runDueJobs(world.services);
  },
  async peers({ count = 30, rates = ratesFrom(2.5, count), ...household }) {
    await addHouseholds(world.services, rates, household);
    await rebuildBenchmarks(world.services);
  },
  // Calls one of the scripted bank's functions, such as { call: 'setLoans', with: [...] }.
  bank: ({ call, with: argument }) => bank[call](argument),
  mail: () => world.mail,
  requests: () => requests,
};

const answer = (response, status, body) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body ?? {}));

async function control(name, request, response) {
  try {
    answer(response, 200, await CONTROLS[name](JSON.parse((await text(request)) || '{}')));
  } catch (error) {
    answer(response, 500, { message: `/control/${name}: ${error.stack}` });
  }
}

async function serveWithFaults(request, response) {
  const { method } = request;
  const path = request.url.replace(/^\/api/, '');
  requests.push({ method, path });
  const fault = faults.find(
    (it) => it.times > 0 && (it.method ?? method) === method && path.startsWith(it.path ?? '/'),
  );
  if (!fault) return world.app.routing(request, response);

  fault.times -= 1;
  const { delayMs = 0, status, body = { code: 'scripted', message: `Scripted failure ${status}` } } = fault;
  const misbehave = async (carryOn) => {
    await sleep(delayMs);
    if (fault.hang) hanging.add(response);
    else if (fault.drop) response.destroy();
    else if (status) answer(response, status, body);
    else carryOn();
  };
  if (!fault.afterHandling) return misbehave(() => world.app.routing(request, response));

  const handled = await world.app.inject({
    method,
    url: request.url,
    headers: request.headers,
    body: await text(request),
  });
  return misbehave(() => response.writeHead(handled.statusCode, handled.headers).end(handled.rawPayload));
}

const server = createServer((request, response) => {
  const name = /^\/control\/(.+)/.exec(request.url)?.[1];
  void (name ? control(name, request, response) : serveWithFaults(request, response));
});
// A slow test must not meet a connection that is just being closed.
server.keepAliveTimeout = 0;

await once(server.listen(Number(process.env.STAND_IN_PORT ?? 0), '127.0.0.1'), 'listening');
await CONTROLS.reset({});
console.log(JSON.stringify({ url: `http://127.0.0.1:${server.address().port}` }));

const parent = process.ppid;
setInterval(() => process.ppid !== parent && process.exit(), 1000);
