import {
  type Day,
  daysBetween,
  discountUntil,
  fromThousandths,
  type Part,
  rateHasMoved,
  SCORE_RULES,
} from '@mortgage-review/core';

import type { Db, LoanRow, UserRow } from '../../base/database/tables';
import { isTyped, partOf } from '../loans/loan';
import { type AboutLoan, aboutLoan, type Alert, dayOf } from './alert';

interface WatchedHousehold {
  user: Pick<UserRow, 'id' | 'notifyFixedAdvice' | 'notifyRateChange'>;
  loans: readonly Pick<LoanRow, 'id' | 'lender' | 'name' | 'loanNumber' | 'bankCode'>[];
  parts: readonly Part[];
}

function* alertsToday({ user, loans, parts }: WatchedHousehold, today: Day): Generator<Alert & AboutLoan> {
  const isSoon = (day: Day) => daysBetween(today, day) <= SCORE_RULES.bindingEndsWithinDays;
  for (const loan of loans) {
    const part = partOf(loan, parts);
    if (!part) continue;
    const { rate: from, rateDate, discount } = part.loan;
    const [bindingEnd, discountEnd] = [part.fixedUntil, discountUntil(part, today)];

    if (user.notifyFixedAdvice && bindingEnd && isSoon(bindingEnd))
      yield { type: 'consider_fixed', ...aboutLoan(loan, loans), bindingEnd };
    if (user.notifyRateChange && discount && discountEnd && isSoon(discountEnd))
      yield { type: 'discount_ends', ...aboutLoan(loan, loans), discountEnd, discount };
    // A bank tells of its own loans' rates.
    if (user.notifyRateChange && isTyped(loan) && rateHasMoved(part))
      yield {
        type: 'rate_change',
        ...aboutLoan(loan, loans),
        from,
        to: fromThousandths(part.rate),
        rateDate,
      };
  }
}

/** The alerts that time has brought and that have not been sent. */
export async function dueAlerts(db: Db, households: readonly WatchedHousehold[], today: Day) {
  const holding = households.flatMap((household) =>
    Array.from(alertsToday(household, today), (alert) => ({
      userId: household.user.id,
      alert,
      day: dayOf(alert),
    })),
  );
  if (holding.length === 0) return [];
  const sent = await db
    .selectFrom('notifications')
    .select(['type', 'loanId', 'day'])
    .where('userId', 'in', [...new Set(holding.map(({ userId }) => userId))])
    .where('day', 'is not', null)
    .execute();
  const sentKeys = new Set(sent.map(({ type, loanId, day }) => `${type} ${loanId} ${day}`));
  return holding.filter(({ alert, day }) => !sentKeys.has(`${alert.type} ${alert.loanId} ${day}`));
}
