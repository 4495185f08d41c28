import { overviewSchema } from '@mortgage-review/core/schemas';

import { languageOf } from '../../base/http/language';
import { answers, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import { currentMortgage, storedFactsReader } from './current';
import { presentOverview } from './overview';
import { OverviewCache, overviewKey } from './overview-cache';

/** Apart from the other routes, since it checks the session in its own query. */
export function overviewRoute(api: Api, services: Services): void {
  const readStored = storedFactsReader(services);
  const cache = new OverviewCache();

  api.get(
    '/overview',
    {
      schema: {
        summary: 'The score, its figures, the advice and the loans',
        response: answers(overviewSchema),
      },
    },
    async (request, reply) => {
      const stored = await readStored(request);
      const [language, now] = [languageOf(request), services.now()];
      const key = overviewKey(stored, language);
      const kept = cache.get(key, services.rates.at(now), isoTime(now));
      reply.type('application/json; charset=utf-8');
      // Fastify takes bytes in both places, though its types ask for the schema's object and for a string.
      if (kept) return reply.send(kept as never);

      const current = await currentMortgage(services, stored);
      const overview = presentOverview(current, language, isoTime(now));
      reply.serializer((answer) => {
        const bytes = Buffer.from(JSON.stringify(answer));
        // If catching up has failed, the next read must try again.
        if (answer === overview && !current.wasBehind) cache.keep(key, current.marketDay, bytes);
        return bytes as never;
      });
      return overview;
    },
  );
}
