import { sql } from 'kysely';

import type { Db } from './tables';

/** About 4 MB, which is rewritten in a few hundredths of a second. */
const SMALL_FILE_PAGES = 1000;

/**
 * Takes deleted rows out of the SQLite files. secure_delete has zeroed them, but their pages' earlier versions are
 * still in the log, and a row that once moved between pages may have left a copy behind. Only rewriting the file
 * removes such a copy, and no request is served meanwhile, so a large file is rewritten only if `thorough`.
 */
export async function eraseFromSqlite(db: Db, thorough: boolean): Promise<void> {
  const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(db);
  if (thorough || (rows[0]?.page_count ?? 0) <= SMALL_FILE_PAGES) await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
