import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { DAY, HOUR } from '../src/base/support/time';
import { readRatesFiles } from '../src/features/rates/rates-file';
import { startApi } from './support/api';
import { scratchFolder } from './support/database';

const HEADER = 'lender,term,rate,date\n';

function saved(t, content) {
  const file = join(scratchFolder(t), 'rates.csv');
  writeFileSync(file, content);
  return file;
}

const read = (t, content) => readRatesFiles([saved(t, content)], '2027-01-06');

/** Made up, in the shape of Statistics Sweden's download. The last dimension varies fastest. */
function download(change = {}) {
  const categories = {
    Referenssektor: ['1', '1.1'],
    Motpartssektor: ['2c'],
    Avtal: ['0200', '0100'],
    Rantebindningstid: ['1.1', '1.1.1', '1.1.2.2.2'],
    ContentsCode: ['000004ZW'],
    Tid: ['2026M10', '2026M11'],
    ...change.categories,
  };
  const dimension = Object.entries(categories).map(([name, codes]) => [
    name,
    { category: { index: Object.fromEntries(codes.map((code, at) => [code, at])) } },
  ]);
  return JSON.stringify({
    version: '2.0',
    class: 'dataset',
    id: Object.keys(categories),
    size: Object.values(categories).map(({ length }) => length),
    dimension: Object.fromEntries(dimension),
    value: [...Array(8).fill(9), 2.9049, 3.005, null, 3.7777, ...Array(12).fill(9)],
    ...change,
  });
}

test('a file as a spreadsheet saves it reads like a clean one', (t) => {
  const swedish =
    '\uFEFFSnitträntor, hösten 2026;;;\r\n;;;\r\nLender;TERM;Rate;Date;Not\r\n\r\nMarket;Floating;2,7;2026-09;\r\n;;;\r\n länsförsäkringar ;1Y;"3,125 %";2026/10/01;ny\r\n';
  for (const content of [
    `${HEADER}market,floating,2.70,2026-09-01\nLänsförsäkringar,1y,3.125,2026-10-01`,
    'date,rate,term,lender\n2026-09-01 00:00:00,"2,70",floating,market\n20261001,3.125,1y,Lansforsakringar\n',
    'Långivare;Bindningstid;Snittränta (%);Månad\nMarknad;rörlig;2,70;2026M09\nLänsförsäkringar Bank AB;1 år;3,125;okt. 2026',
    swedish,
    Buffer.from(swedish.replaceAll(';', '\t'), 'utf16le'),
  ]) {
    assert.deepEqual(read(t, content), [
      { lender: 'market', term: 'floating', rate: 2.7, date: '2026-09-01' },
      { lender: 'Länsförsäkringar', term: '1y', rate: 3.125, date: '2026-10-01' },
    ]);
  }
});

test('a bad file is refused with its line and cause', (t) => {
  for (const [content, cause] of [
    ['', /line 1: there is no header/],
    [`${HEADER}\nmarket,2y,3,2026-09`, /line 3: the term "2y"/],
    [`${HEADER}market,1y,31,2026-09`, /line 2: the rate "31"/],
    [`${HEADER}SEB,floating,"0,027",2026-09`, /line 2: the rate "0.027" must be a percentage from 0.5/],
    [`${HEADER}SEB,floating,"0,0272",2026-09`, /line 2: the rate "0,0272" must be a percentage from 0.5/],
    [`${HEADER}SEB,floating,0,2026-09`, /line 2: the rate "0"/],
    [`${HEADER}SEB,floating,2.7,2027-01-07`, /line 2: the date 2027-01-07 is in the future/],
    [`${HEADER}SEB,1.5y,2.7,2026-09`, /line 2: the term "1.5y"/],
    [`${HEADER}SEB,6 mån,2.7,2026-09`, /line 2: the term "6 mån"/],
    [`${HEADER}SEB,,2.7,2026-09`, /line 2: the term ""/],
    [`${HEADER}SEB,1y,2.7,nov-25`, /line 2: the date "nov-25"/],
    [`${HEADER}SEB,1y,2.7,2026M13`, /line 2: the date "2026M13"/],
    [download().slice(0, -10), /not whole JSON/],
    ['{"type":"Parameter error","status":400}', /not a JSON-stat 2 dataset/],
    [download({ id: ['Tid'] }), /no dimension Referenssektor/],
    [download({ value: [2.7] }), /1 values for 24 cells/],
    [download({ categories: { Avtal: ['0200', '0300'] } }), /no rate for .*Avtal 0100/],
    [download({ value: { 8: 0.027 } }), /Tid 2026M10, Rantebindningstid 1.1.1: the rate/],
    [download({ value: { 8: '..' } }), /2026M10.*not a number/],
    [download({ categories: { Tid: ['2027M01', '2027M02'] } }), /Tid 2027M02.* in the future/],
    [`${HEADER}market,1y,,2026-09`, /line 2: the rate ""/],
    [`${HEADER}market,1y,3,10,2026-09`, /line 2: more values than columns/],
    [`${HEADER}market,1y,3,01/09/2026`, /line 2: the date "01\/09\/2026"/],
    [`${HEADER}market,1y,3,2026-09\nMarket,1y,3.1,2026-09-01`, /line 3: .* already has the rate 3/],
    [`${HEADER}market,1y,"3,2026-09`, /Quote Not Closed.*line 2/],
  ])
    assert.throws(() => read(t, content), cause);
});

