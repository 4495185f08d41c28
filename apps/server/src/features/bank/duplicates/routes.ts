import { duplicateAnswerSchema } from '@mortgage-review/core/schemas';
import { answersNothing, type Api, idParams } from '../../../base/http/routes';
import type { Services } from '../../../base/services';
import { answerDuplicate } from './answer';

export function duplicateRoutes(api: Api, services: Services): void {
  api.post(
    '/loans/:id/duplicate',
    {
      schema: {
        summary: 'Say whether a typed loan is one of the fetched ones',
        params: idParams,
        body: duplicateAnswerSchema,
        response: answersNothing,
      },
    },
    async ({ userId, params, body }, reply) => {
      await answerDuplicate(services, userId, params.id, body.sameAsLoanId);
      return reply.status(204).send();
    },
  );
}
