import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { clientOf } from './client';
import { commandFile } from './command';
import { atEnd, POSTGRES_URL, scratchFolder, scratchPostgres } from './database';
import { SECRET_KEY } from './world';

/** Polls until `read` gives something. */
export async function eventually(read, what = 'The condition') {
  for (const deadline = Date.now() + 90_000; Date.now() < deadline; await sleep(20)) {
    const value = await read();
    if (value) return value;
  }
  assert.fail(`${what} never came`);
}

/** The settings for a new, lasting database of the kind under test. */
export const scratchStorage = async (t) => ({
  DATA_DIR: scratchFolder(t),
  ...(POSTGRES_URL && { DATABASE_URL: await scratchPostgres(t), SECRET_KEY }),
});

function launch(args, environment, { largestFileKb }: any = {}) {
  const limit = largestFileKb ? ['sh', '-c', `ulimit -f ${largestFileKb * 2} && exec "$@"`, '-'] : [];
  const [program, ...rest] = [...limit, process.execPath, commandFile(), ...args];
  const child = spawn(program, rest, {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const run = { child, output: '', closed: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (run.output += chunk));
  return run;
}

/** With `largestFileKb`, a write beyond that size fails as on a full disk. */
export async function runCommand(args, environment = {}, limits?) {
  const run = launch(args, environment, limits);
  const [code] = await run.closed;
  return { code, output: run.output };
}

/** The real command in a process of its own. `ca` is the certificate to trust. */
export async function startProcess(t, environment, { args = [], ca }: any = {}) {
  const run = launch(args, environment);
  async function stop(signal = 'SIGTERM') {
    run.child.kill(signal);
    return (await run.closed)[0];
  }
  atEnd(t, () => stop('SIGKILL'));
  const url = await eventually(() => {
    assert.equal(run.child.exitCode, null, run.output);
    return /running at (\S+)/.exec(run.output)?.[1];
  });

  async function send(method, path, body, headers) {
    const request = (ca ? https : http).request(url + path, {
      method,
      ca,
      agent: false,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    });
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    const answer = await text(response);
    return {
      status: response.statusCode,
      headers: response.headers,
      body: answer ? JSON.parse(answer) : undefined,
    };
  }

  const guest = clientOf(send);
  const printedCode = (email) => run.output.match(new RegExp(`(?<=for ${email}: )\\d+`, 'g'));
  async function signIn(email = 'a@example.com', codes = printedCode) {
    const earlier = codes(email)?.length ?? 0;
    await guest.post('/auth/code', { email });
    const code = await eventually(() => codes(email)?.[earlier], 'The code');
    return clientOf(send, (await guest.post('/auth/verify', { email, code })).token);
  }

  return { url, guest, signIn, stop, as: (token) => clientOf(send, token), output: () => run.output };
}
