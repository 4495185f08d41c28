import Fastify, { type FastifyInstance } from 'fastify';

import { apiRoutes } from './api';
import { type Consent, Consents } from './consents';
import { sampleAccounts } from './loans';
import { pageRoutes, PAGES } from './pages/routes';

export interface DemoBankOptions {
  now: () => number;
  /** Keeps the consents over a restart. */
  file?: string;
}

export interface DemoBank {
  url: string;
  stop(): Promise<void>;
}

export async function serveBank(
  consents: Consents,
  accountsOf: (consent: Consent) => unknown,
  prepare?: (app: FastifyInstance) => void,
): Promise<DemoBank> {
  const app = Fastify({ bodyLimit: 4096, forceCloseConnections: true });
  prepare?.(app);
  await app.register(async (api) => apiRoutes(api, consents, accountsOf));
  await app.register((pages) => pageRoutes(pages, consents), { prefix: PAGES });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: async () => app.close() };
}

/** A bank with sample loans, on a free loopback port. */
export async function startDemoBank({ now, file }: DemoBankOptions): Promise<DemoBank> {
  const consents = new Consents(now, file);
  return serveBank(consents, (consent) => sampleAccounts(consent, consents.today()));
}
