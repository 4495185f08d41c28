import { round } from '../arithmetic';
import { dayFromParts } from '../day';
import type { Day } from '../types';
import { MONTH_NAMES } from './month-names';

const LONGEST_FIGURE = 64;
const INVISIBLE_MARKS = /[\u180e\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** One kind of space, minus and letter case, whatever keyboard or page the text came from. */
function tidy(text: string): string {
  const tidied = text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim();
  if (tidied.length > LONGEST_FIGURE) return '';
  return tidied
    .normalize()
    .toLowerCase()
    .replace(/[\u2010-\u2014\u2212]/g, '-');
}

const CURRENCY = String.raw`(?:kr|kronor|sek)\.?`;
const MILLIONS = String.raw`(?:mkr|mnkr|msek|milj|miljon(?:er)?|millions?)\.?`;
const THOUSANDS = String.raw`(?:tkr|tsek|ksek|tusen|thousand)\.?`;
const A_MONTH = String.raw`(?:(?:/|per|i|om|a|varje) ?)?(?:mån(?:ad(?:en)?)?|mo|month(?:ly)?)\.?`;

/** Captures the sign, the figure, and a word for millions or for thousands. */
const AMOUNT = new RegExp(
  String.raw`^(?:${CURRENCY} ?)?(-?) ?(?:${CURRENCY} ?)?([\d .,]*\d) ?` +
    `(?:(${MILLIONS})|(${THOUSANDS})|[:,.]-)? ?(?:${CURRENCY})? ?(?:${A_MONTH})?$`,
);

/** Each captures the whole part, its group mark, the decimal mark and the decimals. */
const KRONOR = /^(\d+|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{2}))?$/;
const SCALED = /^(\d*|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,6}))?$/;

/** Whole kronor, or null when the text is unreadable or ambiguous. The schemas check the range. */
export function parseAmount(text: string): number | null {
  const [, sign, figure = '', millions, thousands] = AMOUNT.exec(tidy(text)) ?? [];
  const zeros = millions ? 6 : thousands ? 3 : 0;
  const digits = (zeros ? SCALED : KRONOR).exec(figure);
  if (!digits) return null;
  const [, whole = '', groupMark, decimalMark, decimals = '0'] = digits;
  // "2,000,50" may as well be a lost digit as öre.
  if (decimalMark && decimalMark === groupMark) return null;
  return round(Number(`${sign}${whole.replace(/\D/g, '')}.${decimals}e${zeros}`));
}

const RATE = /^(-? ?(?:\d+(?:[.,]\d{0,3}0*)?|[.,]\d{1,3}0*)) ?(?:%|procent|per ?cent)?$/;

export function parseRate(text: string): number | null {
  const figure = RATE.exec(tidy(text))?.[1];
  return figure ? Number(figure.replace(' ', '').replace(',', '.')) + 0 : null;
}

const PACKED_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const DATE_FILLERS = /^(?:den|the) |\bof\b|(\d)(?::?[ae]|st|nd|rd|th)\b/g;
const THREE_PARTS = /^(\d+|[a-z]+)[ ,./-]+(\d+|[a-z]+)[ ,./-]+(\d+)\.?$/;
const SHORTEST_MONTH_NAME = 3;

const isYear = (part: string) => /^\d{4}$/.test(part);
const dayOrMonth = (part: string) => (/^\d{1,2}$/.test(part) ? Number(part) : 0);

/** 1 to 12, or 0 when the word begins no month's name. */
function monthNamed(word: string): number {
  if (word.length < SHORTEST_MONTH_NAME) return 0;
  const at = [...MONTH_NAMES.sv, ...MONTH_NAMES.en].findIndex((name) => name.toLowerCase().startsWith(word));
  return (at % 12) + 1;
}

/** A day with a four-digit year, or null when the text can mean no day or more than one. */
export function parseDate(text: string): Day | null {
  const spaced = tidy(text)
    .replace(DATE_FILLERS, '$1')
    .replace(/[a-z]+/g, ' $& ')
    .trim();
  const [, first = '', second = '', third = ''] = PACKED_DATE.exec(spaced) ?? THREE_PARTS.exec(spaced) ?? [];

  if (isYear(first))
    return dayFromParts(Number(first), monthNamed(second) || dayOrMonth(second), dayOrMonth(third));
  if (!isYear(third)) return null;
  const year = Number(third);
  if (monthNamed(first)) return dayFromParts(year, monthNamed(first), dayOrMonth(second));
  if (monthNamed(second)) return dayFromParts(year, monthNamed(second), dayOrMonth(first));
  // "07/03/2027" is in March to some and in July to others.
  return dayOrMonth(first) > 12 ? dayFromParts(year, dayOrMonth(second), dayOrMonth(first)) : null;
}
