import { randomUUID } from 'node:crypto';

import { feedbackSchema } from '@mortgage-review/core/schemas';

import { withUserLocked } from '../users/queries';
import { answersNothing, type Api, hourlyLimit } from '../../base/http/routes';
import { queueTeamMail } from '../../base/mail/outbox';
import type { Services } from '../../base/services';

export function feedbackRoutes(api: Api, services: Services): void {
  api.post(
    '/feedback',
    {
      schema: {
        summary: 'Store feedback and mail it to the team',
        body: feedbackSchema,
        response: answersNothing,
      },
      config: hourlyLimit(60),
    },
    async ({ userId, body: { id = randomUUID(), text } }, reply) => {
      await withUserLocked(services.db, userId, async (trx, user) => {
        const stored = await trx
          .insertInto('feedback')
          // The client chooses the id, so it need only be unique for its user.
          .values({ id: `${userId}/${id.toLowerCase()}`, userId, text, createdAt: services.now() })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (stored) await queueTeamMail(services, trx, user, 'Feedback on Mortgage Review', text);
      });
      return reply.status(204).send();
    },
  );
}
