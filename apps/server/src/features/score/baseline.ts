import {
  type Baseline,
  baselineOf,
  causeOfMove,
  daysAfter,
  RULES_VERSION,
  type SnapshotCause,
  subScoreMoves,
} from '@mortgage-review/core';

import type { UserRow } from '../../base/database/tables';
import { dismissalsThatHold } from './dismissals';
import type { FactsAndReview } from './review';

/** 0.1.0 kept only the points. */
type StoredBaseline = Pick<Baseline, 'score' | 'rules'> & Partial<Baseline>;

const readBaseline = (stored: UserRow['baseline']): StoredBaseline | null => JSON.parse(stored ?? 'null');

export const baselineFor = ({ facts, review }: FactsAndReview): UserRow['baseline'] =>
  review && JSON.stringify(baselineOf(facts, review.score));

/** Why the points have moved with no edit, or null if they have not. */
export function causeSince(
  stored: UserRow['baseline'],
  { facts, review }: FactsAndReview,
): SnapshotCause | null {
  const baseline = readBaseline(stored);
  if (!review) return null;
  // Loans that were stored without a score, such as samples that a public server has left out.
  if (!baseline) return 'edit';
  if (subScoreMoves(baseline.score, review.score).length === 0) return null;
  return causeOfMove(facts, { ...facts, today: daysAfter(facts.today, -1), ...baseline });
}

/** Whether time, the benchmark or new rules have left something to record. */
export function isBehind(
  user: Pick<UserRow, 'baseline' | 'dismissals'>,
  { review }: FactsAndReview,
): boolean {
  const baseline = readBaseline(user.baseline);
  if (dismissalsThatHold(user.dismissals, review) !== user.dismissals) return true;
  if (!baseline || !review) return Boolean(baseline) !== Boolean(review);
  return baseline.rules !== RULES_VERSION || subScoreMoves(baseline.score, review.score).length > 0;
}
