import type { ConnectionRow, Db } from '../../../base/database/tables';
import { found } from '../../../base/http/refusals';
import type { Services } from '../../../base/services';
import type { Alert } from '../../alerts/alert';
import { followHistory } from '../../loans/duplicate-questions';
import { changeMortgage } from '../../score/change-mortgage';
import { removeSampleSnapshots } from '../../score/snapshots';
import { release } from '../duplicates/hand-over';
import { queueRevocations, revokeAtOnce } from './revocations';

/** Removes the sample loans, their alerts and their share of the history, and nothing of the user's own. */
async function removeSamples(trx: Db, { id, userId, bankCode }: ConnectionRow): Promise<void> {
  const samples = await trx
    .deleteFrom('loans')
    .where('userId', '=', userId)
    .where('connectionId', '=', id)
    .returning('id')
    .execute();
  const alerts = await trx
    .selectFrom('notifications')
    .select(['position', 'loanId', 'facts'])
    .where('userId', '=', userId)
    .execute();
  for (const { position, loanId, facts } of alerts) {
    const alert: Alert = JSON.parse(facts);
    if (alert.type === 'sync_failed' ? alert.bankCode === bankCode : samples.some(({ id }) => id === loanId))
      await trx
        .deleteFrom('notifications')
        .where('userId', '=', userId)
        .where('position', '=', position)
        .execute();
  }
  await removeSampleSnapshots(trx, userId);
  await followHistory(trx, userId);
}

/** A real bank's open loans stay as typed ones. The closed and deleted are remembered for a new connection. */
export async function disconnect(services: Services, userId: string, id: string): Promise<void> {
  const revocations = await changeMortgage(services, userId, 'edit', async (trx, { loans, now }) => {
    const connection = found(
      await trx
        .deleteFrom('connections')
        .where('userId', '=', userId)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),
    );
    if (connection.sample) await removeSamples(trx, connection);
    else for (const loan of loans) if (loan.connectionId === id) await release(trx, loan, now);
    return queueRevocations(services, trx, [connection]);
  });
  await revokeAtOnce(services, revocations);
}
