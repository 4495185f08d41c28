import { monthStartAfter } from '../day';
import type { MortgageFacts } from '../facts';
import { timelineOf } from '../loans/on-day';
import type { Part } from '../loans/part';
import { withAllAt, withRatesRisen } from '../loans/steps';
import { SCORE_RULES } from '../score/rules';
import { scoreTotals } from '../score/score';
import { monthlyCostOf, totalsOf } from '../score/totals';
import type { Day } from '../types';
import { type Ending, endingsBefore } from './endings';

export const FORECAST_MONTHS = 60;
export const RISE_AFTER_MONTHS = 12;
/** Percentage points. */
export const RATE_RISES = [1, 2, 3] as const;

export interface ForecastMonth {
  date: Day;
  totalDebt: number;
  monthlyCost: number;
  score: number;
}

/** The debt gets down to a share of the home's value. */
export interface Milestone {
  date: Day;
  kind: `ltv-${(typeof SCORE_RULES.amortizationTiers)[number]['aboveLtv']}`;
  ltv: number;
}

export type ForecastEvent = Ending | Milestone;

export interface Forecast {
  /** Today, then the first of each month for as long as there is debt. */
  months: ForecastMonth[];
  events: ForecastEvent[];
  /** The monthly cost in a year for each of `RATE_RISES`. Null if the debt is paid off by then. */
  costIfRatesRise: number[] | null;
  /** Today's monthly cost if all of the debt had the rate that banks test borrowers at. */
  costAtStressRate: number;
}

export const monthlyCostOfParts = (parts: readonly Part[]): number => monthlyCostOf(totalsOf(parts));

function milestonesOf(months: readonly ForecastMonth[], value: number | null): Milestone[] {
  if (value === null) return [];
  return SCORE_RULES.amortizationTiers.flatMap(({ aboveLtv: ltv }): Milestone[] => {
    const reached = months.find(({ totalDebt }) => totalDebt * 100 <= value * ltv);
    return reached && reached !== months[0] ? [{ date: reached.date, kind: `ltv-${ltv}`, ltv }] : [];
  });
}

const byDate = (a: ForecastEvent, b: ForecastEvent) => Number(a.date > b.date) - Number(a.date < b.date);

/** The years ahead if the user does nothing, and the market and the home's value stay. Null with no debt today. */
export function forecastMortgage(facts: MortgageFacts): Forecast | null {
  const { today } = facts;
  const timeline = timelineOf(facts);
  const parts = timeline(today);
  if (parts.length === 0) return null;

  const months: ForecastMonth[] = [];
  for (let ahead = 0; ahead <= FORECAST_MONTHS; ahead += 1) {
    const date = ahead === 0 ? today : monthStartAfter(today, ahead);
    const totals = totalsOf(timeline(date));
    if (totals.debt === 0) break;
    const score = scoreTotals(totals, facts).total;
    months.push({ date, totalDebt: totals.debt, monthlyCost: monthlyCostOf(totals), score });
  }

  const endings = endingsBefore(monthStartAfter(today, FORECAST_MONTHS), parts, timeline, facts);
  const inAYear = timeline(monthStartAfter(today, RISE_AFTER_MONTHS));
  return {
    months,
    events: [...milestonesOf(months, facts.household.propertyValue), ...endings].sort(byDate),
    costIfRatesRise:
      inAYear.length > 0 ? RATE_RISES.map((rise) => monthlyCostOfParts(withRatesRisen(inAYear, rise))) : null,
    costAtStressRate: monthlyCostOfParts(withAllAt(parts, SCORE_RULES.stressRate)),
  };
}