test("the operator's file is laid over the shipped rates, and the last good one stays", async (t) => {
  const file = saved(t, `${HEADER}market,floating,3.1,2026-12\nmarket,1y,3.3,2026-09`);
  const api = await startApi(t, { environment: { RATES_FILE: file } });
  const user = await api.signIn();
  const market = async () => (await user.get('/rates')).market;
  assert.deepEqual(await market(), { floating: 3.1, '1y': 3.3, '3y': 3.36, '5y': 3.6 });
  const { floatingOn } = api.services.rates.at(api.services.now());
  assert.deepEqual(['1999-01-01', '2026-11-30', '2026-12-01'].map(floatingOn), [null, 2.72, 3.1]);

  writeFileSync(file, `${HEADER}market,floating,3.2,2026-12\nmarket,1y,high,2026-12`);
  api.services.rates.reread();
  assert.equal((await market()).floating, 3.1);
  assert.match(api.failures[0], /^RATES_FILE .*line 3/);

  writeFileSync(file, `${HEADER}market,floating,3.2,2026-12`);
  api.services.rates.reread();
  assert.deepEqual(await market(), { floating: 3.2, '1y': 3.04, '3y': 3.36, '5y': 3.6 });
});

test('terms, months and lenders are read as people write them', (t) => {
  const cellsRead = (column, texts) =>
    texts.map((text) => {
      const row = { lender: 'SEB', term: '1y', rate: '2.7', date: '2026-09', [column]: `"${text}"` };
      return read(t, HEADER + Object.values(row).join())[0][column];
    });
  for (const [column, expected, texts] of [
    ['term', 'floating', ['Rörlig', 'rorligt', '3 mån', '3 mån.', '3 månader', 'Rörlig (3 mån)', '3M']],
    ['term', '1y', ['1 år', '1år', '12 mån', '1 year', 'Bunden 1 år']],
    ['term', '3y', ['3 år', '3 Y', '36 månader']],
    [
      'date',
      '2026-03-01',
      ['2026M03', 'mars 2026', '2026 mars', 'Mar. 2026', '1 Mar 2026', '202603', '03/2026'],
    ],
    ['date', '2025-11-01', ['nov. 2025', '2025-11', '2025-nov']],
    ['lender', 'market', ['Marknad', 'Hela marknaden', 'MARKET']],
    ['lender', 'Swedbank', ['Swedbank AB', 'swedbank hypotek']],
    ['lender', 'SBAB', ['SBAB Bank', 'SBAB Bank AB (publ)']],
  ])
    assert.deepEqual(
      cellsRead(column, texts),
      texts.map(() => expected),
    );

  assert.deepEqual(
    read(t, `${HEADER}Ny Kassa,1y,3,2026-08\nny kassa,1y,3,2026-09`).map(({ lender }) => lender),
    ['Ny Kassa', 'Ny Kassa'],
  );
});

test("Statistics Sweden's download gives the market's new loans, and nothing else in it", (t) => {
  const sparse = download({ value: { 0: 9, 8: 2.9049, 9: 3.005, 11: 3.7777, 20: 9 } });
  for (const content of [download(), `\uFEFF${download()}\r\n`, sparse])
    assert.deepEqual(read(t, content), [
      { lender: 'market', term: 'floating', rate: 2.9, date: '2026-10-01' },
      { lender: 'market', term: 'floating', rate: 3.01, date: '2026-11-01' },
      { lender: 'market', term: '5y', rate: 3.78, date: '2026-11-01' },
    ]);
});

test('of several files the later wins, and they are reread on the hour', async (t) => {
  const own = saved(t, `${HEADER}market,5y,3.5,2026-11`);
  const api = await startApi(t, { environment: { RATES_FILE: `${saved(t, download())}, ${own}` } });
  const { rates, now } = api.services;
  assert.deepEqual(rates.at(now()).market, { floating: 3.01, '1y': 3.04, '3y': 3.36, '5y': 3.5 });

  writeFileSync(own, `${HEADER}market,5y,3.4,2026-11`);
  for (const [step, expected] of [
    [HOUR - 1, 3.5],
    [1, 3.4],
  ]) {
    api.advance(step);
    rates.keepCurrent();
    assert.equal(rates.at(now()).market['5y'], expected);
  }
});

test('the log tells of rates over six months old, once a day', async (t) => {
  const api = await startApi(t, { start: '2027-03-31T09:00:00Z' });
  const warnings = [0, DAY, HOUR, DAY].map((step) => {
    api.advance(step);
    api.services.rates.keepCurrent();
    return api.failures.length;
  });
  assert.deepEqual(warnings, [0, 1, 1, 2]);
  assert.match(api.failures[0], /more than six months old \(floating 2026-09.*RATES_FILE/);
});
