import { stockholmDay } from '@mortgage-review/core';

import { unlessAccountGone } from '../../users/queries';
import { addAlert } from '../../alerts/queries';
import type { BankFailure, LoanReading } from '../connector';
import { openConsent } from '../connections/consent';
import { failureOf, type Trouble } from '../connections/trouble';
import type { ConnectionRow, Db } from '../../../base/database/tables';
import { workThroughDue } from '../../../base/jobs/claim';
import { changeMortgage } from '../../score/change-mortgage';
import type { Services } from '../../../base/services';
import { DAY, HOUR, MINUTE } from '../../../base/support/time';
import { type StoredLoans, storeLoans } from './store-loans';

const CONFIRM_MISSING_AFTER = 45 * MINUTE;
/** A bank allows four reads a day that the user did not ask for. */
const RETRY_AFTER = 8 * HOUR;
const SYNCS_AT_ONCE = 16;

/** `userIp` is given only when the user asked. */
export async function fetchLoans(
  services: Services,
  link: Pick<ConnectionRow, 'bankCode' | 'sample' | 'consent'>,
  userIp?: string,
): Promise<LoanReading | BankFailure> {
  try {
    const { consentId } = openConsent(services, link);
    return await services.banks
      .connectorOf(link)
      .listLoans(consentId, { today: stockholmDay(services.now()), userIp });
  } catch (error) {
    return failureOf(error);
  }
}

/** A connection's state once a sync is stored. */
export const syncedState = ({ skipped, missing }: StoredLoans, syncsBefore: number, now: number) =>
  ({
    status: 'active',
    syncs: syncsBefore + 1,
    failing: 0,
    trouble:
      skipped.length > 0 ? JSON.stringify({ kind: 'skipped', loans: skipped } satisfies Trouble) : null,
    lastSyncAt: now,
    dueAt: now + (missing.length > 0 ? CONFIRM_MISSING_AFTER : DAY),
  }) as const;

async function noteFailure(
  trx: Db,
  connection: ConnectionRow,
  failure: BankFailure,
  userAsked: boolean,
  now: number,
) {
  const { userId, bankCode, failing, status, dueAt } = connection;
  // An ended consent needs the user, so it is told also in the middle of a run of failures.
  const hasJustEnded = failure.kind === 'reconnect' && status === 'active';
  if (!failing || hasJustEnded) await addAlert(trx, userId, { type: 'sync_failed', bankCode, failure }, now);
  // Whatever else fails, an ended consent still has to be renewed.
  if (status === 'expired') return { failing: 1 } as const;
  const state = { failing: 1, trouble: JSON.stringify(failure) } as const;
  if (failure.kind === 'reconnect') return { ...state, status: 'expired', dueAt: null } as const;
  return { ...state, dueAt: userAsked ? dueAt : now + RETRY_AFTER };
}

/**
 * Leaves its outcome in the connection's row, and gives null if it stored no loans. No lock is held while the bank
 * is asked, so a crash blocks nothing.
 */
export async function syncConnection(
  services: Services,
  { id, userId, ...seen }: ConnectionRow,
  userIp?: string,
): Promise<StoredLoans | null> {
  const reading = await fetchLoans(services, seen, userIp);
  const store = () =>
    changeMortgage(services, userId, 'bank', async (trx, household) => {
      const connection = await trx
        .selectFrom('connections')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      // It was disconnected meanwhile, or an overlapping sync was stored first and stands for both.
      if (connection?.syncs !== seen.syncs) return null;

      const { now } = household;
      const update = trx.updateTable('connections').where('id', '=', id);
      if ('kind' in reading) {
        await update.set(await noteFailure(trx, connection, reading, userIp !== undefined, now)).execute();
        return null;
      }
      const stored = await storeLoans(trx, household, connection, reading);
      await update.set(syncedState(stored, connection.syncs, now)).execute();
      return stored;
    });
  return userIp ? store() : services.background.inTurn(store);
}

export const syncDue = (services: Services): Promise<void> =>
  workThroughDue(
    services,
    'connections',
    async (row) => void (await syncConnection(services, row).catch(unlessAccountGone)),
    SYNCS_AT_ONCE,
  );
