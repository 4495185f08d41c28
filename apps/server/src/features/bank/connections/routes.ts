import type { BankConnection, Language } from '@mortgage-review/core';
import {
  bankConnectionSchema,
  bankSchema,
  connectRequestSchema,
  signingSchema,
  signingStatusSchema,
  syncResultSchema,
} from '@mortgage-review/core/schemas';

import type { ConnectionRow } from '../../../base/database/tables';
import { languageOf } from '../../../base/http/language';
import { found } from '../../../base/http/refusals';
import { answers, answersNothing, type Api, hourlyLimit, idParams } from '../../../base/http/routes';
import type { Services } from '../../../base/services';
import { isoTime } from '../../../base/support/time';
import { syncConnection } from '../sync/sync';
import { bankNameOf } from './banks';
import { disconnect } from './disconnect';
import { followSigning } from './follow-signing';
import { connectionsOf, signingsOf } from './queries';
import { startSigning } from './start-signing';
import { describeTrouble } from './trouble';

const messageOf = ({ bankCode, trouble }: Pick<ConnectionRow, 'bankCode' | 'trouble'>, language: Language) =>
  trouble === null ? undefined : describeTrouble(JSON.parse(trouble), bankNameOf(bankCode), language);

const presentConnection = (row: ConnectionRow, language: Language): BankConnection => ({
  id: row.id,
  bankCode: row.bankCode,
  bankName: bankNameOf(row.bankCode),
  method: row.method,
  status: row.status,
  sample: row.sample === 1,
  lastSyncAt: isoTime(row.lastSyncAt),
  error: messageOf(row, language) ?? null,
});

export function connectionRoutes(api: Api, services: Services): void {
  const { db, banks, settings } = services;
  const listConnections = (userId: string) => connectionsOf(db, userId).orderBy('bankCode').execute();

  api.get(
    '/banks',
    { schema: { summary: 'The listed banks', response: answers(bankSchema.array()) } },
    async () => banks.list,
  );

  api.get(
    '/connections',
    { schema: { summary: 'The connected banks', response: answers(bankConnectionSchema.array()) } },
    async (request) =>
      (await listConnections(request.userId)).map((row) => presentConnection(row, languageOf(request))),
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
      return startSigning(
        services,
        { userId: request.userId, userIp: request.ip, origin, language: languageOf(request) },
        request.body,
      );
    },
  );

  api.get(
    '/connections/:id',
    { schema: { summary: "A signing's status", params: idParams, response: answers(signingStatusSchema) } },
    async (request) => {
      const { userId, params, ip } = request;
      const readSigning = () => signingsOf(db, userId).where('id', '=', params.id).executeTakeFirst();
      const known = await readSigning();
      if (known?.status === 'pending') await followSigning(services, known, ip);

      const signing = await readSigning();
      const row =
        signing ?? found(await connectionsOf(db, userId).where('id', '=', params.id).executeTakeFirst());
      return {
        status: signing?.status ?? ('complete' as const),
        message: messageOf(row, languageOf(request)),
      };
    },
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
    async ({ userId, params }, reply) => {
      await disconnect(services, userId, params.id);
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
      await Promise.all((await listConnections(userId)).map((row) => syncConnection(services, row, ip)));
      const connections = (await listConnections(userId)).map((row) => ({
        id: row.id,
        bankCode: row.bankCode,
        ok: !row.failing,
        message: messageOf(row, languageOf(request)),
      }));
      return { connections };
    },
  );
}
