import { sql } from 'kysely';
import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';

import type { DatabaseLocation } from './open';

/** A subquery's rows as the text of a JSON array. Both drivers read one such text faster than many columns. */
export const rowsAsJson = (location: DatabaseLocation, rows: Parameters<typeof sqlite.jsonArrayFrom>[0]) =>
  sql<string>`cast(${('file' in location ? sqlite : postgres).jsonArrayFrom(rows)} as text)`;
