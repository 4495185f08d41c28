import { readFileSync, statSync } from 'node:fs';

import {
  foldText,
  LENDERS,
  type MarketRate,
  matchKey,
  parseDate,
  parseRate,
  type Term,
  TERMS,
  WHOLE_MARKET,
} from '@mortgage-review/core';
import { dayField, lenderField, rateField } from '@mortgage-review/core/schemas';
import { type Info, parse } from 'csv-parse/sync';

import { OperatorError, reasonOf } from '../../base/support/operator-error';

const COLUMNS = ['lender', 'term', 'rate', 'date'] as const;
const DELIMITERS = [',', ';', '\t', '|'];
const LARGEST_FILE = 5_000_000;
const KNOWN_NAMES = new Map(
  [WHOLE_MARKET, ...LENDERS.map(({ name }) => name)].map((name) => [matchKey(name), name]),
);

interface Line {
  record: string[];
  info: Info;
}

const isHeader = ({ record }: Line) => COLUMNS.every((column) => record.map(foldText).includes(column));

/** The header decides the delimiter, since a comma can also be a decimal mark. Whatever is above it is a title. */
function readLines(bytes: Buffer): Line[] {
  for (const delimiter of DELIMITERS) {
    const options = {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      bom: true,
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    };
    const top = parse(bytes, { ...options, to: 20, skip_records_with_error: true }) as unknown as Line[];
    const headerAt = top.findIndex(isHeader);
    if (headerAt >= 0) return (parse(bytes, options) as unknown as Line[]).slice(headerAt);
  }
  throw new Error(`line 1: there is no header with the columns ${COLUMNS.join(', ')}`);
}

/** A month stands for its first day, and a spreadsheet may add midnight to a date. */
function readDate(text: string) {
  const day = text.replace(/[T ]00:00(:00(\.0+)?)?Z?$/, '');
  return dayField.safeParse(parseDate(day) ?? parseDate(`${day}-01`)).data;
}

function readLender(text: string) {
  if (/["\uFFFD]/.test(text)) return undefined;
  const name = text.normalize('NFKC');
  return KNOWN_NAMES.get(matchKey(name.replace(/\.$/, ''))) ?? lenderField.safeParse(name).data;
}

const readTerm = (text: string): Term | undefined => TERMS.find((term) => term === matchKey(text));

function readRow({ record, info }: Line, header: string[]): MarketRate {
  if (record.some((text, at) => text.trim() && !header[at]))
    throw new Error(`line ${info.lines}: more values than columns. Quote a rate that has a decimal comma`);

  function cell<Value>(
    column: (typeof COLUMNS)[number],
    read: (text: string) => Value | undefined,
    expected: string,
  ): Value {
    const text = record[header.indexOf(column)]?.trim() ?? '';
    const value = read(text);
    if (value === undefined)
      throw new Error(
        `line ${info.lines}: the ${column} ${JSON.stringify(text.slice(0, 80))} must be ${expected}`,
      );
    return value;
  }
  return {
    lender: cell('lender', readLender, 'a plain name of 1 to 60 characters, in a file saved as UTF-8'),
    term: cell('term', readTerm, `one of ${TERMS.join(', ')}`),
    rate: cell(
      'rate',
      (text) => rateField.safeParse(parseRate(text)).data,
      'from 0 to 15, with at most three decimals',
    ),
    date: cell('date', readDate, 'a month or a day with the year first, such as 2026-09 or 2026-09-01'),
  };
}

/** Rows with the same key say the same thing, so one replaces the other. */
export const rateKey = ({ lender, term, date }: MarketRate): string => `${matchKey(lender)} ${term} ${date}`;

function parseRates(bytes: Buffer): MarketRate[] {
  const [headerLine, ...lines] = readLines(bytes);
  const header = headerLine?.record.map(foldText) ?? [];
  const repeated = COLUMNS.find((column) => header.indexOf(column) !== header.lastIndexOf(column));
  if (repeated) throw new Error(`line ${headerLine?.info.lines}: there are two ${repeated} columns`);

  const rows = new Map<string, MarketRate>();
  for (const line of lines.filter((line) => !isHeader(line))) {
    const row = readRow(line, header);
    const earlier = rows.get(rateKey(row));
    if (earlier && earlier.rate !== row.rate)
      throw new Error(
        `line ${line.info.lines}: ${row.lender} ${row.term} ${row.date} already has the rate ${earlier.rate}`,
      );
    rows.set(rateKey(row), row);
  }
  return [...rows.values()];
}

/** All of the file or nothing: a fault is thrown with its line and cause. */
export function readRatesFile(file: string): MarketRate[] {
  try {
    if (statSync(file).size > LARGEST_FILE) throw new Error('the file is larger than 5 MB');
    return parseRates(readFileSync(file));
  } catch (error) {
    throw new OperatorError(`${file}: ${reasonOf(error)}`);
  }
}
