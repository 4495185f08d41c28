import { round, type Term, WHOLE_MARKET } from '@mortgage-review/core';
import JSONstat from 'jsonstat-toolkit';
import * as z from 'zod';

import { readDate } from './cells';
import type { ReadRow } from './rate-row';

/** All lenders' new and renegotiated loans to households, in Statistics Sweden's table TAB5783. */
const WANTED = { Referenssektor: '1', Motpartssektor: '2c', Avtal: '0100' };

const TERMS_BY_CODE = new Map<string | undefined, Term>([
  ['1.1.1', 'floating'],
  ['1.1.2.1', '1y'],
  ['1.1.2.2.1.2', '3y'],
  ['1.1.2.2.2', '5y'],
]);

/** The library reads a broken cube without a word, so its shape is checked first. */
const datasetSchema = z.looseObject({
  class: z.literal('dataset'),
  id: z.string().array(),
  size: z.int().array(),
  dimension: z.record(z.string(), z.looseObject({ category: z.looseObject({}) })),
  value: z.union([z.unknown().array(), z.record(z.string(), z.unknown())]),
});

function readDataset(text: string) {
  const { data } = datasetSchema.safeParse(JSON.parse(text));
  if (!data || !data.id.every((name) => name in data.dimension))
    throw new Error('it is JSON, but not a JSON-stat 2 dataset. Download it with outputFormat=json-stat2');
  const missing = [...Object.keys(WANTED), 'Rantebindningstid', 'Tid'].find(
    (name) => !data.id.includes(name),
  );
  if (missing) throw new Error(`it has no dimension ${missing}, so it is not the table TAB5783`);
  const cells = data.size.reduce((product, size) => product * size, 1);
  if (Array.isArray(data.value) && data.value.length !== cells)
    throw new Error(`it has ${data.value.length} values for ${cells} cells`);
  return JSONstat(data);
}

/** The whole market's rates, to two decimals like the shipped ones. Other categories and empty cells are left out. */
export function readJsonStat(text: string): ReadRow[] {
  const rows = readDataset(text).Unflatten<ReadRow>((at, { value }) => {
    const term = TERMS_BY_CODE.get(at.Rantebindningstid);
    const isWanted = Object.entries(WANTED).every(([dimension, code]) => at[dimension] === code);
    if (!term || !isWanted || value === null || value === undefined) return undefined;

    const place = `Tid ${at.Tid}, Rantebindningstid ${at.Rantebindningstid}`;
    const date = readDate(at.Tid ?? '');
    if (!date) throw new Error(`${place}: the month must be written as 2026M09`);
    if (typeof value !== 'number') throw new Error(`${place}: the rate is not a number`);
    return { place, lender: WHOLE_MARKET, term, rate: round(round(value * 10_000) / 100) / 100, date };
  });
  if (rows.length > 0) return rows;
  const wanted = Object.entries(WANTED).map((selection) => selection.join(' '));
  throw new Error(
    `it has no rate for ${wanted.join(', ')} and Rantebindningstid ${[...TERMS_BY_CODE.keys()].join(' or ')}`,
  );
}
