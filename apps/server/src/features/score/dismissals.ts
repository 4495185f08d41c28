import type { AdviceRule } from '@mortgage-review/core';

import { updateUser, withUserLocked } from '../users/queries';
import type { Db } from '../../base/database/tables';

/** The situation in which each card was hidden. */
export const readDismissals = (stored: string): Partial<Record<AdviceRule, string>> => JSON.parse(stored);

/** With no `situation` the card is shown again. */
export const setDismissal = (db: Db, userId: string, rule: AdviceRule, situation: string | undefined) =>
  withUserLocked(db, userId, (trx, { dismissals }) =>
    updateUser(trx, userId, {
      dismissals: JSON.stringify({ ...readDismissals(dismissals), [rule]: situation }),
    }),
  );
