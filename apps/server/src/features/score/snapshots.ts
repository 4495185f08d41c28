import { randomUUID } from 'node:crypto';

import { PAGE_SIZE, RULES_VERSION, type ScoreSnapshot, snapshotFigures } from '@mortgage-review/core';

import { olderThan } from '../../base/database/lists';
import type { Db, SnapshotRow } from '../../base/database/tables';
import { isoTime } from '../../base/support/time';
import type { FactsAndReview } from './review';

/** For one user. Beyond it the oldest go. */
export const MOST_SNAPSHOTS = 1000;

/** What a snapshot shows, as it is stored. */
export type Entry = Pick<SnapshotRow, 'score' | 'figures'>;

export const entryOf = ({ facts, review }: FactsAndReview): Entry | null =>
  review && {
    score: JSON.stringify(review.score),
    figures: JSON.stringify(snapshotFigures(review, facts.household)),
  };

export const isSameEntry = (a: Entry | null | undefined, b: Entry | null | undefined): boolean =>
  a?.score === b?.score && a?.figures === b?.figures;

const snapshotsOf = (db: Db, userId: string) => db.selectFrom('score_snapshots').where('userId', '=', userId);
const removal = (trx: Db, userId: string) => trx.deleteFrom('score_snapshots').where('userId', '=', userId);

/** Newest first. */
export async function listSnapshots(db: Db, userId: string, before?: string): Promise<ScoreSnapshot[]> {
  const rows = await snapshotsOf(db, userId)
    .select(['id', 'computedAt', 'cause', 'rules', 'score', 'figures'])
    .where(olderThan('score_snapshots', userId, before))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return rows.map(({ id, computedAt, cause, rules, score, figures }) => ({
    id,
    ...JSON.parse(score),
    computedAt: isoTime(computedAt),
    cause,
    rules,
    figures: JSON.parse(figures),
  }));
}

/** Adds nothing if the newest snapshot says the same. */
export async function addSnapshot(
  trx: Db,
  snapshot: Omit<SnapshotRow, 'id' | 'position' | 'rules'>,
): Promise<void> {
  const newest = await snapshotsOf(trx, snapshot.userId)
    .select(['position', 'score', 'figures'])
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (isSameEntry(newest, snapshot)) return;

  const position = (newest?.position ?? 0) + 1;
  await trx
    .insertInto('score_snapshots')
    .values({ ...snapshot, id: randomUUID(), position, rules: RULES_VERSION })
    .execute();
  if (position > MOST_SNAPSHOTS)
    await removal(trx, snapshot.userId)
      .where('position', '<=', position - MOST_SNAPSHOTS)
      .execute();
}

export const removeSnapshotsFrom = (trx: Db, userId: string, position: number) =>
  removal(trx, userId).where('position', '>=', position).execute();

/** Leaves the history that the user's own loans would have made. */
export async function removeSampleSnapshots(trx: Db, userId: string): Promise<void> {
  let previous: Entry | undefined;
  for (const row of await snapshotsOf(trx, userId).selectAll().orderBy('position').execute()) {
    const own: Entry | null = row.sample ? JSON.parse(row.ownPart ?? 'null') : row;
    if (row.sample && (!own || isSameEntry(own, previous)))
      await removal(trx, userId).where('position', '=', row.position).execute();
    else if (row.sample)
      await trx
        .updateTable('score_snapshots')
        .set({ ...own, sample: 0, ownPart: null })
        .where('userId', '=', userId)
        .where('position', '=', row.position)
        .execute();
    previous = own ?? previous;
  }
}
