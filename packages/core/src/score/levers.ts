import { fromThousandths, round } from '../arithmetic';
import type { Change } from './change';
import { type Mortgage, withChange } from './standing';

/** The mean rate of what is not fixed once the change is made, or the market's if there is none. */
export function floatingRateAfter(mortgage: Mortgage, change: Change): number {
  const { balance, interest } = withChange(mortgage, { ...change, fixMore: 0 }).totals.unfixed;
  const unchanged =
    balance === 0 ? mortgage.input.market.floating : fromThousandths(round(interest / balance));
  return change.floatingRate ?? unchanged;
}

export const fixedShareAfter = (mortgage: Mortgage, change: Change): number =>
  (withChange(mortgage, change).totals.fixed.balance * 100) / mortgage.totals.debt;

/** The change, with as much fixed or floated as brings the fixed share to `percent`. */
export function withFixedShare(mortgage: Mortgage, change: Change, percent: number): Change {
  const fixed = withChange(mortgage, { ...change, fixMore: 0, floatMore: 0 }).totals.fixed.balance;
  const gap = Math.ceil((mortgage.totals.debt * percent) / 100) - fixed;
  return { ...change, fixMore: Math.max(0, gap), floatMore: Math.max(0, -gap) };
}
