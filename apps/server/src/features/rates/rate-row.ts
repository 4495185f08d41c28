import { type Day, LIMITS, type MarketRate, matchKey } from '@mortgage-review/core';

/** No average has been under 1 %, and a spreadsheet's fraction, such as 0.027 for 2.7 %, is at most 0.15. */
const LOWEST_AVERAGE = 0.5;

/** A row, and where its file has it, such as "line 3". */
export interface ReadRow extends MarketRate {
  place: string;
}

/** Rows with the same key say the same thing, so one replaces the other. */
export const rateKey = ({ lender, term, date }: MarketRate): string => `${matchKey(lender)} ${term} ${date}`;

export const EXPECTED_RATE = `a percentage from ${LOWEST_AVERAGE} to ${LIMITS.rate.max}, such as 2.7 for 2.7 %`;

/** Refuses what can be read but cannot be true, whatever the file's format. */
export function checkRows(rows: ReadRow[], today?: Day): MarketRate[] {
  const checked = new Map<string, MarketRate>();
  for (const { place, ...row } of rows) {
    const { lender, term, rate, date } = row;
    if (rate < LOWEST_AVERAGE || rate > LIMITS.rate.max)
      throw new Error(`${place}: the rate "${rate}" must be ${EXPECTED_RATE}`);
    if (today && date > today) throw new Error(`${place}: the date ${date} is in the future`);
    const earlier = checked.get(rateKey(row));
    if (earlier && earlier.rate !== rate)
      throw new Error(`${place}: ${lender} ${term} ${date} already has the rate ${earlier.rate}`);
    checked.set(rateKey(row), row);
  }
  return [...checked.values()];
}
