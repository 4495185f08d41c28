import { round, toThousandths } from '../arithmetic';
import { dayNumber, monthNumber } from '../day';
import type { MortgageFacts, StatedLoan } from '../facts';
import { SCORE_RULES } from '../score/rules';
import type { Day, Market } from '../types';
import { marketRateFor } from './market-rate';
import { drawDown, type Part, withinRateLimits, withoutCleared } from './part';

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

const dated = (loan: StatedLoan): DatedLoan => ({
  loan,
  balanceMonth: monthNumber(loan.balanceDate),
  rateDay: dayNumber(loan.rateDate),
  bindingDay: loan.rateType === 'fixed' ? lastDayOf(loan.bindingEnd, loan) : null,
  discountDay: loan.rateType === 'floating' && loan.discount ? lastDayOf(loan.discountEnd, loan) : null,
});

/** The part with its stated balance. An ended binding's rate is filled in once the balances are known. */
function pricedOn(day: number, { loan, rateDay, bindingDay, discountDay }: DatedLoan, market: Market): Part {
  const floatingAverage = toThousandths(market.floating);
  const part: Part = {
    loan,
    balance: loan.balance,
    rate: toThousandths(loan.rate),
    estimate: null,
    fixedUntil: null,
    daysLeft: 0,
    marketRate: floatingAverage,
    payment: loan.monthlyAmortization ?? 0,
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
 * Makes the payments up to and including the turn into `month`. The same parts pay in every month between two
 * statements, so each such stretch is paid at once.
 */
function payThrough(month: number, parts: Part[], loans: readonly DatedLoan[], statedIn: readonly number[]) {
  statedIn.forEach((from, at) => {
    const months = Math.min(month, statedIn[at + 1] ?? month) - from;
    if (months <= 0) return;
    const isPaying = (_: Part, index: number) => (loans[index]?.balanceMonth ?? month) <= from;
    const paying = at === statedIn.length - 1 ? parts : parts.filter(isPaying);
    let excess = 0;
    for (const part of paying) {
      const paid = Math.min(part.balance, part.payment * months);
      excess += part.payment * months - paid;
      part.balance -= paid;
    }
    if (excess > 0) drawDown(paying, excess);
  });
}

/** An ended binding floats at what the same lender charges for the household's other floating parts. */
function priceEndedBindings(parts: readonly Part[]): void {
  const rateAt = (lender: string, otherwise: number) => {
    let [balance, interest] = [0, 0];
    for (const part of parts) {
      if (part.fixedUntil !== null || part.estimate === 'binding-ended' || part.loan.lender !== lender)
        continue;
      balance += part.balance;
      interest += part.balance * part.rate;
    }
    return balance > 0 ? round(interest / balance) : otherwise;
  };
  for (const part of parts)
    if (part.estimate === 'binding-ended') part.rate = rateAt(part.loan.lender, part.marketRate);
}

/** The open parts on `day`. With `paidThrough` they keep that day's balances, so that rates can move alone. */
export type Timeline = (day: Day, paidThrough?: Day) => Part[];

/** The one way from stated loans to figures. */
export function timelineOf({ loans, market }: Pick<MortgageFacts, 'loans' | 'market'>): Timeline {
  const datedLoans = loans.map(dated);
  const statedIn: number[] = [];
  for (const { balanceMonth } of datedLoans)
    if (!statedIn.includes(balanceMonth)) statedIn.push(balanceMonth);
  statedIn.sort((a, b) => a - b);

  return (day, paidThrough = day) => {
    const number = dayNumber(day);
    const parts = datedLoans.map((loan) => pricedOn(number, loan, market));
    payThrough(monthNumber(paidThrough), parts, datedLoans, statedIn);
    const open = withoutCleared(parts);
    priceEndedBindings(open);
    return open;
  };
}

export const partsToday = (facts: Pick<MortgageFacts, 'today' | 'loans' | 'market'>): Part[] =>
  timelineOf(facts)(facts.today);
