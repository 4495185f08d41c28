import { HOUSEHOLD_FIELD_NAMES } from '@mortgage-review/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { acceptSession, tokenHashOf } from '../auth/sessions';
import { preparedQuery } from '../../base/database/prepared';
import { ignoreOutage } from '../../base/database/unavailable';
import { SHOWN_COLUMNS, type ShownColumns } from '../loans/loan';
import { countsInScore } from '../loans/queries';
import type { Services } from '../../base/services';
import { noteLanguage } from '../users/language';
import { isBehind } from './baseline';
import { catchUp } from './change-mortgage';
import { reviewHousehold } from './review';

/**
 * Makes the reader of a request's mortgage as it stands now. One query brings the session, the household, the
 * loans and which benchmark build is the latest, so nothing here can be stale when several servers share a database.
 */
export function currentMortgageReader(services: Services) {
  const { db, settings, rates } = services;
  const readRows = preparedQuery(db, (tokenHash) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('loans', (join) =>
        join.onRef('loans.userId', '=', 'sessions.userId').on(countsInScore(settings)),
      )
      .select([
        'sessions.userId',
        'expiresAt',
        ...HOUSEHOLD_FIELD_NAMES,
        'language',
        'dismissals',
        'baseline',
      ])
      .select(sql<string | null>`(select build from benchmarks)`.as('build'))
      .select(SHOWN_COLUMNS.map((column) => `loans.${column}` as const))
      .where('tokenHash', '=', tokenHash)
      .orderBy('loans.position'),
  );

  return async (request: FastifyRequest) => {
    const tokenHash = tokenHashOf(request);
    const rows = await readRows(tokenHash);
    const user = await acceptSession(services, tokenHash, rows[0]);
    const loans = user.id === null ? [] : (rows as ShownColumns[]);

    const now = services.now();
    const marketDay = rates.at(now);
    const benchmarks = await services.benchmarks.ofBuild(db, user.build);
    const peerRates = benchmarks.ratesFor(user.userId);
    const reviewed = reviewHousehold({ user, loans }, marketDay, peerRates);
    if (isBehind(user, reviewed)) await catchUp(services, user.userId).catch(ignoreOutage);
    await noteLanguage(db, user.userId, request, user.language);
    return {
      userId: user.userId,
      dismissals: user.dismissals,
      loans,
      now,
      marketDay,
      benchmarks,
      peerRates,
      ...reviewed,
    };
  };
}

export type CurrentMortgage = Awaited<ReturnType<ReturnType<typeof currentMortgageReader>>>;
