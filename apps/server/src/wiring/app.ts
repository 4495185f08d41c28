import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';

import { bankPages } from '../features/bank/connections/pages';
import { stopMailPages } from '../features/inbox/stop-mail';
import type { Services } from '../base/services';
import { isLoopback } from '../base/settings/safety';
import type { Settings } from '../base/settings/settings';
import { SECOND } from '../base/support/time';
import { apiRoutes } from './api';
import { errorHandler } from '../base/http/errors';
import { refusal } from '../base/http/refusals';
import { inlineScriptHashes, isAppRoute, serveWebApp } from './web-app';

const BODY_LIMIT = 64 * 1024;

function securityHeaders({ publicUrl, appOrigins }: Settings, webRoot: string | null) {
  const directives = {
    scriptSrc: ["'self'", ...(webRoot ? inlineScriptHashes(webRoot) : [])],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", ...appOrigins],
    frameAncestors: ["'none'"],
    upgradeInsecureRequests: publicUrl ? [] : null,
  };
  return { contentSecurityPolicy: { directives }, strictTransportSecurity: publicUrl !== null };
}

/** In local mode the app may come from Expo's development server, on another port. */
const allowsOrigin = ({ publicUrl }: Settings, origin: string | undefined): boolean =>
  origin !== undefined &&
  (publicUrl ? origin === publicUrl : URL.canParse(origin) && isLoopback(new URL(origin).hostname));

/** `webRoot` is the folder of the app's web build, if there is one. */
export async function buildApp(services: Services, webRoot: string | null): Promise<FastifyInstance> {
  const { settings, log } = services;
  const handleError = errorHandler(log);
  const app: FastifyInstance = Fastify({
    https: settings.tls,
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30 * SECOND,
    frameworkErrors: handleError,
  });

  await app.register(helmet, securityHeaders(settings, webRoot));
  await app.register(cors, {
    origin: (origin, decide) => decide(null, allowsOrigin(settings, origin)),
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: 600,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async (request, reply) => {
    if (webRoot && isAppRoute(request)) return reply.sendFile('index.html');
    throw refusal('not_found');
  });

  if (webRoot) await serveWebApp(app, webRoot);
  await bankPages(app, services.banks);
  await app.register((pages) => stopMailPages(pages, services));
  await app.register((api) => apiRoutes(api.withTypeProvider(), services), { prefix: '/api' });
  return app;
}
