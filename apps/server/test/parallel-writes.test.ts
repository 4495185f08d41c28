import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from '../src/base/database/open';
import { transactionInTurn } from '../src/base/database/turns';
import { DatabaseUnavailable } from '../src/base/database/unavailable';
import { withUserLocked } from '../src/features/users/queries';
import { startApi } from './support/api';
import { assertRefused } from './support/client';
import { atEnd, onPostgres } from './support/database';

test("a user's writes share one limit, which touches neither reads nor others", async (t) => {
  const api = await startApi(t, { settings: { writesPerMinute: 3 } });
  const [user, other] = [await api.signIn(), await api.signIn('b@example.com')];
  const { id } = await user.addLoan();
  await user.put(`/loans/${id}`, { rate: 3 });
  await user.put('/profile', { monthlyIncome: 50_000 });

  const refused = await user.call('DELETE', `/loans/${id}`);
  assertRefused(refused, 429, 'too_many_requests');
  assert.ok(Number(refused.headers['retry-after']) <= 60);
  assert.equal((await user.get('/loans')).length, 1);
  await other.addLoan();
});

test("one user's waiting edits hold no connection that others need", onPostgres, async (t) => {
  const api = await startApi(t);
  const [user, other] = [await api.signIn(), await api.signIn('b@example.com')];
  const { id: userId } = await user.get('/profile');
  const { id } = await user.addLoan();
  let arrived = 0;
  const send = (at) => user.call('PUT', `/loans/${id}`, { rate: 3 + at / 100 }).finally(() => (arrived += 1));

  // Another server holds the user's lock, so none of the edits can end.
  const { db } = await openDatabase(api.database);
  atEnd(t, () => db.destroy());
  const edits = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    const waiting = Array.from({ length: 50 }, (_, at) => send(at));
    for (let at = 0; at < 5; at += 1) await other.addLoan();
    await other.get('/overview');
    assert.equal(arrived, 0);
    return waiting;
  });
  assert.deepEqual(new Set((await Promise.all(edits)).map(({ status }) => status)), new Set([200]));
});

test("others are served between a user's waiting writes", async (t) => {
  const api = await startApi(t);
  const [user, other] = [await api.signIn(), await api.signIn('b@example.com')];
  const { id } = await user.get('/profile');
  let done = 0;
  const writes = Array.from({ length: 200 }, () => withUserLocked(api.db, id, async () => (done += 1)));
  await other.get('/overview');
  assert.ok(done < 200);
  await Promise.all(writes);
});

test('a refusal fails only its own turn, and an outage all who wait', async (t) => {
  const { db } = await startApi(t);
  const outcomes = async (error) => {
    const turns = [() => Promise.reject(error), async () => {}].map((work) =>
      transactionInTurn(db, 'a', work),
    );
    return (await Promise.allSettled(turns)).map(({ status }) => status);
  };
  assert.deepEqual(await outcomes(new DatabaseUnavailable(null)), ['rejected', 'rejected']);
  assert.deepEqual(await outcomes(new Error('Refused')), ['rejected', 'fulfilled']);
});
