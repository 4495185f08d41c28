import { readFileSync, statSync } from 'node:fs';

import { type Day, type MarketRate, matchKey } from '@mortgage-review/core';

import { OperatorError, reasonOf } from '../../base/support/operator-error';
import { checkRows, rateKey } from './rate-row';
import { readCsv } from './read-csv';
import { readJsonStat } from './read-json-stat';

const LARGEST_FILE = 5_000_000;

/** All of the file or nothing: a fault is thrown with its place and cause. */
function readRatesFile(file: string, today?: Day): MarketRate[] {
  try {
    if (statSync(file).size > LARGEST_FILE) throw new Error('the file is larger than 5 MB');
    const bytes = readFileSync(file);
    const text = new TextDecoder().decode(bytes);
    return checkRows(/^\s*\{/.test(text) ? readJsonStat(text) : readCsv(bytes), today);
  } catch (error) {
    const cause = error instanceof SyntaxError ? `it is not whole JSON: ${error.message}` : reasonOf(error);
    throw new OperatorError(`${file}: ${cause}`);
  }
}

/** A later row replaces an earlier one, and each lender keeps its first spelling. */
export function laidOver(rows: MarketRate[]): MarketRate[] {
  const spellings = new Map(rows.toReversed().map(({ lender }) => [matchKey(lender), lender]));
  return [...new Map(rows.map((row) => [rateKey(row), row])).values()].map((row) => ({
    ...row,
    lender: spellings.get(matchKey(row.lender)) ?? row.lender,
  }));
}

/** A row dated after `today` is refused. */
export const readRatesFiles = (files: string[], today?: Day): MarketRate[] =>
  laidOver(files.flatMap((file) => readRatesFile(file, today)));
