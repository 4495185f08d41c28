import { monthsAfter } from '../day';
import { TERM_DAYS } from '../loans/market-rate';
import { balanceOf, bindingEndsOf, type Part } from '../loans/part';
import { monthlyInterestAt, monthlyInterestOf, totalsOf } from '../score/totals';
import { type Day, FIXED_TERMS, type FixedTerm, type Market, type Term } from '../types';

const TERM_MONTHS: Record<FixedTerm, number> = { '1y': 12, '3y': 36, '5y': 60 };

/** The money that a choice between fixed and floating is about. */
export interface Stake {
  parts: Part[];
  amount: number;
  monthlyInterest: number;
  /** None of it can be fixed anew for more than three months. */
  isFarOff: boolean;
  /** The last of the household's other bindings, and the shortest term that would end after it. */
  outlasts: { day: Day; from: FixedTerm } | null;
}

/** That loan if it is open. Else what floats or will within three months, or failing that what is free first. */
export function stakeOf(all: readonly Part[], today: Day, loanId?: string): Stake | null {
  if (all.length === 0) return null;
  const within = Math.max(TERM_DAYS.floating, Math.min(...all.map(({ daysLeft }) => daysLeft)));
  const named = all.filter(({ loan }) => loan.id === loanId);
  const parts = named.length > 0 ? named : all.filter(({ daysLeft }) => daysLeft <= within);

  const start = bindingEndsOf(parts).at(-1) ?? today;
  const day = bindingEndsOf(all.filter((part) => !parts.includes(part))).at(-1);
  const from = day && FIXED_TERMS.find((term) => monthsAfter(start, TERM_MONTHS[term]) > day);
  return {
    parts,
    amount: balanceOf(parts),
    monthlyInterest: monthlyInterestOf(totalsOf(parts)),
    isFarOff: parts.every(({ daysLeft }) => daysLeft > TERM_DAYS.floating),
    outlasts: day && from ? { day, from } : null,
  };
}

/** A month's interest on `amount` for a term, and how much more that is than floating. */
export function termCost(amount: number, rates: Market, term: Term) {
  const perMonth = monthlyInterestAt(amount, rates[term]);
  return { perMonth, overFloating: perMonth - monthlyInterestAt(amount, rates.floating) };
}
