import type { ProfileChange, User } from '@mortgage-review/core';

import { withdrawCode } from '../auth/sign-in';
import { liveConsentsOf } from '../bank/connections/queries';
import { queueRevocations, revokeAtOnce } from '../bank/connections/revocations';
import { flag, type UserRow } from '../../base/database/tables';
import { requestErasure } from '../../base/jobs/nightly';
import { withdrawMail } from '../../base/mail/outbox';
import { changeMortgage } from '../score/change-mortgage';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { householdOf, updateUser, withUserLocked } from '../users/queries';

export const presentUser = (user: UserRow): User => ({
  id: user.id,
  email: user.email,
  createdAt: isoTime(user.createdAt),
  ...householdOf(user),
  pushToken: user.pushToken,
  notifyRateChange: Boolean(user.notifyRateChange),
  notifyFixedAdvice: Boolean(user.notifyFixedAdvice),
});

export const changeProfile = (services: Services, userId: string, change: ProfileChange): Promise<User> =>
  changeMortgage(services, userId, 'edit', async (trx, { user }) => {
    const changed = { ...presentUser(user), ...change };
    await updateUser(trx, userId, {
      ...householdOf(changed),
      pushToken: changed.pushToken,
      notifyRateChange: flag(changed.notifyRateChange),
      notifyFixedAdvice: flag(changed.notifyFixedAdvice),
    });
    return changed;
  });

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
