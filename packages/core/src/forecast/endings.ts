import { daysAfter } from '../day';
import type { Setting } from '../facts';
import type { Timeline } from '../loans/on-day';
import { balanceOf, discountUntil, interestSaved, type Part } from '../loans/part';
import { scoreTotals } from '../score/score';
import { monthlyCostOf, totalsOf } from '../score/totals';
import type { Day } from '../types';

/** The last day of one or more bindings or discounts. Its figures keep that day's balances. */
export interface Ending {
  date: Day;
  kind: 'binding-ends' | 'discount-ends';
  /** The balance of the parts that end, or whose rate changes with them. */
  amount: number;
  /** These three compare the next day with this one. */
  savingPerYear: number;
  costPerMonth: number;
  points: number;
  /** The next day's total. */
  score: number;
  /** The parts that end or change, on their last day and the day after. */
  changes: { before: Part; after: Part; ends: boolean }[];
}

/** The last day of the part's binding, or else of its discount. */
export const lastDayOfTerms = (part: Part, day: Day): Day | null =>
  part.fixedUntil ?? discountUntil(part, day);

/** The days from `today` on when something ends, in order. */
export function endingDays(parts: readonly Part[], today: Day): Day[] {
  const days: Day[] = [];
  for (const part of parts) {
    const day = lastDayOfTerms(part, today);
    if (day && !days.includes(day)) days.push(day);
  }
  return days.sort();
}

/** Null when what would have ended is paid off by then. */
function endingOn(date: Day, timeline: Timeline, setting: Setting): Ending | null {
  const [lastDay, nextDay] = [timeline(date), timeline(daysAfter(date, 1), date)];
  const changes = lastDay
    .map((before, at) => ({
      before,
      after: nextDay[at] ?? before,
      ends: lastDayOfTerms(before, date) === date,
    }))
    .filter(({ before, after, ends }) => ends || before.rate !== after.rate);
  if (!changes.some(({ ends }) => ends)) return null;

  const [totalsBefore, totalsAfter] = [totalsOf(lastDay), totalsOf(nextDay)];
  const score = scoreTotals(totalsAfter, setting).total;
  return {
    date,
    kind: changes.some(({ before }) => before.fixedUntil === date) ? 'binding-ends' : 'discount-ends',
    amount: balanceOf(changes.map(({ before }) => before)),
    savingPerYear: interestSaved(lastDay, nextDay),
    costPerMonth: monthlyCostOf(totalsAfter) - monthlyCostOf(totalsBefore),
    points: score - scoreTotals(totalsBefore, setting).total,
    score,
    changes,
  };
}

export function endingsOn(days: readonly Day[], timeline: Timeline, setting: Setting): Ending[] {
  return days.flatMap((day) => endingOn(day, timeline, setting) ?? []);
}
