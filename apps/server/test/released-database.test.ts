import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../src/base/support/time';
import { openConsent } from '../src/features/bank/connections/consent';
import first from './fixtures/0.1.0.json';
import second from './fixtures/0.2.0.json';
import { startOnRelease } from './support/released';

/** A later release may add fields. */
const cutTo = (expected, actual) =>
  expected && typeof expected === 'object'
    ? Object.assign(
        Array.isArray(expected) ? [] : {},
        Object.fromEntries(Object.keys(expected).map((key) => [key, cutTo(expected[key], actual[key])])),
      )
    : actual;

const RELEASES = [
  { release: '0.1.0', ...first, alerts: ['sync_failed', 'rate_change', 'consider_fixed'], mailsToUser: 0 },
  { release: '0.2.0', ...second, mailsToUser: 1 },
];

// The fixtures are never regenerated: they are what operators already have on disk.
for (const { release, start, answers, alerts, consentId, mailsToUser } of RELEASES)
  test(`a database from release ${release} opens with everything in it`, async (t) => {
    const api = await startOnRelease(t, release, { start });
    const user = await api.signIn();

    for (const [path, expected] of Object.entries(answers))
      assert.deepEqual(cutTo(expected, await user.get(path)), expected);
    assert.deepEqual(
      (await user.get('/notifications')).map(({ type }) => type),
      alerts,
    );
    assert.deepEqual(
      (await user.get('/overview')).advice.filter(({ dismissed }) => dismissed).map(({ id }) => id),
      ['rate.negotiate'],
    );

    const connection = await api.db.selectFrom('connections').selectAll().executeTakeFirst();
    assert.equal(openConsent(api.services, connection).consentId, consentId);
    api.mail.length = 0;
    api.advance(DAY);
    await api.runJobs();
    const mailsTo = (address) => api.mail.filter(({ to }) => to === address).length;
    assert.deepEqual([mailsTo('team@example.com'), mailsTo('a@example.com')], [2, mailsToUser]);
  });
