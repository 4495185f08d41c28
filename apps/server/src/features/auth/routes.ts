import { normalizeIP } from '@fastify/rate-limit';
import { codeRequestSchema, sessionSchema, signInSchema, signOutSchema } from '@mortgage-review/core/schemas';

import { languageOf } from '../../base/http/language';
import { answers, answersNothing, type Api } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { HOUR } from '../../base/support/time';
import { endAllSessions, endSession, requireSession, tokenHashOf } from './sessions';
import { sendCode, signIn } from './sign-in';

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
      await sendCode(services, request.body.email, normalizeIP(request.ip), languageOf(request));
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
      config: { rateLimit: { max: 2000, timeWindow: HOUR } },
    },
    async ({ body }) => ({ token: await signIn(services, body.email, body.code) }),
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
