import { switchOffers } from '@mortgage-review/core';
import { ratesSchema } from '@mortgage-review/core/schemas';

import { readUser } from '../users/queries';
import { answers, type Api } from '../../base/http/routes';
import { partsOf } from '../loans/loan';
import { openLoans } from '../loans/queries';
import type { Services } from '../../base/services';

export function rateRoutes(api: Api, services: Services): void {
  const { db, rates, now } = services;
  api.get(
    '/rates',
    {
      schema: {
        summary: "The market's rates, fixed or floating, and other lenders' averages",
        response: answers(ratesSchema),
      },
    },
    async ({ userId }) => {
      const marketDay = rates.at(now());
      const { market, marketDates, decisions, averages } = marketDay;
      const { riskTolerance } = await readUser(db, userId);
      const offers = switchOffers(partsOf(await openLoans(services, db, userId), marketDay), averages);
      return { decision: decisions[riskTolerance], offers, averages, market, marketDates };
    },
  );
}
