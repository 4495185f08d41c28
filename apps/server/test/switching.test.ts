import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE } from '../src/base/support/time';
import { startApi } from './support/api';
import { assertRefused } from './support/client';

const ask = (user, targetLender = 'Nordea') =>
  user.call('POST', '/switch-requests', { targetLender, offeredRate: 0.1 });
const teamMail = (api) => api.mail.filter(({ to }) => to === 'team@example.com');

test('offers are the other lenders that save something, largest first', async (t) => {
  const user = await (await startApi(t)).signIn();
  const { id } = await user.addLoan({ rate: 2.75 });
  const { offers, decision, market } = await user.get('/rates');
  assert.deepEqual(
    offers.map(({ lender, savingPerYear }) => [lender, savingPerYear]),
    [
      ['Swedbank', 1400],
      ['Handelsbanken', 1000],
    ],
  );
  assert.deepEqual([decision.outcome, market.floating], ['neutral', 2.72]);
  for (const lender of ['Nordea', 'SBAB', 'Nobody']) assertRefused(await ask(user, lender), 400, 'no_offer');
  await user.put(`/loans/${id}`, { rate: 0 });
  assert.deepEqual((await user.get('/rates')).offers, []);
});

test('a lender has one open request, at the rate that the server sets', async (t) => {
  const api = await startApi(t, { catchMail: true });
  const user = await api.signIn();
  await user.addLoan();
  const answers = await Promise.all([ask(user), ask(user, 'nordea')]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const [request] = await user.get('/switch-requests');
  assert.deepEqual([request.offeredRate, request.status, request.mailedToTeam], [2.77, 'sent', true]);
  await api.runJobs();
  assert.deepEqual(
    teamMail(api).map(({ subject }) => subject),
    ['Switch request: Nordea'],
  );

  const move = (status) => user.call('PUT', `/switch-requests/${request.id}`, { status });
  assertRefused(await move('accepted'), 409);
  for (const status of ['offer_received', 'accepted', 'accepted'])
    assert.equal((await move(status)).body.status, status);
  assertRefused(await move('declined'), 409);
  assert.equal((await ask(user)).status, 200);
});

test('an untouched request expires after 30 days', async (t) => {
  const api = await startApi(t);
  const user = await api.signIn();
  await user.addLoan();
  assert.equal((await ask(user)).body.mailedToTeam, false);
  const touched = (await ask(user, 'Swedbank')).body;
  api.advance(20 * DAY);
  await user.put(`/switch-requests/${touched.id}`, { status: 'offer_received' });
  api.advance(10 * DAY);
  assert.deepEqual(
    (await user.get('/switch-requests')).map(({ status }) => status),
    ['offer_received', 'expired'],
  );
  assert.equal((await ask(user)).status, 200);
});

test('feedback outlasts a mail outage, and is mailed once', async (t) => {
  const api = await startApi(t, { catchMail: true });
  const user = await api.signIn();
  assertRefused(await user.call('POST', '/feedback', { text: 'x'.repeat(2001) }), 400);
  const deliver = api.services.mailer;
  api.services.mailer = () => Promise.reject(new Error('down'));
  await user.post('/feedback', { text: 'Hej!\r\nBcc: b@example.com' });
  await api.runJobs();

  api.services.mailer = deliver;
  api.advance(MINUTE);
  await Promise.all([api.runJobs(), api.runJobs()]);
  assert.deepEqual(teamMail(api), [
    {
      to: 'team@example.com',
      replyTo: 'a@example.com',
      subject: 'Feedback on Mortgage Review',
      text: 'From a@example.com\n\nHej!\r\nBcc: b@example.com',
    },
  ]);
});

test('one user cannot flood the team, or use up the limit of another', async (t) => {
  const api = await startApi(t);
  const user = await api.signIn();
  for (let sent = 0; sent < 60; sent += 1) await user.post('/feedback', { text: 'Hej' });
  assertRefused(await user.call('POST', '/feedback', { text: 'Hej' }), 429, 'too_many_requests');
  await (await api.signIn('b@example.com')).post('/feedback', { text: 'Hej' });
});
