import { round } from '../arithmetic';
import { dayFromParts } from '../day';
import type { Day } from '../types';

const LONGEST_FIGURE = 64;
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

const AMOUNT =
  /^(-?) ?(\d+|[1-9]\d{0,2}([ .,])\d{3}(?:\3\d{3})*)(?:([.,])(\d{2}))? ?(?:(?:kr\.?|kronor|sek|:-)(?: ?\/ ?mån(?:ad)?)?)?$/;
const MILLIONS = /^(-? ?(?:\d+(?:[.,]\d{1,6})?|[.,]\d{1,6})) ?mkr$/;
const RATE = /^(-? ?(?:\d+(?:[.,]\d{0,3})?|[.,]\d{1,3})) ?%?$/;
const PACKED_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SPLIT_DATE = /^(\d{4}) ?[-/] ?(\d{1,2}) ?[-/] ?(\d{1,2})$/;

/** One kind of space, minus and letter case, whatever keyboard or page the text came from. */
function tidy(text: string): string {
  const tidied = text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim();
  if (tidied.length > LONGEST_FIGURE) return '';
  return tidied
    .normalize()
    .toLowerCase()
    .replace(/[\u2212\u2013]/g, '-');
}

const readDecimal = (text: string) => Number(text.replace(' ', '').replace(',', '.')) + 0;

/** Whole kronor, or null when the text is unreadable or ambiguous. The schemas check the range. */
export function parseAmount(text: string): number | null {
  const tidied = tidy(text);
  const millions = MILLIONS.exec(tidied)?.[1];
  if (millions) return round(readDecimal(millions) * 1_000_000);

  const match = AMOUNT.exec(tidied);
  if (!match) return null;
  const [, sign, whole = '', groupMark, decimalMark, decimals = '0'] = match;
  // "2,000,50" may as well be a lost digit as öre.
  if (decimalMark && decimalMark === groupMark) return null;
  return round(Number(`${sign}${whole.replace(/\D/g, '')}.${decimals}`));
}

export function parseRate(text: string): number | null {
  const figure = RATE.exec(tidy(text))?.[1];
  return figure ? readDecimal(figure) : null;
}

/** The year must come first and have four digits: any other order is ambiguous. */
export function parseDate(text: string): Day | null {
  const tidied = tidy(text);
  const match = PACKED_DATE.exec(tidied) ?? SPLIT_DATE.exec(tidied);
  return match && dayFromParts(Number(match[1]), Number(match[2]), Number(match[3]));
}
