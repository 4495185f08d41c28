import { setImmediate as letRequestsIn } from 'node:timers/promises';

import type { Db } from './tables';
import { ignoreUnlessOutage } from './unavailable';

const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs the transactions that have the same `key` one at a time. They would wait for each other's locks anyway, and
 * here they wait without a connection, so one caller's many requests cannot take the pool from everyone else.
 */
export function transactionInTurn<Result>(
  db: Db,
  key: string,
  work: (trx: Db) => Promise<Result>,
): Promise<Result> {
  // An outage fails the whole line at once, or each would wait out a timeout of its own.
  const before = lastInLine.get(key)?.catch(ignoreUnlessOutage);
  const result = Promise.resolve(before)
    // SQLite answers at once, so without this no line would form, and others would wait for all of it.
    .then(() => letRequestsIn())
    .then(() => db.transaction().execute(work));
  lastInLine.set(key, result);
  return result.finally(() => lastInLine.get(key) === result && lastInLine.delete(key));
}
