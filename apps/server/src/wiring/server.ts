import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { ignoreOutage } from '../base/database/unavailable';
import { requestDailyJob } from '../base/jobs/nightly';
import { runDailyJobs } from './jobs/daily';
import { startScheduler } from './jobs/scheduler';
import { closeServices } from './open-services';
import type { Services } from '../base/services';

import type { Settings } from '../base/settings/settings';
import { OperatorError, reasonOf } from '../base/support/operator-error';
import { SECOND, waitAtMost } from '../base/support/time';

interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

export async function listen(app: FastifyInstance, { host, port, tls }: Settings): Promise<string> {
  await app.listen({ host, port }).catch((error) => {
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port}: ${reasonOf(error)}`);
  });
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `${tls ? 'https' : 'http'}://${name.includes(':') ? `[${name}]` : name}:${(app.server.address() as AddressInfo).port}`;
}

/** Serves requests and runs the jobs. Stopping lets both finish what they have begun, then closes `services`. */
export async function startServer(services: Services, webRoot: string | null): Promise<RunningServer> {
  const app = await buildApp(services, webRoot);
  await requestDailyJob(services).catch(ignoreOutage);
  // A small database has its benchmarks before the first request. A large one keeps yesterday's until then.
  await waitAtMost(SECOND, services.background.run('The daily job', runDailyJobs(services)));
  const url = await listen(app, services.settings);
  services.rates.keepCurrent();
  const stopScheduler = startScheduler(services);
  return {
    url,
    async stop() {
      stopScheduler();
      await app.close();
      await closeServices(services);
    },
  };
}
