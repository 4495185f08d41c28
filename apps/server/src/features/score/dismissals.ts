import type { AdviceRule, Review } from '@mortgage-review/core';

import { updateUser, withUserLocked } from '../users/queries';
import type { Db } from '../../base/database/tables';

/** The situation in which each card was hidden. */
export const readDismissals = (stored: string): Partial<Record<AdviceRule, string>> => JSON.parse(stored);

/** As stored, without those whose card has gone or changed: if it comes back, it is news. */
export function dismissalsThatHold(stored: string, review: Review | null): string {
  const holding = Object.entries(readDismissals(stored)).filter(([rule, situation]) =>
    review?.advice.some((card) => card.rule === rule && card.situation === situation),
  );
  return JSON.stringify(Object.fromEntries(holding));
}

/** With no `situation` the card is shown again. */
export const setDismissal = (db: Db, userId: string, rule: AdviceRule, situation: string | undefined) =>
  withUserLocked(db, userId, (trx, { dismissals }) =>
    updateUser(trx, userId, {
      dismissals: JSON.stringify({ ...readDismissals(dismissals), [rule]: situation }),
    }),
  );
