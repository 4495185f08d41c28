import {
  duplicateAnswerSchema,
  loanChangeSchema,
  loanDetailSchema,
  loanSchema,
  newLoanSchema,
} from '@mortgage-review/core/schemas';

import { found } from '../http/refusals';
import { answers, answersNothing, type Api, idParams } from '../http/routes';
import type { Services } from '../services';
import { isoTime } from '../support/time';
import { addLoan, answerDuplicate, changeLoan, deleteLoan } from './edit';
import { presentLoan } from './loan';
import { openLoans, rateHistory } from './queries';

export function loanRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/loans',
    { schema: { summary: 'The open loans', response: answers(loanSchema.array()) } },
    async ({ userId }) => (await openLoans(services, db, userId)).map(presentLoan),
  );

  api.post(
    '/loans',
    {
      schema: {
        summary: 'Add a typed loan; a repeated id adds nothing',
        body: newLoanSchema,
        response: answers(loanSchema),
      },
    },
    ({ userId, body }) => addLoan(services, userId, body),
  );

  api.get(
    '/loans/:id',
    {
      schema: {
        summary: 'A loan with its rate history',
        params: idParams,
        response: answers(loanDetailSchema),
      },
    },
    async ({ userId, params }) => {
      const loan = found((await openLoans(services, db, userId)).find(({ id }) => id === params.id));
      const history = await rateHistory(db, loan.id);
      return {
        ...presentLoan(loan),
        rateHistory: history.map(({ rate, observedAt }) => ({ rate, observedAt: isoTime(observedAt) })),
      };
    },
  );

  api.put(
    '/loans/:id',
    {
      schema: {
        summary: "Change the given fields; on a bank's loan, only amortization",
        params: idParams,
        body: loanChangeSchema,
        response: answers(loanSchema),
      },
    },
    ({ userId, params, body }) => changeLoan(services, userId, params.id, body),
  );

  api.delete(
    '/loans/:id',
    { schema: { summary: 'Delete a loan', params: idParams, response: answersNothing } },
    async ({ userId, params }, reply) => {
      await deleteLoan(services, userId, params.id);
      return reply.status(204).send();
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
