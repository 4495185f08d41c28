import assert from 'node:assert/strict';

import { runDueJobs } from '../../src/wiring/jobs/scheduler';
import { requestDailyJob } from '../../src/base/jobs/nightly';
import { clientOf } from './client';
import { atEnd, POSTGRES_URL, scratchPostgres } from './database';
import { openWorld } from './world';

export const START = '2027-01-06T09:00:00.000Z';

/** An answer must be exactly what its route's schema documents. */
function checkAnswers(app, mismatches) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const responses = request.routeOptions.schema?.response;
    try {
      if (responses)
        assert.deepEqual((responses[reply.statusCode] ?? responses.default).parse(payload), payload);
    } catch (error) {
      mismatches.push(`${request.method} ${request.url}: ${error.message}`);
    }
    return payload;
  });
}

/** The API in this process, on a clock that moves only when told. No job runs unasked. */
export async function startApi(t, { start = START, database, ...options }: any = {}) {
  let instant = Date.parse(start);
  database ??= POSTGRES_URL ? { url: await scratchPostgres(t) } : undefined;
  const world = await openWorld({ now: () => instant, database, ...options });
  const mismatches = [];
  checkAnswers(world.app, mismatches);
  await requestDailyJob(world.services);
  atEnd(t, async () => {
    await world.close();
    assert.deepEqual(mismatches, []);
  });

  async function send(method, url, body, headers) {
    const answer = await world.app.inject({ method, url, body, headers });
    return {
      status: answer.statusCode,
      headers: answer.headers,
      body: answer.body ? answer.json() : undefined,
    };
  }

  return {
    ...world,
    database,
    db: world.services.db,
    guest: clientOf(send),
    as: (token) => clientOf(send, token),
    signIn: async (email = 'a@example.com') => clientOf(send, await world.signIn(email)),
    advance: (ms) => void (instant += ms),
    runJobs: () => runDueJobs(world.services),
  };
}
