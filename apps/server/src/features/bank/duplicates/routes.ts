import { duplicateAnswerSchema, duplicateQuestionSchema } from '@mortgage-review/core/schemas';

import { answers, answersNothing, type Api, idParams } from '../../../base/http/routes';
import type { Services } from '../../../base/services';
import { candidateFinder, questionsOf } from '../../loans/duplicate-questions';
import { openLoans } from '../../loans/queries';
import { answerDuplicate } from './answer';

export function duplicateRoutes(api: Api, services: Services): void {
  api.get(
    '/duplicates',
    {
      schema: {
        summary: 'The typed loans that may be fetched ones too',
        response: answers(duplicateQuestionSchema.array()),
      },
    },
    async ({ userId }) => {
      const loans = await openLoans(services, services.db, userId);
      const candidatesOf = candidateFinder(loans, await questionsOf(services.db, userId));
      return loans.flatMap((typed) => {
        const gap = ({ balance }: { balance: number }) => Math.abs(balance - typed.balance);
        const candidates = candidatesOf(typed).all.sort((a, b) => gap(a) - gap(b));
        return candidates.length > 0
          ? { loanId: typed.id, candidateIds: candidates.map(({ id }) => id) }
          : [];
      });
    },
  );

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
