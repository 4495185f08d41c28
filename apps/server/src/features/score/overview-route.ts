import { hash } from 'node:crypto';

import { overviewSchema } from '@mortgage-review/core/schemas';
import { LruMap } from 'toad-cache';

import { languageOf } from '../../base/http/language';
import { answers, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import type { MarketDay } from '../rates/rate-table';
import { currentMortgage, storedFactsReader } from './current';
import { presentOverview } from './overview';

/** A usual answer is about 4 kB. */
const KEPT = { answers: 6000, bytesEach: 8192 };

/**
 * Apart from the other routes, since it checks the session in its own query. The app asks again and again, so
 * answers are kept, by a hash of all that they are made from: a kept one cannot be out of date.
 */
export function overviewRoute(api: Api, services: Services): void {
  const readStored = storedFactsReader(services);
  const kept = new LruMap<Buffer>(KEPT.answers);
  let keptFor: MarketDay | undefined;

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
      const language = languageOf(request);
      const now = services.now();
      const marketDay = services.rates.at(now);
      if (keptFor !== marketDay) kept.clear();
      keptFor = marketDay;

      const key = hash(
        'sha256',
        `${stored.userId} ${language} ${stored.build} ${stored.household} ${stored.loans}`,
      );
      const generatedAt = isoTime(now);
      reply.type('application/json; charset=utf-8');
      const known = kept.get(key);
      if (known) return reply.send(withTime(known, generatedAt) as never);

      const current = await currentMortgage(services, stored);
      reply.serializer((answer) => {
        const bytes = Buffer.from(JSON.stringify(answer));
        if (
          reply.statusCode === 200 &&
          !current.wasBehind &&
          current.marketDay === keptFor &&
          bytes.length <= KEPT.bytesEach
        )
          kept.set(key, bytes);
        return bytes as never;
      });
      return presentOverview(current, language, generatedAt);
    },
  );
}

/** `generatedAt` is the answer's first field, and always has the same length. */
function withTime(answer: Buffer, generatedAt: string): Buffer {
  const copy = Buffer.from(answer);
  copy.write(generatedAt, '{"generatedAt":"'.length);
  return copy;
}
