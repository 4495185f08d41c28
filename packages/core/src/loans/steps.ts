import { toThousandths } from '../arithmetic';
import { daysAfter } from '../day';
import type { Setting } from '../facts';
import { TERM_DAYS } from './market-rate';
import {
  balanceOf,
  drawDown,
  floats,
  isDear,
  isFixed,
  type Part,
  withinRateLimits,
  withoutCleared,
} from './part';

/** The steps to try, in the order in which they are made. Amounts are kronor. */
export interface Plan {
  /** Every floating part that is dearer than the market's average gets it. */
  match?: boolean;
  /** Fixed debt that floats at the market's average instead. */
  float?: number;
  /** Floating debt that is fixed for a year. */
  fix?: number;
  /** The rate, in percent, of all that still floats. */
  floatingRate?: number;
  /** Paid now. */
  pay?: number;
  /** Added to the monthly payment. Negative for less. */
  amortize?: number;
}

type Prices = Pick<Setting, 'today' | 'market'>;

const matchMarket = (parts: readonly Part[]): Part[] =>
  parts.map((part) => (isDear(part) ? { ...part, rate: part.marketRate } : part));

/** Gives `amount` of `from` new terms, splitting the last part that it takes. The payment stays behind. */
function convert(
  parts: readonly Part[],
  from: Part[],
  amount: number,
  terms: (part: Part) => Partial<Part>,
): Part[] {
  const remains = new Map(from.map((part) => [part, { balance: part.balance }]));
  drawDown([...remains.values()], amount);
  const converted: Part[] = [];
  const splitOff: Part[] = [];
  for (const part of parts) {
    const balance = remains.get(part)?.balance ?? part.balance;
    if (balance === part.balance) converted.push(part);
    else if (balance === 0) converted.push({ ...part, ...terms(part) });
    else {
      converted.push({ ...part, balance });
      splitOff.push({
        ...part,
        ...terms(part),
        balance: part.balance - balance,
        payment: 0,
        paymentUnknown: false,
      });
    }
  }
  return converted.concat(splitOff);
}

function fixForAYear(parts: readonly Part[], amount: number, { today, market }: Prices): Part[] {
  const daysLeft = TERM_DAYS['1y'];
  const fixedUntil = daysAfter(today, daysLeft);
  const marketRate = toThousandths(market['1y']);
  return convert(parts, parts.filter(floats), amount, (part) => ({
    fixedUntil,
    daysLeft,
    marketRate,
    rate: withinRateLimits(part.rate + marketRate - part.marketRate),
  }));
}

/** The bindings that end soonest go first. */
function letFloat(parts: readonly Part[], amount: number, { market }: Prices): Part[] {
  const rate = toThousandths(market.floating);
  const fixed = parts.filter(isFixed).sort((a, b) => a.daysLeft - b.daysLeft);
  return convert(parts, fixed, amount, () => ({ fixedUntil: null, daysLeft: 0, marketRate: rate, rate }));
}

/** Floating parts first, since they cost nothing to pay off, and the dearest first among each kind. */
export const inPayingOrder = (parts: readonly Part[]): Part[] =>
  [...parts].sort((a, b) => Number(isFixed(a)) - Number(isFixed(b)) || b.rate - a.rate);

function payOff(parts: readonly Part[], amount: number): Part[] {
  const paid = parts.map((part) => ({ ...part }));
  drawDown(inPayingOrder(paid), amount);
  return withoutCleared(paid);
}

/** More goes on the first part that is amortized already, as banks do. Less comes off in list order. */
function amortize(parts: readonly Part[], change: number): Part[] {
  const payer = parts.find(({ payment }) => payment > 0) ?? parts[0];
  let left = change;
  return parts.map((part) => {
    const added = change > 0 ? (part === payer ? change : 0) : Math.max(left, -part.payment);
    left -= added;
    return { ...part, payment: part.payment + added, paymentUnknown: false };
  });
}

/** Cards and What if try everything through this. It gives parts, so one plan can follow another. */
export function applyPlan(parts: readonly Part[], plan: Plan, prices: Prices): readonly Part[] {
  let after = parts;
  if (plan.match) after = matchMarket(after);
  if (plan.float) after = letFloat(after, plan.float, prices);
  if (plan.fix) after = fixForAYear(after, plan.fix, prices);
  if (plan.floatingRate !== undefined) {
    const rate = toThousandths(plan.floatingRate);
    after = after.map((part) => (floats(part) ? { ...part, rate } : part));
  }
  if (plan.pay) after = payOff(after, plan.pay);
  if (plan.amortize !== undefined) after = amortize(after, plan.amortize);
  return after;
}

/** What to fix or float for `percent` of the debt to be fixed. */
export function planForFixedShare(parts: readonly Part[], percent: number): Pick<Plan, 'fix' | 'float'> {
  const wanted = Math.ceil((balanceOf(parts) * percent) / 100);
  const gap = wanted - balanceOf(parts.filter(isFixed));
  return { fix: Math.max(0, gap), float: Math.max(0, -gap) };
}

/** Every floating rate is so many percentage points higher, with no upper bound. */
export const withRatesRisen = (parts: readonly Part[], percentagePoints: number): Part[] =>
  parts.map((part) => (floats(part) ? { ...part, rate: part.rate + toThousandths(percentagePoints) } : part));

export const withAllAt = (parts: readonly Part[], rate: number): Part[] =>
  parts.map((part) => ({ ...part, rate: toThousandths(rate) }));
