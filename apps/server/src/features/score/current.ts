import { HOUSEHOLD_FIELD_NAMES } from '@mortgage-review/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { rowsAsJson } from '../../base/database/json';
import { preparedQuery } from '../../base/database/prepared';
import type { UserRow } from '../../base/database/tables';
import { ignoreOutage } from '../../base/database/unavailable';
import type { Services } from '../../base/services';
import { acceptSession, tokenHashOf } from '../auth/sessions';
import { SHOWN_COLUMNS, type ShownColumns } from '../loans/loan';
import { countsInScore } from '../loans/queries';
import { noteLanguage } from '../users/language';
import { isBehind } from './baseline';
import { catchUp } from './change-mortgage';
import { reviewHousehold } from './review';

const USER_COLUMNS = [...HOUSEHOLD_FIELD_NAMES, 'dismissals', 'baseline'] as const;

/** All that is stored behind one user's overview. The household and the loans are still JSON. */
export interface StoredFacts {
  userId: string;
  build: string | null;
  household: string;
  loans: string;
}

/**
 * One query brings the session, the household, the loans and which benchmark build is the latest, so nothing here
 * can be stale when several servers share a database.
 */
export function storedFactsReader(services: Services): (request: FastifyRequest) => Promise<StoredFacts> {
  const { db, settings } = services;
  const readRow = preparedQuery(db, (tokenHash) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(({ selectFrom, ref }) => [
        'userId',
        'expiresAt',
        'language',
        sql<string | null>`(select build from benchmarks)`.as('build'),
        rowsAsJson(
          settings.database,
          db.selectNoFrom(USER_COLUMNS.map((column) => ref(column).as(column))),
        ).as('household'),
        rowsAsJson(
          settings.database,
          selectFrom('loans')
            .select(SHOWN_COLUMNS)
            .whereRef('loans.userId', '=', 'users.id')
            .where(countsInScore(settings))
            .orderBy('position'),
        ).as('loans'),
      ])
      .where('tokenHash', '=', tokenHash),
  );

  return async (request) => {
    const tokenHash = tokenHashOf(request);
    const stored = await acceptSession(services, tokenHash, (await readRow(tokenHash))[0]);
    await noteLanguage(db, stored.userId, request, stored.language);
    return stored;
  };
}

/** The mortgage as it stands now. What time has done to it is recorded in passing. */
export async function currentMortgage(services: Services, stored: StoredFacts) {
  const { userId } = stored;
  const [user]: [Pick<UserRow, (typeof USER_COLUMNS)[number]>] = JSON.parse(stored.household);
  const loans: ShownColumns[] = JSON.parse(stored.loans);

  const marketDay = services.rates.at(services.now());
  const benchmarks = await services.benchmarks.ofBuild(services.db, stored.build);
  const peerRates = benchmarks.ratesFor(userId);
  const { facts, review } = reviewHousehold({ user, loans }, marketDay, peerRates);
  const wasBehind = isBehind(user, { facts, review });
  if (wasBehind) await catchUp(services, userId).catch(ignoreOutage);
  return {
    userId,
    dismissals: user.dismissals,
    loans,
    marketDay,
    benchmarks,
    peerRates,
    facts,
    review,
    wasBehind,
  };
}

export type CurrentMortgage = Awaited<ReturnType<typeof currentMortgage>>;

export function currentMortgageReader(
  services: Services,
): (request: FastifyRequest) => Promise<CurrentMortgage> {
  const readStored = storedFactsReader(services);
  return async (request) => currentMortgage(services, await readStored(request));
}
