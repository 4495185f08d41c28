import {
  newSwitchRequestSchema,
  switchProgressSchema,
  switchRequestSchema,
} from '@mortgage-review/core/schemas';

import { answers, type Api, hourlyLimit, idParams } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { listRequests, recordProgress, requestOffer } from './requests';

export function switchRoutes(api: Api, services: Services): void {
  api.get(
    '/switch-requests',
    { schema: { summary: 'The newest 100 switch requests', response: answers(switchRequestSchema.array()) } },
    ({ userId }) => listRequests(services, userId),
  );

  api.post(
    '/switch-requests',
    {
      schema: {
        summary: 'Ask for an offer from a lender',
        body: newSwitchRequestSchema,
        response: answers(switchRequestSchema),
      },
      config: hourlyLimit(60),
    },
    ({ userId, body }) => requestOffer(services, userId, body.targetLender),
  );

  api.put(
    '/switch-requests/:id',
    {
      schema: {
        summary: "Record an offer's arrival, or the answer to it",
        params: idParams,
        body: switchProgressSchema,
        response: answers(switchRequestSchema),
      },
    },
    ({ userId, params, body }) => recordProgress(services, userId, params.id, body),
  );
}
