import { INTEREST_UNITS_PER_KRONA, round, sumOf, toThousandths } from '../arithmetic';
import { calendarMonthsApart } from '../day';
import { matchKey } from '../lenders';
import type { Offer } from '../schemas';
import type { Day, LoanTerms, MarketRate } from '../types';
import { WHOLE_MARKET } from './latest';

const OFFER_FRESH_FOR_MONTHS = 12;

/** Each named lender's latest floating average, if it is recent enough to offer. */
export function lenderAverages(rates: readonly MarketRate[], today: Day): MarketRate[] {
  const latest = new Map<string, MarketRate>();
  for (const row of rates) {
    if (row.lender === WHOLE_MARKET || row.term !== 'floating' || row.date > today) continue;
    const key = matchKey(row.lender);
    if (row.date >= (latest.get(key)?.date ?? '')) latest.set(key, row);
  }
  return [...latest.values()].filter(
    ({ date }) => calendarMonthsApart(date, today) <= OFFER_FRESH_FOR_MONTHS,
  );
}

/** Parts move together, so a switch takes every loan that is not at that lender already. */
export const loansToMove = <Loan extends LoanTerms>(loans: readonly Loan[], lender: string): Loan[] =>
  loans.filter((loan) => matchKey(loan.lender ?? '') !== matchKey(lender));

/** The lenders whose average would save something, largest saving first. */
export function switchOffers(loans: readonly LoanTerms[], averages: readonly MarketRate[]): Offer[] {
  return averages
    .map(({ lender, rate, date }) => {
      const gap = (loan: LoanTerms) => loan.balance * (toThousandths(loan.rate) - toThousandths(rate));
      const savingPerYear = round(sumOf(loansToMove(loans, lender), gap) / INTEREST_UNITS_PER_KRONA);
      return { lender, rate, date, savingPerYear };
    })
    .filter(({ savingPerYear }) => savingPerYear > 0)
    .sort((a, b) => b.savingPerYear - a.savingPerYear);
}
