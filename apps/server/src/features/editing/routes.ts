import { loanChangeSchema, loanDetailSchema, loanSchema, newLoanSchema } from '@mortgage-review/core/schemas';

import { found } from '../../base/http/refusals';
import { answers, answersNothing, type Api, idParams } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { addLoan, changeLoan, deleteLoan } from './edit';
import { presentLoan } from '../loans/loan';
import { openLoans, rateHistory } from '../loans/queries';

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
}
