import { round, sumOf, toThousandths } from '../arithmetic';
import { daysBetween } from '../day';
import type { Day, LoanTerms, Market } from '../types';
import { SCORE_RULES } from './rules';

/** An ended part's binding has passed: it keeps its stored rate but no longer counts as fixed. */
export type PartKind = 'fixed' | 'floating' | 'ended';

/** A loan as it stands today. Rates are in thousandths. */
export interface Part {
  loan: LoanTerms;
  kind: PartKind;
  balance: number;
  rate: number;
  /** What the market charges for a binding with as many days left. */
  marketRate: number;
  /** 0 unless the part is fixed. */
  daysLeft: number;
}

const TERM_DAYS = [
  ['floating', SCORE_RULES.bindingEndsWithinDays],
  ['1y', 365],
  ['3y', 1095],
  ['5y', 1825],
] as const;

/** Straight lines between the published terms, so that no day brings a jump. */
function marketRateFor(daysLeft: number, market: Market): number {
  let previousDays = 0;
  let previousRate = toThousandths(market.floating);
  for (const [term, days] of TERM_DAYS) {
    const rate = toThousandths(market[term]);
    if (daysLeft <= days) {
      return (
        previousRate + round(((rate - previousRate) * (daysLeft - previousDays)) / (days - previousDays))
      );
    }
    previousDays = days;
    previousRate = rate;
  }
  return previousRate;
}

export function kindOf(
  { rateType, bindingEnd }: Pick<LoanTerms, 'rateType' | 'bindingEnd'>,
  today: Day,
): PartKind {
  if (rateType === 'floating') return 'floating';
  return bindingEnd !== null && bindingEnd >= today ? 'fixed' : 'ended';
}

export function toPart(loan: LoanTerms, today: Day, market: Market): Part {
  const kind = kindOf(loan, today);
  const daysLeft = kind === 'fixed' && loan.bindingEnd ? daysBetween(today, loan.bindingEnd) : 0;
  const marketRate = marketRateFor(daysLeft, market);
  return { loan, kind, balance: loan.balance, rate: toThousandths(loan.rate), marketRate, daysLeft };
}

/** How far above the market, in thousandths, a floating rate is worth a call to the bank. */
const WORTH_NEGOTIATING = 50;

export const isDear = (part: Part): boolean =>
  part.kind === 'floating' && part.rate - part.marketRate >= WORTH_NEGOTIATING;

export const endsWithin = (part: Part, days: number): boolean =>
  part.kind === 'fixed' && part.daysLeft <= days;

export const balanceOf = (parts: readonly Pick<Part, 'balance'>[]): number =>
  sumOf(parts, ({ balance }) => balance);
