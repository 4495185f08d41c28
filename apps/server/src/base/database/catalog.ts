import { sql } from 'kysely';

import type { Db } from './tables';

/** On PostgreSQL. Left to itself, Kysely takes another schema's tables for ours. */
export const currentSchema = async (db: Db) =>
  (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]?.name;

/** The columns of each table, as the database itself lists them. */
export async function columnsByTable(db: Db): Promise<Map<string, string[]>> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const ours = tables.some(({ schema }) => schema) ? await currentSchema(db) : undefined;
  return new Map(
    tables
      .filter(({ schema, isView }) => schema === ours && !isView)
      .map(({ name, columns }) => [name, columns.map((column) => column.name)]),
  );
}
