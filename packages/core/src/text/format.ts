import { round } from '../arithmetic';
import { dayOfMonth, monthOf, yearOf } from '../day';
import type { Day, Language } from '../types';
import { MONTH_NAMES } from './month-names';

// Written out because Intl differs between Hermes, browsers and Node, and has no English with Swedish grouping.
const SPACE = '\u00a0';
const MINUS = '\u2212';
const DECIMAL_MARK = { sv: ',', en: '.' };

/** `2 000 000`, the same in both languages. */
export function formatWhole(value: number): string {
  const whole = round(value);
  const digits = String(Math.abs(whole));
  let grouped = digits.slice(0, digits.length % 3 || 3);
  for (let at = grouped.length; at < digits.length; at += 3) grouped += SPACE + digits.slice(at, at + 3);
  return whole < 0 ? MINUS + grouped : grouped;
}

export const formatKronor = (amount: number): string => `${formatWhole(amount)}${SPACE}kr`;

/** Rounds to `most` decimals, then drops trailing zeros down to `fewest`. */
export function formatDecimal(value: number, language: Language, fewest: number, most = fewest): string {
  const unit = 10 ** most;
  // The nudge keeps a true half, such as 2.675, from rounding down as 2.67499….
  const scaled = round(Math.abs(value) * unit + 1e-9);
  const fraction = String(unit + (scaled % unit)).slice(1);
  const shown = fraction.replace(/0+$/, '').padEnd(fewest, '0');
  const sign = value < 0 && scaled > 0 ? MINUS : '';
  return sign + formatWhole(Math.floor(scaled / unit)) + (shown && DECIMAL_MARK[language] + shown);
}

export const formatPercent = (percent: number, language: Language, fewest = 0, most = 1): string =>
  `${formatDecimal(percent, language, fewest, most)}${SPACE}%`;

/** A rate as the bank states it: `3,79 %`, or `3,125 %` when it has a third decimal. */
export const formatRate = (rate: number, language: Language): string => formatPercent(rate, language, 2, 3);

/** A calculated rate, such as a weighted mean, to two decimals. */
export const formatMeanRate = (rate: number, language: Language): string =>
  formatPercent(rate, language, 2, 2);

/** Puts a plus before a gain. The formatters already give a loss its minus. */
export const withSign = (value: number, format: (value: number) => string = formatWhole): string =>
  (value > 0 ? '+' : '') + format(value);

/** A move in percentage points, with its sign: `+0,32`. */
export const formatPoints = (points: number, language: Language): string =>
  withSign(points, (value) => formatDecimal(value, language, 2, 3));

/** `september 2026` */
export const formatMonth = (day: Day, language: Language): string =>
  `${MONTH_NAMES[language][monthOf(day) - 1]}${SPACE}${yearOf(day)}`;

/** `7 mars 2027` */
export const formatDay = (day: Day, language: Language): string =>
  `${dayOfMonth(day)}${SPACE}${formatMonth(day, language)}`;
