import type { Db, LoanRow } from '../../../base/database/tables';
import { found } from '../../../base/http/refusals';
import { amortizationOf, TYPED_LOAN } from '../../loans/loan';
import { updateLoan } from '../../loans/queries';
import { changeMortgage } from '../../score/change-mortgage';
import { removeSampleSnapshots } from '../../score/snapshots';
import type { Services } from '../../../base/services';
import { queueRevocations, revokeAtOnce } from './revocations';

/** Samples go. Open loans stay as typed ones, and the closed and deleted are remembered for a reconnection. */
async function releaseLoans(
  trx: Db,
  userId: string,
  connectionId: string,
  open: LoanRow[],
  now: number,
): Promise<void> {
  await trx
    .deleteFrom('loans')
    .where('userId', '=', userId)
    .where('connectionId', '=', connectionId)
    .where('sample', '=', 1)
    .execute();
  for (const loan of open.filter((candidate) => candidate.connectionId === connectionId && !candidate.sample))
    await updateLoan(trx, loan, { ...TYPED_LOAN, monthlyAmortization: amortizationOf(loan) }, now);
}

export async function disconnect(services: Services, userId: string, id: string): Promise<void> {
  const revocations = await changeMortgage(services, userId, 'edit', async (trx, { loans }) => {
    const connection = found(
      await trx
        .deleteFrom('connections')
        .where('userId', '=', userId)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),
    );
    await releaseLoans(trx, userId, id, loans, services.now());
    if (connection.sample) await removeSampleSnapshots(trx, userId);
    return queueRevocations(services, trx, [connection]);
  });
  await revokeAtOnce(services, revocations);
}
