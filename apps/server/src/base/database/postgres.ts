import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { SECOND } from '../support/time';
import { preparedNameOf } from './prepared';
import { DatabaseUnavailable } from './unavailable';

/** The SQLSTATE classes for a lost connection, a lack of resources and a shutdown, and the code for read-only. */
const OUTAGE = /^(08|53|57|25006)/;

const isOutage = (error: unknown) => !(error instanceof pg.DatabaseError) || OUTAGE.test(error.code ?? '');

/** Instants, counts and sums all fit a double, and SQLite gives them as numbers too. */
function numbersAsNumbers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

/** Tells an outage from a refused query, and keeps a connection that met one out of the pool. */
function watched(client: pg.PoolClient): PostgresPoolClient {
  let outage: DatabaseUnavailable | undefined;
  async function query(text: string, values: unknown[]) {
    if (outage) throw outage;
    try {
      return await client.query({ text, values, name: preparedNameOf(text) });
    } catch (error) {
      if (!isOutage(error)) throw error;
      throw (outage = new DatabaseUnavailable(error));
    }
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(outage ?? discard),
  };
}

export function postgresDialect(url: string): Dialect {
  const pool = new pg.Pool({
    connectionString: url,
    types: numbersAsNumbers(),
    connectionTimeoutMillis: 4 * SECOND,
    query_timeout: 10 * SECOND,
    keepAlive: true,
  });
  // A dropped connection is reported by the query that meets it. Unheard, these events would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connect = () =>
    pool.connect().then(watched, (error) => Promise.reject(new DatabaseUnavailable(error)));
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
