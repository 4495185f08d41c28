import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { openConsent } from '../src/features/bank/connections/consent';
import released from './fixtures/0.1.0.json';
import { startApi } from './support/api';
import { scratchFolder } from './support/database';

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
  const DATA_DIR = scratchFolder(t);
  const file = join(DATA_DIR, 'released.sqlite');
  copyFileSync(new URL('fixtures/0.1.0.sqlite', import.meta.url), file);
  const api = await startApi(t, { database: { file }, environment: { DATA_DIR }, catchMail: true });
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
