import { sql } from 'kysely';

type UsersList = 'loans' | 'score_snapshots' | 'notifications' | 'switch_requests';

/** Lists are ordered by position, since two rows can share an instant. The caller holds the user's lock. */
export const nextPosition = (table: UsersList, userId: string) =>
  sql<number>`(select coalesce(max(position), 0) + 1 from ${sql.table(table)} where "userId" = ${userId})`;

/** The condition for a page that starts after the row `before`, newest first. */
export const olderThan = (table: UsersList, userId: string, before: string | undefined) =>
  before === undefined
    ? sql<boolean>`true`
    : sql<boolean>`${sql.table(table)}.position <
        (select position from ${sql.table(table)} where "userId" = ${userId} and id = ${before})`;
