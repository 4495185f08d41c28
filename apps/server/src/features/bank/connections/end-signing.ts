import type { SigningRow } from '../../../base/database/tables';
import type { Services } from '../../../base/services';
import { changeMortgage } from '../../score/change-mortgage';
import { withUserLocked } from '../../users/queries';
import { storeLoans } from '../sync/store-loans';
import { fetchLoans, syncedState } from '../sync/sync';
import { takePendingSigning } from './queries';
import { queueUnlessInUse, revokeAtOnce } from './revocations';
import type { Trouble } from './trouble';

export interface Ending {
  status: 'failed' | 'expired';
  trouble: Trouble;
}

/** Leaves a working connection as it was, and does nothing to an attempt that has ended already. */
export async function endSigning(
  services: Services,
  { id, userId }: SigningRow,
  { status, trouble }: Ending,
): Promise<void> {
  const revocations = await withUserLocked(services.db, userId, async (trx) => {
    const ended = await trx
      .updateTable('signings')
      .set({ status, trouble: JSON.stringify(trouble), dueAt: null })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .returningAll()
      .executeTakeFirst();
    return ended ? queueUnlessInUse(services, trx, ended) : [];
  });
  await revokeAtOnce(services, revocations);
}

/** The attempt becomes the connection, in one transaction with its first sync. If that fails, so does the attempt. */
export async function completeSigning(
  services: Services,
  signing: SigningRow,
  userIp?: string,
): Promise<void> {
  const reading = await fetchLoans(services, signing, userIp);
  if ('kind' in reading) return endSigning(services, signing, { status: 'failed', trouble: reading });

  const { id, userId, bankCode, method, sample, consent } = signing;
  const revocations = await changeMortgage(services, userId, 'bank', async (trx, household) => {
    if (!(await takePendingSigning(trx, id))) return [];
    const replaced = await trx
      .deleteFrom('connections')
      .where('userId', '=', userId)
      .where('bankCode', '=', bankCode)
      .returningAll()
      .executeTakeFirst();
    const loans = trx.updateTable('loans').where('userId', '=', userId).where('bankCode', '=', bankCode);
    await loans.set({ connectionId: id }).execute();
    // A deleted loan stays away when a consent is renewed. With a new connection it is back if the bank lists it.
    if (!replaced) await loans.set({ state: 'closed' }).where('state', '=', 'deleted').execute();

    const link = { id, userId, bankCode, method, sample, consent };
    const stored = await storeLoans(trx, household, link, reading);
    await trx
      .insertInto('connections')
      .values({ ...link, ...syncedState(stored, 0, household.now) })
      .execute();
    return replaced ? queueUnlessInUse(services, trx, replaced) : [];
  });
  await revokeAtOnce(services, revocations);
}
