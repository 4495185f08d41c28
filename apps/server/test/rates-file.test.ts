import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { readRatesFile } from '../src/features/rates/rates-file';
import { startApi } from './support/api';
import { scratchFolder } from './support/database';

const HEADER = 'lender,term,rate,date\n';

function saved(t, content) {
  const file = join(scratchFolder(t), 'rates.csv');
  writeFileSync(file, content);
  return file;
}

test('a file as a spreadsheet saves it reads like a clean one', (t) => {
  const swedish =
    '\uFEFFSnitträntor, hösten 2026;;;\r\n;;;\r\nLender;TERM;Rate;Date;Not\r\n\r\nMarket;Floating;2,7;2026-09;\r\n;;;\r\n länsförsäkringar ;1Y;"3,125 %";2026/10/01;ny\r\n';
  for (const content of [
    `${HEADER}market,floating,2.70,2026-09-01\nLänsförsäkringar,1y,3.125,2026-10-01`,
    'date,rate,term,lender\n2026-09-01 00:00:00,"2,70",floating,market\n20261001,3.125,1y,Lansforsakringar\n',
    swedish,
    Buffer.from(swedish.replaceAll(';', '\t'), 'utf16le'),
  ]) {
    assert.deepEqual(readRatesFile(saved(t, content)), [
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
    [`${HEADER}market,1y,,2026-09`, /line 2: the rate ""/],
    [`${HEADER}market,1y,3,10,2026-09`, /line 2: more values than columns/],
    [`${HEADER}market,1y,3,01/09/2026`, /line 2: the date "01\/09\/2026"/],
    [`${HEADER}market,1y,3,2026-09\nMarket,1y,3.1,2026-09-01`, /line 3: .* already has the rate 3/],
    [`${HEADER}market,1y,"3,2026-09`, /Quote Not Closed.*line 2/],
  ])
    assert.throws(() => readRatesFile(saved(t, content)), cause);
});

test("the operator's file is laid over the shipped rates, and the last good one stays", async (t) => {
  const file = saved(t, `${HEADER}market,floating,3.1,2026-12\nmarket,1y,3.3,2026-09\nmarket,3y,9,2027-02`);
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
