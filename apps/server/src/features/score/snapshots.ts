import { randomUUID } from 'node:crypto';

import {
  causeWithoutEdit,
  type ScoreSnapshot,
  type SnapshotCause,
  snapshotFigures,
} from '@mortgage-review/core';

import { updateUser } from '../users/queries';
import { nextPosition, olderThan, PAGE_SIZE } from '../../base/database/lists';
import type { Db, Flag } from '../../base/database/tables';
import { isoTime } from '../../base/support/time';
import { type Assessment, pointsOf } from './assess';

/** Newest first. */
export async function listSnapshots(
  db: Db,
  userId: string,
  before?: string,
  limit = PAGE_SIZE,
): Promise<ScoreSnapshot[]> {
  const rows = await db
    .selectFrom('score_snapshots')
    .select(['id', 'computedAt', 'cause', 'score', 'figures'])
    .where('userId', '=', userId)
    .where(olderThan('score_snapshots', userId, before))
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ id, computedAt, cause, score, figures }) => ({
    id,
    ...JSON.parse(score),
    computedAt: isoTime(computedAt),
    cause,
    figures: JSON.parse(figures),
  }));
}

/** With no `cause`, the points moved by themselves, and the figures tell why. */
export async function recordSnapshot(
  trx: Db,
  userId: string,
  assessment: Assessment,
  { computedAt, sample, cause }: { computedAt: number; sample: Flag; cause?: SnapshotCause },
): Promise<void> {
  await updateUser(trx, userId, { recordedPoints: pointsOf(assessment) });
  const { review, input } = assessment;
  if (!review) return;

  const figures = snapshotFigures(review, input.household);
  const [previous] = cause ? [] : await listSnapshots(trx, userId, undefined, 1);
  await trx
    .insertInto('score_snapshots')
    .values({
      id: randomUUID(),
      userId,
      position: nextPosition('score_snapshots', userId),
      computedAt,
      cause: cause ?? causeWithoutEdit(previous?.figures ?? figures, figures),
      score: JSON.stringify(review.score),
      figures: JSON.stringify(figures),
      sample,
    })
    .execute();
}

export const removeSampleSnapshots = (trx: Db, userId: string) =>
  trx.deleteFrom('score_snapshots').where('userId', '=', userId).where('sample', '=', 1).execute();
