import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openConsent } from '../src/features/bank/connections/consent';
import released from './fixtures/0.1.0.json';
import { startOnRelease } from './support/released';

/** A later release may add fields. */
const cutTo = (expected, actual) =>
  expected && typeof expected === 'object'
    ? Object.assign(
        Array.isArray(expected) ? [] : {},
        Object.fromEntries(Object.keys(expected).map((key) => [key, cutTo(expected[key], actual[key])])),
      )
    : actual;

// The fixtures are never regenerated: they are what operators already have on disk.
test('a database from release 0.1.0 opens with everything in it', async (t) => {
  const api = await startOnRelease(t, '0.1.0');
  const user = await api.signIn();

  for (const [path, expected] of Object.entries(released.answers))
    assert.deepEqual(cutTo(expected, await user.get(path)), expected);
  assert.deepEqual(
    (await user.get('/notifications')).map(({ type }) => type),
    ['sync_failed', 'rate_change', 'consider_fixed'],
  );
  assert.deepEqual(
    (await user.get('/overview')).advice.filter(({ dismissed }) => dismissed).map(({ id }) => id),
    ['rate.negotiate'],
  );

  const connection = await api.db.selectFrom('connections').selectAll().executeTakeFirst();
  assert.equal(openConsent(api.services, connection).consentId, released.consentId);
  await api.runJobs();
  assert.equal(api.mail.filter(({ to }) => to === 'team@example.com').length, 2);
});
