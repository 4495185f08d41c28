// Each reader gives undefined for text that it cannot read.
import {
  type Day,
  knownLenderName,
  matchKey,
  parseDate,
  type Term,
  TERMS,
  WHOLE_MARKET,
} from '@mortgage-review/core';
import { dayField, lenderField } from '@mortgage-review/core/schemas';

// These are matched against `matchKey`, which has no accents, spaces or hyphens.
const MARKET = /^(the)?(whole)?market$|^(hela)?marknad(en)?$/;
const FLOATING = /^(floating|variable|rorligt?)?\(?(3(m|man|manader|mo|months?))?\)?$/;
const YEARS = /^(?:bunden|fixed)?(\d)(?:y|yrs?|years?|ar)$/;
const MONTHS = /^(\d\d)(?:m|man|manader|mo|months)$/;

const keyOf = (text: string) => matchKey(text.normalize('NFKC').replaceAll('.', ''));

export function readLender(text: string): string | undefined {
  if (/["\uFFFD]/.test(text)) return undefined;
  if (MARKET.test(keyOf(text))) return WHOLE_MARKET;
  const name = text.normalize('NFKC');
  return knownLenderName(name.replace(/\.$/, '')) ?? lenderField.safeParse(name).data;
}

export function readTerm(text: string): Term | undefined {
  const key = keyOf(text);
  if (/\w/.test(key) && FLOATING.test(key)) return 'floating';
  // "1.5y" must not lose its point.
  if (/\d\.\d/.test(text)) return undefined;
  const years = YEARS.exec(key)?.[1] ?? Number(MONTHS.exec(key)?.[1]) / 12;
  return TERMS.find((term) => term === `${years}y`);
}

const YEAR_AND_MONTH = /^(\d{4})(?:[\s./-]+|m?(?=\d\d$))(\d\d?|\p{L}+)\.?$/iu;
const MONTH_AND_YEAR = /^(\d\d?|\p{L}+)[\s,./-]+(\d{4})$/u;

/** A month stands for its first day, and a spreadsheet may add midnight to a date. */
export function readDate(text: string): Day | undefined {
  const date = text.replace(/[T ]00:00(:00(\.0+)?)?Z?$/, '');
  const [, year, month] = YEAR_AND_MONTH.exec(date.replace(MONTH_AND_YEAR, '$2 $1')) ?? [];
  return dayField.safeParse(parseDate(year ? `${year} ${month} 1` : date)).data;
}
