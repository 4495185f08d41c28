import { daysAfter } from '../day';
import type { Setting } from '../facts';
import type { Timeline } from '../loans/on-day';
import { balanceOf, discountUntil, interestSaved, isFixed, type Part } from '../loans/part';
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

/** The days from `today` and before `until` on which something ends, in order. */
function endingDays(parts: readonly Part[], today: Day, until: Day): Day[] {
  const days: Day[] = [];
  for (const part of parts) {
    const day = lastDayOfTerms(part, today);
    if (day && day < until && !days.includes(day)) days.push(day);
  }
  return days.sort();
}

/** Null when what would have ended is paid off by then. */
function endingOn(date: Day, timeline: Timeline, setting: Setting): Ending | null {
  const [lastDay, nextDay] = [timeline(date), timeline(daysAfter(date, 1), date)];
  const changes: Ending['changes'] = [];
  lastDay.forEach((before, at) => {
    const after = nextDay[at] ?? before;
    const ends = lastDayOfTerms(before, date) === date;
    if (ends || before.rate !== after.rate) changes.push({ before, after, ends });
  });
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

/** `parts` are today's. */
export const endingsBefore = (
  until: Day,
  parts: readonly Part[],
  timeline: Timeline,
  setting: Setting,
): Ending[] =>
  endingDays(parts, setting.today, until).flatMap((day) => endingOn(day, timeline, setting) ?? []);

/** The first of each kind, which is all that the cards need. */
export function firstEndingsBefore(
  until: Day,
  parts: readonly Part[],
  timeline: Timeline,
  setting: Setting,
): Ending[] {
  const first: Ending[] = [];
  const isFound = (kind: Ending['kind']) => first.some((ending) => ending.kind === kind);
  for (const day of endingDays(parts, setting.today, until)) {
    const couldBeFirst = (part: Part) =>
      lastDayOfTerms(part, day) === day && !isFound(isFixed(part) ? 'binding-ends' : 'discount-ends');
    const ending = parts.some(couldBeFirst) ? endingOn(day, timeline, setting) : null;
    if (ending && !isFound(ending.kind)) first.push(ending);
  }
  return first;
}
