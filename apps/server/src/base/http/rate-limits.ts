import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { DAY, MINUTE } from '../support/time';
import { refusal } from './refusals';

/**
 * At most `max` requests in `timeWindow` for each `subject`, counted by each process for itself. The day is part of
 * the key, since a window that began before the clock was set back would not end.
 */
export const rateLimit = (max: number, timeWindow: number, subject: (request: FastifyRequest) => string) => ({
  max,
  timeWindow,
  keyGenerator: (request: FastifyRequest) => `${subject(request)} ${Math.floor(Date.now() / DAY)}`,
});

/** A hook that counts all of a user's requests but reads together, whatever their route. */
export function limitWrites(api: FastifyInstance, perMinute: number) {
  const count = api.createRateLimit({
    ...rateLimit(perMinute, MINUTE, ({ userId }) => userId),
    allowList: ({ method }) => method === 'GET' || method === 'HEAD' || perMinute === Infinity,
  });
  return async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const counted = await count(request);
    if (counted.isAllowed || !counted.isExceeded) return;
    reply.header('retry-after', counted.ttlInSeconds);
    throw refusal('too_many_requests');
  };
}
