import type { ProfileChange, User } from '@mortgage-review/core';
import { flag, type UserRow } from '../../base/database/tables';
import { changeMortgage } from '../score/change-mortgage';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { profileChangeSchema, userSchema } from '@mortgage-review/core/schemas';
import { answers, type Api } from '../../base/http/routes';
import { invalidInput } from '../../base/http/refusals';
import { changedHousehold } from '../editing/household';
import { householdOf, readUser, updateUser } from '../users/queries';

const presentUser = (user: UserRow): User => ({
  id: user.id,
  email: user.email,
  createdAt: isoTime(user.createdAt),
  ...householdOf(user),
  pushToken: user.pushToken,
  notifyRateChange: Boolean(user.notifyRateChange),
  notifyFixedAdvice: Boolean(user.notifyFixedAdvice),
  notifyByMail: Boolean(user.notifyByMail),
});

const changeProfile = (services: Services, userId: string, change: ProfileChange): Promise<User> =>
  changeMortgage(services, userId, 'edit', async (trx, { user }) => {
    const { data: household, error } = changedHousehold(user, change);
    if (error) throw invalidInput(error.issues);
    const changed = { ...presentUser(user), ...change, ...household };
    await updateUser(trx, userId, {
      ...household,
      pushToken: changed.pushToken,
      notifyRateChange: flag(changed.notifyRateChange),
      notifyFixedAdvice: flag(changed.notifyFixedAdvice),
      notifyByMail: flag(changed.notifyByMail),
    });
    return changed;
  });

export function profileRoutes(api: Api, services: Services): void {
  api.get(
    '/profile',
    { schema: { summary: 'The user', response: answers(userSchema) } },
    async ({ userId }) => presentUser(await readUser(services.db, userId)),
  );

  api.put(
    '/profile',
    {
      schema: {
        summary: 'Change the given fields; null clears one',
        body: profileChangeSchema,
        response: answers(userSchema),
      },
    },
    ({ userId, body }) => changeProfile(services, userId, body),
  );
}
