import { createRequire } from 'node:module';

import {
  type Day,
  decideRate,
  type LatestMarket,
  latestMarket,
  lenderAverages,
  type MarketRate,
  type RateDecision,
  ratesAreOld,
  type RiskTolerance,
  stockholmDay,
  TERMS,
  WHOLE_MARKET,
} from '@mortgage-review/core';

import type { Log } from '../../base/support/log';
import { OperatorError, reasonOf } from '../../base/support/operator-error';
import { type Clock, HOUR } from '../../base/support/time';
import { laidOver, readRatesFiles } from './rates-file';
import { ratesRefusal } from './refusals';

declare module '../../base/services' {
  interface Services {
    rates: RateTable;
  }
}

/** All that follows from the rates and the date alone. */
export interface MarketDay extends LatestMarket {
  today: Day;
  decisions: Record<RiskTolerance, RateDecision | null>;
  averages: MarketRate[];
  /** The whole market's latest floating average dated `day` or earlier. */
  floatingOn(day: Day): number | null;
}

const hourOf = (instant: number) => Math.floor(instant / HOUR);

function marketDayOf(rates: MarketRate[], today: Day): MarketDay {
  const latest = latestMarket(rates, today);
  if (!latest) throw ratesRefusal('no_market_rates');
  const decide = (riskTolerance: RiskTolerance) => decideRate({ today, riskTolerance, rates });
  const newestFirst = rates
    .filter(({ lender, term, date }) => lender === WHOLE_MARKET && term === 'floating' && date <= today)
    .sort((a, b) => b.date.localeCompare(a.date));
  return {
    today,
    ...latest,
    decisions: { low: decide('low'), medium: decide('medium'), high: decide('high') },
    averages: lenderAverages(rates, today),
    floatingOn: (day) => newestFirst.find(({ date }) => date <= day)?.rate ?? null,
  };
}

/** The shipped rates, with the operator's files laid over them. */
export class RateTable {
  private readonly shipped = readRatesFiles([createRequire(import.meta.url).resolve('#market-rates')]);
  private rates: MarketRate[];
  private cached: { hour: number; marketDay: MarketDay } | undefined;
  private readInHour: number;
  private checkedOn: Day | undefined;

  constructor(
    private readonly files: string[],
    private readonly now: Clock,
    private readonly log: Log,
  ) {
    this.readInHour = hourOf(now());
    this.rates = this.read();
  }

  at(instant: number): MarketDay {
    // Stockholm's date changes only on the hour.
    const hour = hourOf(instant);
    if (this.cached?.hour !== hour)
      this.cached = { hour, marketDay: marketDayOf(this.rates, stockholmDay(instant)) };
    return this.cached.marketDay;
  }

  /** Rereads on the hour, so that servers which share the files change together. Tells of old rates once a day. */
  keepCurrent(): void {
    if (this.readInHour !== hourOf(this.now())) this.reread();
    const today = stockholmDay(this.now());
    if (this.checkedOn === today) return;
    this.checkedOn = today;
    const dates = latestMarket(this.rates, today)?.marketDates;
    const old = TERMS.filter((term) => dates && ratesAreOld(dates[term], today));
    if (old.length === 0) return;
    const months = old.map((term) => `${term} ${dates?.[term].slice(0, 7)}`).join(', ');
    this.log.warn(
      `The market rates are more than six months old (${months}). Add newer ones with RATES_FILE.`,
    );
  }

  reread(): void {
    this.readInHour = hourOf(this.now());
    try {
      this.rates = this.read();
      this.cached = undefined;
    } catch (error) {
      this.log.warn(`${reasonOf(error)}. The last good rates stay in use.`);
    }
  }

  private read(): MarketRate[] {
    try {
      return laidOver([...this.shipped, ...readRatesFiles(this.files, stockholmDay(this.now()))]);
    } catch (error) {
      throw new OperatorError(`RATES_FILE ${reasonOf(error)}`);
    }
  }
}
