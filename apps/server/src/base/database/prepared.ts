import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from './tables';

const names = new Map<string, string>();

/** PostgreSQL plans a named statement once for each connection. */
export const preparedNameOf = (text: string): string | undefined => names.get(text);

/** For the busiest reads: builds the SQL once. `build` must bind `key` and no other value. */
export function preparedQuery<Row>(db: Db, build: (key: string) => Compilable<Row>) {
  const compiled = build('').compile();
  if (!names.has(compiled.sql)) names.set(compiled.sql, `prepared_${names.size}`);
  return async (key: string): Promise<Row[]> => {
    const query: CompiledQuery<Row> = { ...compiled, parameters: [key] };
    return (await db.executeQuery(query)).rows;
  };
}
