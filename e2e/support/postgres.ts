import assert from 'node:assert/strict';
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_HOME = '/usr/lib/postgresql';

function programFolder(): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((it) => join(DEBIAN_HOME, it, 'bin')),
  ];
  const folder = folders.find((it) => existsSync(join(it, 'initdb')));
  assert.ok(folder, "PostgreSQL's initdb is not on PATH. Install PostgreSQL.");
  return folder;
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'postgres'])));
  return { uid, gid };
}

async function freePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A running PostgreSQL of its own, in a temporary folder, which a test may stop and start. */
export async function startPostgres() {
  const [programs, owner, port] = [programFolder(), account(), await freePort()];
  const folder = mkdtempSync(join(tmpdir(), 'mortgage-review-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c fsync=off`;
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, 'start');
  const stop = () => run('pg_ctl', '-m', 'fast', 'stop');
  async function remove() {
    if (existsSync(join(folder, 'data/postmaster.pid'))) await stop();
    rmSync(folder, { recursive: true, force: true });
  }

  await run('initdb', '--no-sync', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C');
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
