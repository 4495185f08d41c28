import { createRequire } from 'node:module';

import {
  type Day,
  decideRate,
  type LatestMarket,
  latestMarket,
  lenderAverages,
  type MarketRate,
  type RateDecision,
  type RiskTolerance,
  stockholmDay,
  WHOLE_MARKET,
} from '@mortgage-review/core';

import type { Log } from '../../base/support/log';
import { OperatorError, reasonOf } from '../../base/support/operator-error';
import { HOUR } from '../../base/support/time';
import { rateKey, readRatesFile } from './rates-file';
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

/** The shipped rates, with the operator's file laid over them. */
export class RateTable {
  private readonly shipped = readRatesFile(createRequire(import.meta.url).resolve('#market-rates'));
  private rates: MarketRate[];
  private cached: { hour: number; marketDay: MarketDay } | undefined;

  constructor(
    private readonly file: string | null,
    private readonly log: Log,
  ) {
    this.rates = this.read();
  }

  at(instant: number): MarketDay {
    // Stockholm's date changes only on the hour.
    const hour = Math.floor(instant / HOUR);
    if (this.cached?.hour !== hour)
      this.cached = { hour, marketDay: marketDayOf(this.rates, stockholmDay(instant)) };
    return this.cached.marketDay;
  }

  reread(): void {
    try {
      this.rates = this.read();
      this.cached = undefined;
    } catch (error) {
      this.log.warn(`${reasonOf(error)}. The last good rates stay in use.`);
    }
  }

  private read(): MarketRate[] {
    try {
      const rows = this.file ? [...this.shipped, ...readRatesFile(this.file)] : this.shipped;
      return [...new Map(rows.map((row) => [rateKey(row), row])).values()];
    } catch (error) {
      throw new OperatorError(`RATES_FILE ${reasonOf(error)}`);
    }
  }
}
