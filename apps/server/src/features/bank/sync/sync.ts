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
export const syncedState = ({ skipped, awaitsConfirmation }: StoredLoans, syncsBefore: number, now: number) =>
  ({
    status: 'active',
    syncs: syncsBefore + 1,
    failing: 0,
    trouble:
      skipped.length > 0 ? JSON.stringify({ kind: 'skipped', loans: skipped } satisfies Trouble) : null,
    lastSyncAt: now,
    dueAt: now + (awaitsConfirmation ? CONFIRM_MISSING_AFTER : DAY),
  }) as const;

async function noteFailure(
  trx: Db,
  connection: ConnectionRow,
  failure: BankFailure,
  userAsked: boolean,
  now: number,
) {
  const { userId, bankCode, failing, status, dueAt } = connection;
  if (!failing) await addAlert(trx, userId, { type: 'sync_failed', bankCode, failure }, now);
  const state = { failing: 1, trouble: JSON.stringify(failure) } as const;
  if (failure.kind === 'reconnect') return { ...state, status: 'expired', dueAt: null } as const;
  return { ...state, status, dueAt: userAsked ? dueAt : now + RETRY_AFTER };
}

/** Leaves its outcome in the connection's row. No lock is held while the bank is asked, so a crash blocks nothing. */
export async function syncConnection(
  services: Services,
  { id, userId, ...seen }: ConnectionRow,
  userIp?: string,
): Promise<void> {
  const reading = await fetchLoans(services, seen, userIp);
  const store = () =>
    changeMortgage(services, userId, 'bank', async (trx, mortgage) => {
      const connection = await trx
        .selectFrom('connections')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      // It was disconnected meanwhile, or an overlapping sync was stored first and stands for both.
      if (connection?.syncs !== seen.syncs) return;

      const now = services.now();
      const state =
        'kind' in reading
          ? await noteFailure(trx, connection, reading, userIp !== undefined, now)
          : syncedState(await storeLoans(trx, mortgage, connection, reading, now), connection.syncs, now);
      await trx.updateTable('connections').set(state).where('id', '=', id).execute();
    });
  await (userIp ? store() : services.background.inTurn(store));
}

export const syncDue = (services: Services): Promise<void> =>
  workThroughDue(
    services,
    'connections',
    (row) => syncConnection(services, row).catch(unlessAccountGone),
    SYNCS_AT_ONCE,
  );
