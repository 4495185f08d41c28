import { refusalSchema } from '@mortgage-review/core/schemas';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { HOUR } from '../support/time';
import { rateLimit } from './rate-limits';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on every route that needs a session. */
    userId: string;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: z.guid() });
export const pageQuery = z.object({ before: z.guid().optional().describe('The last id of the page before') });

export const answers = <Body extends z.ZodType>(body: Body) => ({ 200: body, default: refusalSchema });
export const answersNothing = { 204: z.undefined().describe('Done'), default: refusalSchema };

/** For a route that makes the server mail, call someone or read a whole account. */
export const hourlyLimit = (max: number) => ({
  rateLimit: { ...rateLimit(max, HOUR, ({ userId }) => userId), hook: 'preHandler' as const },
});
