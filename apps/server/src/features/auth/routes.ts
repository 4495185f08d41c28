import { normalizeIP } from '@fastify/rate-limit';
import { codeRequestSchema, sessionSchema, signInSchema, signOutSchema } from '@mortgage-review/core/schemas';

import { languageOf } from '../../base/http/language';
import { rateLimit } from '../../base/http/rate-limits';
import { answers, answersNothing, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { HOUR } from '../../base/support/time';
import type { Caller } from './codes';
import { sendCode } from './send-code';
import { endAllSessions, endSession, requireSession, tokenHashOf } from './sessions';
import { signIn } from './sign-in';

/** One subscriber can hold a whole IPv6 /48. */
const callerOf = (email: string, ip: string): Caller => ({ email, network: normalizeIP(ip, 48) });

export function authRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/code',
    {
      schema: {
        summary: 'Send a sign-in code',
        security: [],
        body: codeRequestSchema,
        response: answersNothing,
      },
    },
    async (request, reply) => {
      const { body, ip } = request;
      await sendCode(services, callerOf(body.email, ip), normalizeIP(ip), languageOf(request));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session',
        security: [],
        body: signInSchema,
        response: answers(sessionSchema),
      },
      // Each try stores a counter, whatever its address.
      config: { rateLimit: rateLimit(2000, HOUR, ({ ip }) => normalizeIP(ip)) },
    },
    async ({ body, ip }) => ({ token: await signIn(services, callerOf(body.email, ip), body.code) }),
  );

  api.post(
    '/auth/sign-out',
    {
      schema: {
        summary: "End this session, or all of the user's",
        body: signOutSchema,
        response: answersNothing,
      },
      onRequest: requireSession(services),
    },
    async (request, reply) => {
      if (request.body?.everywhere) await endAllSessions(services.db, request.userId);
      else await endSession(services.db, tokenHashOf(request));
      return reply.status(204).send();
    },
  );
}
