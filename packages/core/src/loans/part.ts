import { clamp, fromThousandths, INTEREST_UNITS_PER_KRONA, round, sumOf, toThousandths } from '../arithmetic';
import type { StatedLoan } from '../facts';
import { LIMITS } from '../limits';
import { ADVICE_THRESHOLDS } from '../score/rules';
import type { Day } from '../types';

/** Why a rate is an estimate. One whose discount has ended may have aged too. */
export type RateEstimate = 'binding-ended' | 'discount-ended' | 'aged';

/** A loan as it stands on a day, which is all that the arithmetic takes. Rates are in thousandths. */
export interface Part {
  /** Two parts share one after a step has split it. */
  loan: StatedLoan;
  balance: number;
  rate: number;
  estimate: RateEstimate | null;
  /** The binding's last day. Null while the part floats. */
  fixedUntil: Day | null;
  /** 0 while the part floats. */
  daysLeft: number;
  /** What the market charges for a binding with as many days left. */
  marketRate: number;
  /** The known amortization a month, with that of the parts that have handed theirs on. */
  payment: number;
  paymentUnknown: boolean;
}

export const isFixed = (part: Part): boolean => part.fixedUntil !== null;
export const floats = (part: Part): boolean => part.fixedUntil === null;
export const isEstimated = (part: Part): boolean => part.estimate !== null;

export const isDear = (part: Part): boolean =>
  floats(part) && part.rate - part.marketRate >= ADVICE_THRESHOLDS.dearRate;

/** The estimate lies far enough from the stated rate to tell the user. */
export const rateHasMoved = ({ rate, loan }: Part): boolean =>
  Math.abs(rate - toThousandths(loan.rate)) >= ADVICE_THRESHOLDS.rateMoved;

/** The last day of a discount that the part still has on `day`. */
export const discountUntil = ({ loan, fixedUntil }: Part, day: Day): Day | null =>
  fixedUntil === null &&
  loan.rateType === 'floating' &&
  loan.discount &&
  loan.discountEnd &&
  loan.discountEnd >= day
    ? loan.discountEnd
    : null;

export const balanceOf = (parts: readonly Pick<Part, 'balance'>[]): number =>
  sumOf(parts, ({ balance }) => balance);

/** A year's interest in kronor times thousandths, which is exact. */
export const interestUnitsOf = (parts: readonly Part[]): number =>
  sumOf(parts, ({ balance, rate }) => balance * rate);

/** The parts' rate weighted by balance, in percent. Null for no parts. */
export const meanRateOf = (parts: readonly Part[]): number | null =>
  parts.length === 0 ? null : fromThousandths(interestUnitsOf(parts) / balanceOf(parts));

/** Earliest first. */
export const bindingEndsOf = (parts: readonly Part[]): Day[] =>
  parts.flatMap(({ fixedUntil }) => fixedUntil ?? []).sort();

/** Kronor a year, before tax relief. Negative for a cost. */
export const interestSaved = (before: readonly Part[], after: readonly Part[]): number =>
  round((interestUnitsOf(before) - interestUnitsOf(after)) / INTEREST_UNITS_PER_KRONA);

export const withinRateLimits = (rate: number): number =>
  clamp(rate, toThousandths(LIMITS.rate.min), toThousandths(LIMITS.rate.max));

/** Takes `amount` from the parts in the given order, and leaves what they cannot cover. Changes them. */
export function drawDown(parts: readonly { balance: number }[], amount: number): void {
  let left = amount;
  for (const part of parts) {
    const taken = Math.min(left, part.balance);
    part.balance -= taken;
    left -= taken;
  }
}

/** The parts that have a balance. The first of them takes over the others' payments, and is changed. */
export function withoutCleared(parts: Part[]): Part[] {
  if (parts.every(({ balance }) => balance > 0)) return parts;
  const open = parts.filter(({ balance }) => balance > 0);
  const [heir] = open;
  for (const { balance, payment, paymentUnknown } of parts) {
    if (!heir || balance > 0) continue;
    heir.payment += payment;
    heir.paymentUnknown ||= paymentUnknown;
  }
  return open;
}
