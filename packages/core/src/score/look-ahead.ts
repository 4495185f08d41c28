import { monthsAfter } from '../day';
import type { Day } from '../types';
import type { Change } from './change';
import { balanceOf } from './parts';
import { type Mortgage, type Standing, standingOf, withChange } from './standing';

const MONTHS_AHEAD = 12;

export interface BindingEnd {
  day: Day;
  /** The debt whose binding ends on that day. */
  balance: number;
  /** That binding and all earlier ones are over. */
  change: Change;
  after: Standing;
}

/** Today's standing once each binding of the next twelve months has ended and floats at today's average. */
export function lookAhead(mortgage: Mortgage): BindingEnd[] {
  const horizon = monthsAfter(mortgage.input.today, MONTHS_AHEAD);
  const fixed = mortgage.parts.filter(({ kind }) => kind === 'fixed');
  const days = new Map(fixed.map(({ loan, daysLeft }) => [loan.bindingEnd ?? horizon, daysLeft]));
  return [...days]
    .filter(([day]) => day <= horizon)
    .sort(([, a], [, b]) => a - b)
    .map(([day, daysLeft]) => {
      const change = { bindingsEndWithinDays: daysLeft };
      const balance = balanceOf(fixed.filter((part) => part.daysLeft === daysLeft));
      return { day, balance, change, after: standingOf(withChange(mortgage, change)) };
    });
}
