import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { reviewMortgage } from '@mortgage-review/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { isHidden } from '@/features/advice/dismissals';
import { api } from '@/shared/lib/api';
import { openStore } from '@/shared/lib/store';
import { cacheConfig } from '@/shared/lib/store/cache';
import { ANSWER_SCHEMAS, SLICE_SCHEMAS } from '@/shared/lib/store/cache-schema';
import { answersOfVersion2 } from '@/shared/lib/store/migrations/version-2';
import '@/shell/later-screens';

import { version as release } from '../package.json';
import firstCache from './fixtures/cache-0.1.0.json';
import {
  closeApp,
  control,
  device,
  openApp,
  openTab,
  restartApp,
  screen,
  setOnline,
  signIn,
} from './support';

const CACHE_KEY = 'persist:cache';
const FIXTURES = join(__dirname, 'fixtures');
const SHAPE_FILE = `shape-of-cache-${cacheConfig.version}.json`;

const read = (file) => JSON.parse(readFileSync(join(FIXTURES, file), 'utf8'));
const write = (file, value) => writeFileSync(join(FIXTURES, file), `${JSON.stringify(value, null, 2)}\n`);
const endpointOf = (key) => key.split(':')[0];

/** One line for each field, with its type. Descriptions and limits are no part of the shape. */
function fieldsOf(node, path) {
  const { properties, required = [], items, anyOf, oneOf = anyOf, additionalProperties, type = 'any' } = node;
  if (oneOf) return oneOf.flatMap((choice) => fieldsOf(choice, path));
  if (items) return fieldsOf(items, `${path}[]`);
  if (properties)
    return Object.entries(properties).flatMap(([name, field]) =>
      fieldsOf(field, `${path}.${name}${required.includes(name) ? '' : '?'}`),
    );
  if (additionalProperties) return fieldsOf(additionalProperties, `${path}.*`);
  return [`${path}: ${node.enum?.join(' | ') ?? node.const ?? node.format ?? type}`];
}

const shape = () =>
  Object.entries({ ...SLICE_SCHEMAS, ...ANSWER_SCHEMAS })
    .flatMap(([name, schema]) => fieldsOf(z.toJSONSchema(schema, { unrepresentable: 'any' }), name))
    .sort();

function expectToFit(state) {
  for (const [name, schema] of Object.entries(SLICE_SCHEMAS)) schema.parse(state[name]);
  for (const [key, { data }] of Object.entries(state.answers))
    expect([key, ANSWER_SCHEMAS[endpointOf(key)].safeParse(data).error]).toEqual([key, undefined]);
}

const queries = () => Object.values(api.endpoints).filter((endpoint) => endpoint.useQuery);

test('every query has a schema, and what the app keeps fits it', async () => {
  const user = await signIn();
  await control('peers', { count: 30, propertyValue: 4_500_000 });
  await user.setProfile({ propertyValue: 4_500_000, monthlyIncome: 65_000 });
  await user.addLoan();
  const fixed = {
    lender: 'Nordea',
    balance: 900_000,
    rate: 2.35,
    rateType: 'fixed',
    bindingEnd: '2028-09-01',
  };
  const { id } = await user.addLoan({ ...fixed, monthlyAmortization: 0 });

  const store = await openStore();
  for (const { name, initiate } of queries())
    await store.dispatch(initiate(name === 'getLoan' ? id : undefined, { subscribe: false })).unwrap();
  expect(Object.keys(store.getState().answers).map(endpointOf).sort()).toEqual(Object.keys(ANSWER_SCHEMAS));
  expectToFit(store.getState());

  if (process.env.RECORD_CACHE) {
    await openApp();
    await closeApp();
    write(`cache-${release}.json`, JSON.parse(await AsyncStorage.getItem(CACHE_KEY)));
    write(SHAPE_FILE, shape());
  }
});

// If this fails, raise VERSION in cache.ts, add a migration, and run this file with RECORD_CACHE=1.
test('the cache has the shape that was recorded for its version', () => {
  expect(shape()).toEqual(read(SHAPE_FILE));
});

test.each(readdirSync(FIXTURES).filter((file) => file.startsWith('cache-')))(
  '%s opens whole, offline',
  async (file) => {
    const stored = read(file);
    await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(stored));
    device.keychain.set('session-token', 'token');
    const state = (await openStore()).getState();
    expectToFit(state);
    expect(Object.keys(state.answers).sort()).toEqual(Object.keys(JSON.parse(stored.answers).value).sort());

    setOnline(false);
    await openApp();
    await screen.findAllByText('2 900 000 kr');
    await openTab('Profile');
    await screen.findByText('4 500 000 kr');
    await restartApp(`/loans/${state.answers.getOverview.data.loans[1].id}`);
    await screen.findByText('Rate history');
    expect(screen.queryByText(/history appears when/)).toBeNull();
  },
);

describe("0.1.0's answers", () => {
  const answers = () => JSON.parse(firstCache.answers).value;
  const kept = (data) => ({ data, receivedAt: Date.parse('2027-01-06T09:00:01Z') });

  test('date a typed loan by its last change and its rate history, and a fetched one by its sync', () => {
    const old = answers();
    const [fetched, typed] = old.getOverview.data.loans;
    fetched.connectionId = fetched.id;
    old.getConnections = kept([{ id: fetched.id, lastSyncAt: '2027-01-04T23:30:00.000Z' }]);
    typed.updatedAt = '2026-11-15T10:00:00.000Z';
    old[`getLoan:"${typed.id}"`].data.rateHistory[0].observedAt = '2026-03-01T10:00:00.000Z';

    expect(answersOfVersion2(old).getOverview.data.loans).toMatchObject([
      { balanceDate: '2027-01-05', rateDate: '2027-01-05', marketThen: 2.72 },
      { balanceDate: '2026-11-15', rateDate: '2026-03-01', marketThen: null },
    ]);
  });

  test("keep a hidden card hidden, and the lenders' rates", () => {
    const old = answers();
    old.getOverview.data.advice.find(({ rule }) => rule === 'amortization.faster').dismissed = true;
    old.getRates = kept({ offers: [{ lender: 'SEB', rate: 2.6, date: '2026-09-01', savingPerYear: 9 }] });

    const {
      getOverview: { data: overview },
      getAverages,
    } = answersOfVersion2(old);
    const { advice } = reviewMortgage({ ...overview, benchmark: null });
    expect(advice.filter((card) => isHidden(card, { overview }))).toMatchObject([
      { rule: 'amortization.faster' },
    ]);
    expect(ANSWER_SCHEMAS.getAverages.parse(getAverages.data)).toMatchObject([{ lender: 'SEB', rate: 2.6 }]);
  });

  test('lose a comparison that is older than a loan', () => {
    const old = answers();
    old.getOverview.data.loans[0].updatedAt = '2027-01-06T12:00:00.000Z';
    expect(answersOfVersion2(old)).not.toHaveProperty('getComparison');
  });
});
