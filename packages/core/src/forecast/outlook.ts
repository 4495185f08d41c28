import { daysAfter, daysBetween, monthStartAfter } from '../day';
import type { MortgageFacts } from '../facts';
import { timelineOf } from '../loans/on-day';
import { scoreOf } from '../score/figures';
import { subScoreMoves } from '../score/points';
import { SCORE_RULES } from '../score/rules';
import type { Day } from '../types';
import type { Ending } from './endings';
import { type Forecast, FORECAST_MONTHS, type ForecastEvent, type ForecastMonth } from './forecast';

export const isEnding = (event: ForecastEvent): event is Ending => 'changes' in event;

/** The month in which the last payment is made, if the forecast reaches it. */
export function paidOffIn({ months }: Forecast): Day | null {
  const last = months.at(-1);
  return last && months.length <= FORECAST_MONTHS ? monthStartAfter(last.date, 1) : null;
}

/** The month that says most: the dearest if the cost rises, else the one after its largest drop, else the last. */
export function tellingMonth({ months, events }: Forecast): ForecastMonth | undefined {
  const dearest = months.reduce((most, month) => (month.monthlyCost > most.monthlyCost ? month : most));
  if (dearest !== months[0]) return dearest;
  const [drop] = events
    .filter(isEnding)
    .filter(({ costPerMonth }) => costPerMonth < 0)
    .sort((a, b) => a.costPerMonth - b.costPerMonth);
  return (drop && months.find(({ date }) => date > drop.date)) ?? months.at(-1);
}

export interface Turn extends Omit<ForecastMonth, 'totalDebt'> {
  isEvent: boolean;
}

/** The forecast's months, with a step between them on the day of each ending. */
export function turnsOf({ months, events }: Forecast): Turn[] {
  return months.flatMap(({ date, monthlyCost, score }, at) => {
    const next = months[at + 1]?.date ?? monthStartAfter(date, 1);
    const own = events.filter((event) => event.date >= date && event.date < next);
    let reached: Turn = { date, monthlyCost, score, isEvent: !own.every(isEnding) };
    const turns = [reached];
    for (const ending of own.filter(isEnding)) {
      const before = { ...reached, date: ending.date, isEvent: false };
      reached = {
        date: ending.date,
        monthlyCost: before.monthlyCost + ending.costPerMonth,
        score: ending.score,
        isEvent: true,
      };
      turns.push(before, reached);
    }
    return turns;
  });
}

/** The sub-scores that an ending moves. */
export function movesOfEnding({ date }: Ending, facts: MortgageFacts) {
  const timeline = timelineOf(facts);
  return subScoreMoves(scoreOf(timeline(date), facts), scoreOf(timeline(daysAfter(date, 1), date), facts));
}

/** A floating rate still counts as stated, but the market has moved since and the forecast lets it follow. */
export function awaitsReset({ today, loans, market }: MortgageFacts): boolean {
  return loans.some(
    ({ rateType, rateDate, marketThen }) =>
      rateType === 'floating' &&
      daysBetween(rateDate, today) <= SCORE_RULES.statedRateHoldsDays &&
      (marketThen ?? market.floating) !== market.floating,
  );
}
