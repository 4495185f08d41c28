import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import pg from 'pg';

/** When set, every test that needs a database runs on this PostgreSQL, in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const onPostgres = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };

const cleanUps = new WeakMap();

/** Like `t.after`, but last in, first out, so that a server stops before its database goes. */
export function atEnd(t, cleanUp) {
  if (!cleanUps.has(t)) {
    cleanUps.set(t, []);
    t.after(async () => {
      for (const step of cleanUps.get(t)) await step();
    });
  }
  cleanUps.get(t).unshift(cleanUp);
}

export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'mortgage-review-'));
  atEnd(t, () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of an empty database. */
export async function scratchPostgres(t) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  atEnd(t, () => administer(`drop database ${name} with (force)`));
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return url.href;
}

/** Every row of every table, by table name. */
export async function dump(db) {
  const listing = POSTGRES_URL
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table'`;
  const tables = {};
  for (const { name } of (await listing.execute(db)).rows) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
  }
  return tables;
}

/** From now on the database refuses to change a row, as it does when its disk is full. */
export async function fillDisk(db) {
  if (!POSTGRES_URL) return void (await sql`pragma query_only = on`.execute(db));
  await sql`create function refuse() returns trigger language plpgsql
    as $$ begin raise exception using errcode = 'disk_full'; end $$`.execute(db);
  for (const table of Object.keys(await dump(db)))
    await sql`create trigger full_disk before insert or update or delete on ${sql.table(table)}
      for each row execute function refuse()`.execute(db);
}
