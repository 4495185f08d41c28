import { bandOf, type Comparison, percentileIn } from '@mortgage-review/core';
import { comparisonSchema } from '@mortgage-review/core/schemas';

import { answers, type Api } from '../../base/http/routes';
import { currentMortgageReader } from './current';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { bandName } from '../peers/benchmarks';

export function compareRoutes(api: Api, services: Services): void {
  const readCurrent = currentMortgageReader(services);
  api.get(
    '/compare',
    {
      schema: {
        summary: "The user's rate among households with a home of similar value",
        response: answers(comparisonSchema),
      },
    },
    async (request): Promise<Comparison> => {
      const { userId, benchmarks, facts, review } = await readCurrent(request);
      const { propertyValue } = facts.household;
      const group = propertyValue !== null && benchmarks.groupFor(userId, bandName(bandOf(propertyValue)));
      if (!group || !review) return { enough: false };
      return {
        enough: true,
        ...group.quartiles,
        weightedRate: review.weightedRate,
        percentile: percentileIn(group, review.weightedRate),
        histogram: group.histogram,
        medianLtv: group.medianLtv ?? 0,
        medianAmortPct: group.medianAmortPct,
        updatedAt: isoTime(benchmarks.builtAt),
      };
    },
  );
}
