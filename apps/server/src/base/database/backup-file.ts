// A backup is a plain SQLite file. SQLite notices little damage by itself, and reads a missing end as zeros, so the
// header's field for the application's own use holds a checksum of all that follows the header.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { open, stat } from 'node:fs/promises';

import { sql } from 'kysely';

import type { Db } from './tables';

const MAGIC = 'SQLite format 3\0';
const HEADER_BYTES = 100;
const USER_VERSION_AT = 60;

async function readHeader(file: string): Promise<Buffer> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(HEADER_BYTES)).finally(() => handle.close());
  return buffer;
}

async function checksumOf(file: string): Promise<Buffer> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { start: HEADER_BYTES })) hash.update(chunk);
  return hash.digest().subarray(0, 4);
}

export async function addChecksum(file: string): Promise<void> {
  const checksum = await checksumOf(file);
  const handle = await open(file, 'r+');
  try {
    await handle.write(checksum, 0, checksum.length, USER_VERSION_AT);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export const isSqliteFile = async (file: string): Promise<boolean> =>
  (await readHeader(file)).toString('latin1').startsWith(MAGIC);

/** Before the file is opened as a database, which may write to it. */
export async function bytesAreWhole(file: string): Promise<boolean> {
  const header = await readHeader(file);
  const [pageSize, pages] = [header.readUInt16BE(16), header.readUInt32BE(28)];
  // A live database's newest pages are in the log beside it.
  if (existsSync(`${file}-wal`)) return true;
  if ((await stat(file)).size < pageSize * pages) return false;
  const checksum = header.readUInt32BE(USER_VERSION_AT);
  // The first release wrote none.
  return checksum === 0 || checksum === (await checksumOf(file)).readUInt32BE();
}

export async function pagesAreWhole(db: Db): Promise<boolean> {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
  return rows[0]?.integrity_check === 'ok';
}
