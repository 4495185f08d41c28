import {
  bankConnectionSchema,
  bankSchema,
  connectRequestSchema,
  signingSchema,
  signingStatusSchema,
  syncResultSchema,
} from '@mortgage-review/core/schemas';
import type { FastifyRequest } from 'fastify';

import { languageOf } from '../../../base/http/language';
import { answers, answersNothing, type Api, hourlyLimit, idParams } from '../../../base/http/routes';
import type { Services } from '../../../base/services';
import { syncConnection } from '../sync/sync';
import { disconnect } from './disconnect';
import { cancelSigning, followSigning } from './follow-signing';
import { presentConnections, presentSigning, presentSync } from './present';
import { connectionsOf, signingsOf } from './queries';
import { startSigning } from './start-signing';

type RequestWithId = FastifyRequest<{ Params: { id: string } }>;

export function connectionRoutes(api: Api, services: Services): void {
  const { db, banks, settings } = services;
  const signingIn = ({ userId, params }: RequestWithId) =>
    signingsOf(db, userId).where('id', '=', params.id).executeTakeFirst();

  const statusAfter = (step: typeof cancelSigning) => async (request: RequestWithId) => {
    const signing = await signingIn(request);
    if (signing?.status === 'pending') await step(services, signing, request.ip);
    return presentSigning(db, request.userId, request.params.id, languageOf(request));
  };

  api.get(
    '/banks',
    { schema: { summary: 'The listed banks', response: answers(bankSchema.array()) } },
    async () => banks.list,
  );

  api.get(
    '/connections',
    { schema: { summary: 'The connected banks', response: answers(bankConnectionSchema.array()) } },
    (request) => presentConnections(db, request.userId, languageOf(request)),
  );

  api.post(
    '/connections',
    {
      schema: {
        summary: 'Start a signing at a bank',
        body: connectRequestSchema,
        response: answers(signingSchema),
      },
      config: hourlyLimit(60),
    },
    (request) => {
      const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
      const userAgent = request.headers['user-agent'] ?? '';
      return startSigning(
        services,
        { userId: request.userId, userIp: request.ip, origin, language: languageOf(request), userAgent },
        request.body,
      );
    },
  );

  api.get(
    '/connections/:id',
    { schema: { summary: "A signing's status", params: idParams, response: answers(signingStatusSchema) } },
    statusAfter(followSigning),
  );

  api.post(
    '/connections/:id/cancel',
    {
      schema: {
        summary: 'Give up a signing, unless it has completed',
        params: idParams,
        response: answers(signingStatusSchema),
      },
    },
    statusAfter(cancelSigning),
  );

  api.delete(
    '/connections/:id',
    {
      schema: {
        summary: 'Disconnect a bank, or give up a signing',
        params: idParams,
        response: answersNothing,
      },
    },
    async (request, reply) => {
      const signing = await signingIn(request);
      if (!signing) await disconnect(services, request.userId, request.params.id);
      else if (signing.status === 'pending') await cancelSigning(services, signing, request.ip);
      return reply.status(204).send();
    },
  );

  api.post(
    '/sync',
    {
      schema: { summary: 'Fetch the loans from every connected bank', response: answers(syncResultSchema) },
      config: hourlyLimit(300),
    },
    async (request) => {
      const { userId, ip } = request;
      const syncs = (await connectionsOf(db, userId).execute()).map(
        async (row) => [row.id, await syncConnection(services, row, ip)] as const,
      );
      const stored = new Map(await Promise.all(syncs));
      const synced = await connectionsOf(db, userId).execute();
      return { connections: synced.map((row) => presentSync(row, stored.get(row.id), languageOf(request))) };
    },
  );
}
