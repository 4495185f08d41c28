import { answersNothing, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { deleteAccount } from './deletion';
import { profileRoutes } from './profile';

export function accountRoutes(api: Api, services: Services): void {
  profileRoutes(api, services);

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account and revoke its bank consents', response: answersNothing } },
    async ({ userId }, reply) => {
      await deleteAccount(services, userId);
      return reply.status(204).send();
    },
  );
}
