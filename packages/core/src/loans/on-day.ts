import { round, toThousandths } from '../arithmetic';
import { dayNumber, monthNumber } from '../day';
import type { MortgageFacts, StatedLoan } from '../facts';
import { SCORE_RULES } from '../score/rules';
import type { Day, Market } from '../types';
import { marketRateFor } from './market-rate';
import {
  balanceOf,
  drawDown,
  floats,
  interestUnitsOf,
  type Part,
  withinRateLimits,
  withoutCleared,
} from './part';

/** A loan with its dates as numbers, read once for all the days that are asked about. */
interface DatedLoan {
  loan: StatedLoan;
  balanceMonth: number;
  rateDay: number;
  /** The last day of the binding or discount that the stated rate belongs to, if it does to one. */
  bindingDay: number | null;
  discountDay: number | null;
}

/** A rate that was stated after an ending is the rate that followed it. */
const lastDayOf = (end: Day | null, { rateDate }: StatedLoan) =>
  end && end >= rateDate ? dayNumber(end) : null;

const withDates = (loan: StatedLoan): DatedLoan => ({
  loan,
  balanceMonth: monthNumber(loan.balanceDate),
  rateDay: dayNumber(loan.rateDate),
  bindingDay: loan.rateType === 'fixed' ? lastDayOf(loan.bindingEnd, loan) : null,
  discountDay: loan.rateType === 'floating' && loan.discount ? lastDayOf(loan.discountEnd, loan) : null,
});

/**
 * The part after its own payments, which can take its balance below 0. An ended binding's rate is filled in once
 * the balances are known.
 */
function partOn(day: number, month: number, dated: DatedLoan, market: Market): Part {
  const { loan, balanceMonth, rateDay, bindingDay, discountDay } = dated;
  const payment = loan.monthlyAmortization ?? 0;
  const floatingAverage = toThousandths(market.floating);
  const part: Part = {
    loan,
    balance: loan.balance - payment * Math.max(0, month - balanceMonth),
    rate: toThousandths(loan.rate),
    estimate: null,
    fixedUntil: null,
    daysLeft: 0,
    marketRate: floatingAverage,
    payment,
    paymentUnknown: loan.monthlyAmortization === null || loan.amortizationIncomplete === true,
  };
  if (bindingDay !== null && bindingDay >= day) {
    part.fixedUntil = loan.bindingEnd;
    part.daysLeft = bindingDay - day;
    part.marketRate = marketRateFor(part.daysLeft, market);
  } else if (bindingDay !== null) {
    part.estimate = 'binding-ended';
  } else {
    if (day - rateDay > SCORE_RULES.statedRateHoldsDays) {
      part.estimate = 'aged';
      part.rate += floatingAverage - toThousandths(loan.marketThen ?? market.floating);
    }
    if (discountDay !== null && discountDay < day) {
      part.estimate = 'discount-ended';
      part.rate += toThousandths(loan.discount ?? 0);
    }
    part.rate = withinRateLimits(part.rate);
  }
  return part;
}

/**
 * Pays again from the stated balances, with what exceeds a part coming off the others. The same parts pay in every
 * month between two statements, so each such stretch is paid at once.
 */
function payWithExcess(month: number, parts: readonly Part[]): void {
  const statedIn = (part: Part) => monthNumber(part.loan.balanceDate);
  const starts = [...new Set(parts.map(statedIn))].filter((start) => start < month).sort((a, b) => a - b);
  for (const part of parts) part.balance = part.loan.balance;
  starts.forEach((start, at) => {
    const months = (starts[at + 1] ?? month) - start;
    const paying = parts.filter((part) => statedIn(part) <= start);
    let excess = 0;
    for (const part of paying) {
      const paid = Math.min(part.balance, part.payment * months);
      excess += part.payment * months - paid;
      part.balance -= paid;
    }
    drawDown(paying, excess);
  });
}

const hasEnded = ({ estimate }: Part) => estimate === 'binding-ended';

/** An ended binding floats at what the same lender charges for the household's other floating parts. */
function priceEndedBindings(parts: readonly Part[]): void {
  const rates = new Map<string, number>();
  for (const ended of parts.filter(hasEnded)) {
    const { lender } = ended.loan;
    if (!rates.has(lender)) {
      const others = parts.filter((part) => floats(part) && !hasEnded(part) && part.loan.lender === lender);
      rates.set(
        lender,
        others.length > 0 ? round(interestUnitsOf(others) / balanceOf(others)) : ended.marketRate,
      );
    }
    ended.rate = rates.get(lender) ?? ended.marketRate;
  }
}

/** The open parts on `day`. With `paidThrough` they keep that day's balances, so that rates can move alone. */
export type Timeline = (day: Day, paidThrough?: Day) => Part[];

/** The one way from stated loans to figures. */
export function timelineOf({ loans, market }: Pick<MortgageFacts, 'loans' | 'market'>): Timeline {
  const datedLoans = loans.map(withDates);
  return (day, paidThrough = day) => {
    const [number, month] = [dayNumber(day), monthNumber(paidThrough)];
    const parts = datedLoans.map((loan) => partOn(number, month, loan, market));
    if (parts.some(({ balance }) => balance < 0)) payWithExcess(month, parts);
    const open = withoutCleared(parts);
    if (open.some(hasEnded)) priceEndedBindings(open);
    return open;
  };
}

export const partsToday = (facts: Pick<MortgageFacts, 'today' | 'loans' | 'market'>): Part[] =>
  timelineOf(facts)(facts.today);
