import { hash, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { preparedQuery } from '../../base/database/prepared';
import type { Db, Tables } from '../../base/database/tables';
import { ignoreOutage } from '../../base/database/unavailable';
import { refusal } from '../../base/http/refusals';
import type { Services } from '../../base/services';
import { DAY, HOUR } from '../../base/support/time';

const LIFETIME = 30 * DAY;
/** A session in use is renewed this seldom, so that most requests write nothing. */
const RENEW_AFTER = HOUR;

const hashOf = (token: string) => hash('sha256', token);

export function newSession(userId: string, now: number): { token: string; row: Tables['sessions'] } {
  const token = randomBytes(32).toString('base64url');
  return { token, row: { tokenHash: hashOf(token), userId, expiresAt: now + LIFETIME } };
}

export function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw refusal('signed_out');
  return hashOf(token);
}

/** Refuses a session that is missing or has run out, and renews one that is in use. */
export async function acceptSession<Session extends { expiresAt: number }>(
  { db, now }: Services,
  tokenHash: string,
  session: Session | undefined,
): Promise<Session> {
  if (!session || session.expiresAt <= now()) throw refusal('signed_out');
  const expiresAt = now() + LIFETIME;
  if (expiresAt - session.expiresAt >= RENEW_AFTER)
    await db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch(ignoreOutage);
  return session;
}

export function requireSession(services: Services) {
  const findSession = preparedQuery(services.db, (tokenHash) =>
    services.db.selectFrom('sessions').select(['userId', 'expiresAt']).where('tokenHash', '=', tokenHash),
  );
  return async (request: FastifyRequest): Promise<void> => {
    const tokenHash = tokenHashOf(request);
    const [session] = await findSession(tokenHash);
    request.userId = (await acceptSession(services, tokenHash, session)).userId;
  };
}

export const endSession = (db: Db, tokenHash: string) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const endAllSessions = (db: Db, userId: string) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();
