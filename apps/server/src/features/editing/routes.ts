import {
  checkInSchema,
  loanChangeSchema,
  loanDetailSchema,
  loanSchema,
  newLoanSchema,
} from '@mortgage-review/core/schemas';

import { found } from '../../base/http/refusals';
import { answers, answersNothing, type Api, idParams } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { presentLoans } from '../loans/loan';
import { openLoans, rateHistory } from '../loans/queries';
import { noteLanguage } from '../users/language';
import { addLoan, changeLoan, checkIn, deleteLoan } from './edit';

export function loanRoutes(api: Api, services: Services): void {
  const { db, rates, now } = services;
  const listLoans = async (userId: string) =>
    presentLoans(await openLoans(services, db, userId), rates.at(now()));

  api.get(
    '/loans',
    { schema: { summary: 'The open loans', response: answers(loanSchema.array()) } },
    ({ userId }) => listLoans(userId),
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
    async (request) => {
      const loan = await addLoan(services, request.userId, request.body);
      await noteLanguage(db, request.userId, request);
      return loan;
    },
  );

  api.post(
    '/check-in',
    {
      schema: {
        summary: 'Change, add and remove loans and change the household: all of it or nothing',
        body: checkInSchema,
        response: answersNothing,
      },
    },
    async (request, reply) => {
      await checkIn(services, request.userId, request.body);
      await noteLanguage(db, request.userId, request);
      return reply.status(204).send();
    },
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
      const loan = found((await listLoans(userId)).find(({ id }) => id === params.id));
      const history = await rateHistory(db, loan.id);
      return {
        ...loan,
        rateHistory: history.map(({ rate, observedAt }) => ({ rate, observedAt: isoTime(observedAt) })),
      };
    },
  );

  api.put(
    '/loans/:id',
    {
      schema: {
        summary: 'Change the given fields; a balance or rate is stated today',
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
