import { adviceIdSchema, dismissalSchema, scoreSnapshotSchema } from '@mortgage-review/core/schemas';
import * as z from 'zod';

import { found } from '../../base/http/refusals';
import { answers, answersNothing, type Api, pageQuery } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { currentMortgageReader } from './current';
import { setDismissal } from './dismissals';
import { listSnapshots } from './snapshots';

export function scoreRoutes(api: Api, services: Services): void {
  const readCurrent = currentMortgageReader(services);

  api.get(
    '/scores',
    {
      schema: {
        summary: 'Score snapshots, newest first, 100 at a time',
        querystring: pageQuery,
        response: answers(scoreSnapshotSchema.array()),
      },
    },
    async (request) => {
      // Reading the score records it if it has moved, so the list ends with today's.
      const { userId } = await readCurrent(request);
      return listSnapshots(services.db, userId, request.query.before);
    },
  );

  api.put(
    '/advice/:id',
    {
      schema: {
        summary: 'Hide a card until its situation changes, or show it again',
        params: z.object({ id: adviceIdSchema }),
        body: dismissalSchema,
        response: answersNothing,
      },
    },
    async (request, reply) => {
      const { userId, review } = await readCurrent(request);
      const card = review?.advice.find(({ rule }) => rule === request.params.id);
      await setDismissal(
        services.db,
        userId,
        request.params.id,
        request.body.dismissed ? found(card).situation : undefined,
      );
      return reply.status(204).send();
    },
  );
}
