import { INTEREST_UNITS_PER_KRONA, round } from '../arithmetic';
import { calendarMonthsApart } from '../day';
import { matchKey } from '../lenders';
import { balanceOf, floats, interestSaved, isFixed, type Part } from '../loans/part';
import { withAllAt } from '../loans/steps';
import type { Offer } from '../schemas';
import type { Day, MarketRate } from '../types';
import { ratesAreOld, WHOLE_MARKET } from './latest';

const OFFER_FRESH_FOR_MONTHS = 12;
const MONTHS_BETWEEN_RESETS = 3;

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

/** A lender's average is old, or so far behind the market's that a floating rate has been reset since. */
export const isDatedAverage = (month: Day, today: Day, marketMonth: Day): boolean =>
  ratesAreOld(month, today) || calendarMonthsApart(month, marketMonth) >= MONTHS_BETWEEN_RESETS;

/** Parts move together, so a switch takes every loan that is not at that lender already. */
export const partsToMove = (parts: readonly Part[], lender: string): Part[] =>
  parts.filter(({ loan }) => matchKey(loan.lender) !== matchKey(lender));

/** Kronor a year that the parts would save at `rate`. Negative for a cost. */
export const savingAt = (parts: readonly Part[], rate: number): number =>
  interestSaved(parts, withAllAt(parts, rate));

/** The lenders whose average would save something, largest saving first. */
export function switchOffers(parts: readonly Part[], averages: readonly MarketRate[]): Offer[] {
  return averages
    .map(({ lender, rate, date }) => ({
      lender,
      rate,
      date,
      savingPerYear: savingAt(partsToMove(parts, lender), rate),
    }))
    .filter(({ savingPerYear }) => savingPerYear > 0)
    .sort((a, b) => b.savingPerYear - a.savingPerYear);
}

/** Moving a fixed part before it is free pays only if the bank's fee is under this. 0 when it cannot pay. */
export const highestFeeThatPays = ({ balance, rate, marketRate, daysLeft }: Part): number =>
  Math.max(0, round((balance * (rate - marketRate) * daysLeft) / (INTEREST_UNITS_PER_KRONA * 365)));

/** The debt that a switch moves and its saving, for the floating and the fixed parts. The savings add up to the offer's. */
export function splitOfSwitch(parts: readonly Part[], { lender, rate }: Pick<Offer, 'lender' | 'rate'>) {
  const moved = partsToMove(parts, lender);
  const floating = moved.filter(floats);
  const saving = savingAt(floating, rate);
  return {
    debt: balanceOf(moved),
    floating: { debt: balanceOf(floating), saving },
    fixed: { debt: balanceOf(moved.filter(isFixed)), saving: savingAt(moved, rate) - saving },
  };
}

export type NoOfferReason =
  | { kind: 'no-rates' }
  | { kind: 'none-cheaper'; lenders: string[] }
  /** The floating parts alone would gain by `offer`, but the fixed ones would lose more. */
  | { kind: 'cheap-binding'; offer: Offer; floating: Part[] };

/** Why `switchOffers` gives none. */
export function whyNoOffer(parts: readonly Part[], averages: readonly MarketRate[]): NoOfferReason {
  const others = averages.filter(({ lender }) => partsToMove(parts, lender).length > 0);
  if (others.length === 0) return { kind: 'no-rates' };
  const floating = parts.filter(floats);
  const [offer] = switchOffers(floating, others);
  if (!offer) return { kind: 'none-cheaper', lenders: others.map(({ lender }) => lender) };
  return { kind: 'cheap-binding', offer, floating: partsToMove(floating, offer.lender) };
}
