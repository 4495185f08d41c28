import {
  type Day,
  daysBetween,
  kindOf,
  type LoanTerms,
  SCORE_RULES,
  UNNAMED_LENDER,
} from '@mortgage-review/core';

import type { Db, UserRow } from '../../base/database/tables';
import { addAlert } from './queries';

type Owner = Pick<UserRow, 'id' | 'notifyFixedAdvice'>;

function endingBindings(user: Owner, loans: readonly LoanTerms[], today: Day) {
  if (!user.notifyFixedAdvice) return [];
  return loans.flatMap((loan) => {
    const { id: loanId, lender = UNNAMED_LENDER, bindingEnd } = loan;
    if (!bindingEnd || kindOf(loan, today) !== 'fixed') return [];
    return daysBetween(today, bindingEnd) <= SCORE_RULES.bindingEndsWithinDays
      ? { userId: user.id, loanId, lender, bindingEnd }
      : [];
  });
}

/** The bindings that end soon and have had no alert for that date. */
export async function unalertedBindings(
  db: Db,
  households: readonly { user: Owner; loans: readonly LoanTerms[] }[],
  today: Day,
) {
  const ending = households.flatMap(({ user, loans }) => endingBindings(user, loans, today));
  if (ending.length === 0) return [];
  const alerted = await db
    .selectFrom('notifications')
    .select(['loanId', 'bindingEnd'])
    .where(
      'userId',
      'in',
      ending.map(({ userId }) => userId),
    )
    .where('bindingEnd', '>=', today)
    .execute();
  return ending.filter(
    ({ loanId, bindingEnd }) =>
      !alerted.some((sent) => sent.loanId === loanId && sent.bindingEnd === bindingEnd),
  );
}

export async function alertEndingBindings(
  trx: Db,
  user: Owner,
  loans: readonly LoanTerms[],
  today: Day,
  now: number,
): Promise<void> {
  for (const { userId, ...binding } of await unalertedBindings(trx, [{ user, loans }], today))
    await addAlert(trx, userId, { type: 'consider_fixed', ...binding }, now);
}
