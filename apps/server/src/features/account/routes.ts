import { accountExportSchema } from '@mortgage-review/core/schemas';

import { answers, answersNothing, type Api, hourlyLimit } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { profileRoutes } from './profile';

export function accountRoutes(api: Api, services: Services): void {
  profileRoutes(api, services);

  api.get(
    '/account/export',
    {
      schema: {
        summary: 'All that is stored about the user, with no secret',
        response: answers(accountExportSchema),
      },
      config: hourlyLimit(60),
    },
    ({ userId }) => exportAccount(services, userId),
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
