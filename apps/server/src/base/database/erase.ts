import { sql } from 'kysely';

import { BUSY_TIMEOUT } from './sqlite';
import type { Db } from './tables';

/** About 4 MB, which is rewritten in a few hundredths of a second. */
const SMALL_FILE_PAGES = 1000;

export interface Eraser {
  /** Takes what was just deleted off the disk, as far as the database allows. */
  eraseDeleted(how: { thorough: boolean }): Promise<void>;
  /** Does what a backup, or a crash, kept that from doing. */
  finishErasing(): Promise<void>;
}

export const NO_ERASER: Eraser = { eraseDeleted: async () => {}, finishErasing: async () => {} };

/** False while another process reads from the log. Waiting for it would stop every request. */
const emptyLog = (db: Db): Promise<boolean> =>
  db.connection().execute(async (connection) => {
    const waitAtMost = (time: number) => sql`pragma busy_timeout = ${sql.lit(time)}`.execute(connection);
    await waitAtMost(0);
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => waitAtMost(BUSY_TIMEOUT));
    return rows[0]?.busy === 0;
  });

/**
 * secure_delete has zeroed the deleted rows, but their pages' earlier versions are still in the log, and a row that
 * once moved between pages may have left a copy behind. Only rewriting the file removes such a copy, and no request
 * is served meanwhile, so a large file is rewritten only if `thorough`.
 */
export function sqliteEraser(db: Db): Eraser {
  let logIsClean = false;
  async function finishErasing() {
    logIsClean ||= await emptyLog(db);
  }
  async function eraseDeleted({ thorough }: { thorough: boolean }) {
    try {
      const { rows } = await sql<{ page_count: number }>`pragma page_count`.execute(db);
      if (thorough || (rows[0]?.page_count ?? 0) <= SMALL_FILE_PAGES) await sql`vacuum`.execute(db);
    } finally {
      logIsClean = false;
    }
    await finishErasing();
  }
  return { eraseDeleted, finishErasing };
}
