import { profileChangeSchema, userSchema } from '@mortgage-review/core/schemas';

import { answers, answersNothing, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { changeProfile, deleteAccount, presentUser } from './account';
import { readUser } from '../users/queries';

export function accountRoutes(api: Api, services: Services): void {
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

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account and revoke its bank consents', response: answersNothing } },
    async ({ userId }, reply) => {
      await deleteAccount(services, userId);
      return reply.status(204).send();
    },
  );
}
