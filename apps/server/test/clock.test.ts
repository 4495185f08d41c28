import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR } from '../src/base/support/time';
import { startWithBank } from './support/bank';
import { dump } from './support/database';

const YEAR = 365 * DAY;

test('after the clock has jumped a year and come back, every queue goes on', async (t) => {
  const { api, bank, connect } = await startWithBank(t, { catchMail: true });
  await api.runJobs();
  api.advance(YEAR);
  const [user, leaving] = [await api.signIn(), await api.signIn('b@example.com')];
  await connect([{ number: '1', rate: 4, bindingEnd: '2028-02-01' }], user);
  await connect([{ number: '1', rate: 4 }], leaving);
  await api.runJobs();
  await user.post('/connections', { bankCode: 'avanza' });
  await user.post('/feedback', { text: 'Hej' });
  bank.fault({ status: 503 });
  await leaving.delete('/account');
  bank.clearFaults();
  for (let at = 0; at < 20; at += 1)
    await api.guest.call('POST', '/auth/verify', { email: 'a@example.com', code: '000000' });
  const queuesBeyond = async (instant) =>
    Object.entries(await dump(api.db))
      .flatMap(([table, rows]) =>
        rows.some((row) => Object.entries(row).some(([column, at]) => /dueAt$/i.test(column) && at > instant))
          ? table
          : [],
      )
      .sort();

  api.advance(-YEAR);
  const soon = api.services.now() + 2 * DAY;
  assert.deepEqual(await queuesBeyond(soon), [
    'connections',
    'jobs',
    'notifications',
    'outbox',
    'revocations',
    'signings',
  ]);
  bank.setLoans([{ number: '1', rate: 3.8 }]);
  await api.runJobs();

  assert.deepEqual(await queuesBeyond(soon), []);
  assert.equal((await user.get('/loans'))[0].rate, 3.8);
  assert.equal(api.mail.filter(({ to }) => to === 'team@example.com').length, 1);
  assert.equal(bank.consentStatuses().length, 1);
  assert.ok((await api.signIn()).token);
});

test('a small correction of the clock brings nothing forward', async (t) => {
  const { api, connect } = await startWithBank(t);
  await connect([{ number: '1' }]);
  api.advance(2 * HOUR);
  await api.runJobs();
  const before = await dump(api.db);
  api.advance(-HOUR);
  await api.runJobs();
  const { connections, jobs } = await dump(api.db);
  assert.deepEqual([connections, jobs], [before.connections, before.jobs]);
});
