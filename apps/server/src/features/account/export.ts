import type { AccountExport } from '@mortgage-review/core';
import { sql } from 'kysely';

import { columnsByTable } from '../../base/database/catalog';
import { SEALED_COLUMNS } from '../../base/database/sealed';
import { TABLE_KEYS } from '../../base/database/tables';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';

type Row = Record<string, unknown>;

const SEALED = new Set<string>(Object.values(SEALED_COLUMNS));
const JSON_COLUMNS = new Set(['dismissals', 'score', 'figures', 'facts', 'trouble', 'baseline', 'ownPart']);
const ORDER: Record<string, string[]> = TABLE_KEYS;

const isSecret = (column: string) => SEALED.has(column) || /(Hash|Digest|Secret)$/.test(column);

/** A table's columns tell whose its rows are, so a new table or column is exported with no change here. */
function belongsTo(userId: string, table: string, columns: string[]) {
  if (table === 'users') return sql`id = ${userId}`;
  if (columns.includes('userId')) return sql`"userId" = ${userId}`;
  if (columns.includes('owner')) return sql`owner = ${userId}`;
  if (columns.includes('loanId')) return sql`"loanId" in (select id from loans where "userId" = ${userId})`;
  return null;
}

function readable(column: string, value: unknown): unknown {
  if (typeof value === 'number' && column.endsWith('At')) return isoTime(value);
  return typeof value === 'string' && JSON_COLUMNS.has(column) ? JSON.parse(value) : value;
}

const present = (row: Row): Row =>
  Object.fromEntries(
    Object.entries(row).flatMap(([column, value]) =>
      isSecret(column) ? [] : [[column, readable(column, value)]],
    ),
  );

export async function exportAccount({ db, now }: Services, userId: string): Promise<AccountExport> {
  const catalog = await columnsByTable(db);
  // One moment, and no write, so that it works when the disk is full.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const tables: AccountExport['tables'] = {};
      for (const [table, columns] of catalog) {
        const isTheirs = belongsTo(userId, table, columns);
        if (!isTheirs) continue;
        const order = sql.join((ORDER[table] ?? columns).map((column) => sql.ref(column)));
        const query = sql<Row>`select * from ${sql.table(table)} where ${isTheirs} order by ${order}`;
        tables[table] = (await query.execute(trx)).rows.map(present);
      }
      return { exportedAt: isoTime(now()), tables };
    });
}
