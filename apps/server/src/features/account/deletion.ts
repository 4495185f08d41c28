import { withdrawCode } from '../auth/codes';
import { liveConsentsOf } from '../bank/connections/queries';
import { queueRevocations, revokeAtOnce } from '../bank/connections/revocations';
import { requestErasure } from '../../base/jobs/nightly';
import { withdrawMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';
import { withUserLocked } from '../users/queries';

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const revocations = await withUserLocked(services.db, userId, async (trx, user) => {
    await withdrawCode(services, trx, user.email);
    await withdrawMail(trx, userId);
    const consents = await liveConsentsOf(trx, userId);
    // Every other table follows by its foreign key.
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await requestErasure(services, trx);
    return queueRevocations(services, trx, consents);
  });
  // The account is gone whether or not this works, and the night's job does it again.
  await services.background.run('Erasing', services.eraseDeleted({ thorough: false }));
  await revokeAtOnce(services, revocations);
}
