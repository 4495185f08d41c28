import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eventually } from '../../apps/server/test/support/process';
import { BIN } from '../../scripts/package.js';
import type { Mailbox } from './mail';

export interface ServerOptions {
  demo?: boolean;
  env?: Record<string, string>;
  bin?: string;
  /** Where the server's mail goes. Without one, it prints the sign-in codes. */
  mailbox?: Mailbox;
  /** How far ahead of the real clock it starts, in milliseconds. Without one, its clock cannot be moved. */
  clockOffset?: number;
}

const CLOCK_PRELOAD = new URL('server-clock.js', import.meta.url);
const CODE = /\b\d{6,}\b/;
const LOAN = { lender: 'SBAB', balance: 2_000_000, rate: 4, rateType: 'floating', monthlyAmortization: 3000 };

/** The built command, on a free loopback port and an empty data folder. */
export async function startServer({ demo, env, bin = BIN, mailbox, clockOffset }: ServerOptions = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'mortgage-review-'));
  const clock = clockOffset !== undefined && {
    NODE_OPTIONS: `--import ${CLOCK_PRELOAD}`,
    CLOCK_OFFSET: String(clockOffset),
  };
  const child = spawn(bin, demo ? ['demo'] : [], {
    cwd: dataDir,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...clock, ...mailbox?.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe', clock ? 'ipc' : 'ignore'],
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  process.once('exit', () => child.kill('SIGKILL'));

  const url: string = await eventually(() => {
    assert.equal(child.exitCode, null, output);
    return /running at (\S+)/.exec(output)?.[1];
  });

  /** Gives the answer's body, and fails on a refusal. */
  const callerWith = (token?: string) => async (method: string, path: string, body?: object) => {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    assert.ok(response.ok, `${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };

  const codesRead = new Map<string, number>();

  /** Waits for the next code that is mailed or printed for this address. */
  async function codeFor(email: string): Promise<string> {
    const index = codesRead.get(email) ?? 0;
    codesRead.set(email, index + 1);
    if (mailbox) return CODE.exec((await mailbox.waitForMail(email, CODE, index)).text)[0];
    const printed = () => output.split(`Sign-in code for ${email}: `)[index + 1]?.match(/^\d+/)?.[0];
    return eventually(printed, 'The sign-in code');
  }

  async function signIn(email: string): Promise<string> {
    await callerWith()('POST', '/auth/code', { email });
    return (await callerWith()('POST', '/auth/verify', { email, code: await codeFor(email) })).token;
  }

  let users = 0;

  /** A signed-in user. Each loan is laid over 2 000 000 kr at 4 % floating with 3 000 kr a month. */
  async function addUser({ email = `user${++users}@example.com`, loans = [], profile }: any = {}) {
    const token = await signIn(email);
    const api = callerWith(token);
    if (profile) await api('PUT', '/profile', profile);
    const saved = [];
    for (const [index, loan] of loans.entries())
      saved.push(
        await api('POST', '/loans', {
          id: crypto.randomUUID(),
          loanNumber: `${1001 + index}`,
          ...LOAN,
          ...loan,
        }),
      );
    return { email, token, api, loans: saved };
  }

  async function moveClock(offset: number) {
    child.send(offset);
    await once(child, 'message');
  }

  /** Gives the exit code. */
  async function stop(): Promise<number> {
    child.kill('SIGTERM');
    const [code] = await closed;
    rmSync(dataDir, { recursive: true, force: true });
    return code;
  }

  return { url, dataDir, codeFor, addUser, moveClock, stop, output: () => output };
}
