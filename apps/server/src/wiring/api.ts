import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { serverInfoSchema } from '@mortgage-review/core/schemas';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { accountRoutes } from '../features/account/routes';
import { alertRoutes } from '../features/inbox/routes';
import { authRoutes } from '../features/auth/routes';
import { requireSession } from '../features/auth/sessions';
import { connectionRoutes } from '../features/bank/connections/routes';
import { feedbackRoutes } from '../features/feedback/routes';
import { loanRoutes } from '../features/editing/routes';
import { compareRoutes } from '../features/score/compare-route';
import { rateRoutes } from '../features/switching/rate-routes';
import { overviewRoute } from '../features/score/overview-route';
import { scoreRoutes } from '../features/score/routes';
import type { Services } from '../base/services';
import { VERSION } from '../base/support/version';
import { switchRoutes } from '../features/switching/routes';
import { limitWrites } from '../base/http/rate-limits';
import { refusal } from '../base/http/refusals';
import { answers, type Api } from '../base/http/routes';
import { duplicateRoutes } from '../features/bank/duplicates/routes';

const SIGNED_IN_ROUTES = [
  accountRoutes,
  loanRoutes,
  scoreRoutes,
  compareRoutes,
  rateRoutes,
  switchRoutes,
  connectionRoutes,
  duplicateRoutes,
  alertRoutes,
  feedbackRoutes,
];

/** Clients label an empty body as JSON, or as anything else. Both count as no body. */
function readBodiesAsJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  api.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body === '' ? null : refusal('unreadable_request'), undefined),
  );
}

function serverRoutes(api: Api, { settings }: Services): void {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server runs',
        security: [],
        response: answers(z.object({ ok: z.boolean() })),
      },
    },
    async () => ({ ok: true }),
  );
  api.get(
    '/info',
    { schema: { summary: 'How this server is set up', security: [], response: answers(serverInfoSchema) } },
    async () => ({
      codeIsPrinted: settings.mail === null,
      sampleData: settings.sampleData,
      sendsMail: settings.mail !== null,
      hasTeam: Boolean(settings.mail?.team),
      operatorContact: settings.operatorContact,
    }),
  );
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}

export async function apiRoutes(api: Api, services: Services): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document them. The tests check answers against them.
  api.setSerializerCompiler(() => JSON.stringify);
  readBodiesAsJson(api);
  api.decorateRequest('userId', '');
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await api.register(rateLimit, { global: false, errorResponseBuilder: () => refusal('too_many_requests') });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mortgage Review', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  serverRoutes(api, services);
  authRoutes(api, services);
  overviewRoute(api, services);
  await api.register(async (signedIn: Api) => {
    signedIn.addHook('onRequest', requireSession(services));
    signedIn.addHook('onRequest', limitWrites(signedIn, services.settings.writesPerMinute));
    for (const addRoutes of SIGNED_IN_ROUTES) addRoutes(signedIn, services);
  });
}
