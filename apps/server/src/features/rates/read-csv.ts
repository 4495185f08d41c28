import { matchKey, parseRate, TERMS } from '@mortgage-review/core';
import { type Info, parse } from 'csv-parse/sync';

import { readDate, readLender, readTerm } from './cells';
import { EXPECTED_RATE, type ReadRow } from './rate-row';

const HEADINGS = {
  lender: ['lender', 'långivare', 'bank'],
  term: ['term', 'bindningstid', 'räntebindningstid', 'löptid'],
  rate: ['rate', 'snittränta', 'ränta'],
  date: ['date', 'datum', 'månad', 'month', 'period'],
};
type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];
const DELIMITERS = [',', ';', '\t', '|'];

interface Line {
  record: string[];
  info: Info;
}

const headingKey = (text: string) => matchKey(text).replace(/\(?%\)?$/, '');

/** Where the header has `column`, under the first of its headings that is there. */
function placesOf(column: Column, { record }: Line): number[] {
  const keys = record.map(headingKey);
  const heading = HEADINGS[column].map(matchKey).find((key) => keys.includes(key));
  return keys.flatMap((key, at) => (key === heading ? at : []));
}

const isHeader = (line: Line) => COLUMNS.every((column) => placesOf(column, line).length > 0);

/** The header decides the delimiter, since a comma can also be a decimal mark. Whatever is above it is a title. */
function readLines(bytes: Buffer): [header: Line, lines: Line[]] {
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
    const header = top.find(isHeader);
    if (header) return [header, (parse(bytes, options) as unknown as Line[]).slice(top.indexOf(header))];
  }
  throw new Error(
    `line 1: there is no header with the columns ${COLUMNS.join(', ')} (or långivare, bindningstid, ränta, datum), saved as UTF-8, and it is not JSON-stat`,
  );
}

function rowReader(header: Line): (line: Line) => ReadRow {
  const places = new Map(COLUMNS.map((column) => [column, placesOf(column, header)]));
  for (const [column, { length }] of places)
    if (length > 1) throw new Error(`line ${header.info.lines}: there are two ${column} columns`);

  return ({ record, info }) => {
    const place = `line ${info.lines}`;
    if (record.some((text, at) => text.trim() && !header.record[at]?.trim()))
      throw new Error(`${place}: more values than columns. Quote a rate that has a decimal comma`);

    function cell<Value>(column: Column, read: (text: string) => Value | null | undefined, expected: string) {
      const text = record[places.get(column)?.[0] ?? -1]?.trim() ?? '';
      const value = read(text);
      if (value !== undefined && value !== null) return value;
      throw new Error(`${place}: the ${column} ${JSON.stringify(text.slice(0, 80))} must be ${expected}`);
    }
    return {
      place,
      lender: cell('lender', readLender, 'a plain name of 1 to 60 characters, in a file saved as UTF-8'),
      term: cell(
        'term',
        readTerm,
        `one of ${TERMS.join(', ')} (or rörlig, 1 år, 3 år, 5 år, saved as UTF-8)`,
      ),
      rate: cell('rate', parseRate, `${EXPECTED_RATE}, with at most three decimals`),
      date: cell('date', readDate, 'a month or day that has one reading, such as 2026-09 or 1 Sep 2026'),
    };
  };
}

export function readCsv(bytes: Buffer): ReadRow[] {
  const [header, lines] = readLines(bytes);
  return lines.filter((line) => !isHeader(line)).map(rowReader(header));
}
