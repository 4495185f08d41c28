import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { causes, fieldsOf } from './support/calendar';
import { startOnRelease } from './support/released';

/** Stores copies of 0.1.0's typed loan, with what is given changed. */
async function addOldLoans(db, ...changes) {
  const typed = await db.selectFrom('loans').selectAll().where('bankCode', 'is', null).executeTakeFirst();
  const rows = changes.map((change, at) => ({ ...typed, id: randomUUID(), position: 10 + at, ...change }));
  await db.insertInto('loans').values(rows).execute();
}

test("0.1.0's loans are dated by their last change, rate and sync, on the Stockholm calendar", async (t) => {
  async function prepare(db) {
    await db
      .updateTable('loans')
      .set({ updatedAt: Date.parse('2026-09-30T22:30:00Z') })
      .execute();
    await db
      .updateTable('rate_history')
      .set({ observedAt: Date.parse('2026-08-15T09:00:00Z') })
      .execute();
    await db
      .updateTable('connections')
      .set({ lastSyncAt: Date.parse('2026-12-31T22:30:00Z') })
      .execute();
  }
  const user = await (await startOnRelease(t, '0.1.0', { prepare })).signIn();
  assert.deepEqual(
    (await user.get('/loans')).map((loan) => fieldsOf(loan, 'balanceDate', 'rateDate', 'balanceToday')),
    [
      ['2026-10-01', '2026-08-15', 791_000],
      ['2026-12-31', '2026-12-31', 1_997_000],
    ],
  );
});

test("0.1.0's lenders get one spelling each", async (t) => {
  const spellings = {
    'SBAB Bank AB (publ)': 'SBAB',
    lansforsakringar: 'Länsförsäkringar',
    Stadshypotek: 'Handelsbanken',
    'ica-banken': 'ICA Banken',
    'Mormors bank': 'Mormors bank',
    'MORMORS  Bank': 'Mormors bank',
    'Annan långivare': 'Other lender',
  };
  const prepare = (db) => addOldLoans(db, ...Object.keys(spellings).map((lender) => ({ lender })));
  const user = await (await startOnRelease(t, '0.1.0', { prepare })).signIn();
  assert.deepEqual(
    (await user.get('/loans')).slice(2).map(({ lender }) => lender),
    Object.values(spellings),
  );
});

test("0.1.0's hidden cards stay hidden", async (t) => {
  const bindings = { 'duration.binding-ends': 'warn::2000@2027-03-20,3125@2027-03-07' };
  for (const [propertyValue, hidden, shownAs] of [
    [6_500_000, { 'amortization.faster': 'info:0:' }, 'amortization.faster'],
    [5_000_000, { 'amortization.faster': 'info:1:' }, 'amortization.faster'],
    [4_000_000, { 'amortization.below-minimum': 'warn:2:' }, 'amortization.below-target'],
  ]) {
    async function prepare(db) {
      await addOldLoans(
        db,
        { balance: 400_000, rate: 2, bindingEnd: '2027-03-20', monthlyAmortization: 0 },
        { state: 'closed' },
      );
      await db
        .updateTable('loans')
        .set({ amortizationOverride: 1000 })
        .where('bankCode', '=', 'sbab')
        .execute();
      await db
        .updateTable('users')
        .set({ propertyValue, dismissals: JSON.stringify({ ...bindings, ...hidden }) })
        .execute();
    }
    const api = await startOnRelease(t, '0.1.0', { prepare });
    await api.runJobs();
    const { advice } = await (await api.signIn()).get('/overview');
    assert.deepEqual(
      advice.filter(({ dismissed }) => dismissed).map(({ id }) => id),
      ['duration.binding-ends', shownAs],
    );
  }
});

test('points that the new rules move are recorded as that, and those that they leave are not', async (t) => {
  async function prepare(db) {
    const score = JSON.stringify({
      total: 78,
      rateScore: 3,
      durationScore: 25,
      debtScore: 25,
      amortScore: 25,
    });
    await db.updateTable('score_snapshots').set({ score }).execute();
    await db.updateTable('users').set({ recordedPoints: '3 25 25 25' }).execute();
  }
  const moved = await (await startOnRelease(t, '0.1.0', { prepare })).signIn();
  const [latest, ...released] = await moved.get('/scores');
  assert.deepEqual(
    [latest.cause, latest.rules, [...new Set(released.map(({ rules }) => rules))]],
    ['rules', 2, [1]],
  );

  const api = await startOnRelease(t, '0.1.0', { start: '2027-01-07T09:00:00Z' });
  await api.runJobs();
  const user = await api.signIn();
  assert.equal((await causes(user)).length, released.length);
  // No job runs on the day that the binding ends, so only a baseline under the new rules can tell what happened.
  api.advance(70 * DAY);
  assert.equal((await causes(await api.signIn()))[0], 'binding');
});

test("0.1.0's unread alerts set off no mail, and are not raised again", async (t) => {
  const api = await startOnRelease(t, '0.1.0', { start: '2027-01-20T09:00:00Z' });
  for (const wait of [0, 2 * DAY]) {
    api.advance(wait);
    await api.runJobs();
  }
  assert.deepEqual(
    api.mail.filter(({ to }) => to === 'a@example.com'),
    [],
  );
  const user = await api.signIn();
  assert.deepEqual(
    [(await user.get('/notifications')).length, (await user.get('/profile')).notifyByMail],
    [3, true],
  );
});
