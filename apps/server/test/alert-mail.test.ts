import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR } from '../src/base/support/time';
import { mailUnreadAlerts } from '../src/features/inbox/mail';
import { fixedUntil, startOverTime } from './support/calendar';
import { SWEDISH } from './support/client';

async function startWithMail(t) {
  const started = await startOverTime(t, { catchMail: true });
  const { api } = started;
  /** The alert mails that the wait brings. */
  async function mailAfter(ms) {
    api.mail.length = 0;
    api.advance(ms);
    await api.runJobs();
    return api.mail.filter(({ headers }) => headers?.['List-Unsubscribe']);
  }
  return { ...started, mailAfter, raiseAlert: () => started.user.addLoan(fixedUntil('2027-03-01')) };
}

test('someone who never opens the app is mailed once, in their language, with no figures', async (t) => {
  const { user, mailAfter } = await startWithMail(t);
  await user.with(SWEDISH).addLoan({ name: 'Huset', rate: 3.85, discount: 0.5, discountEnd: '2027-04-20' });
  await user.get('/overview');
  assert.deepEqual([await mailAfter(14 * DAY), await mailAfter(DAY - 1)], [[], []]);
  const [mail, ...others] = await mailAfter(1);
  assert.deepEqual(
    [mail.to, mail.subject, others],
    ['a@example.com', 'Du har en oläst notis om ditt bolån', []],
  );
  assert.match(mail.text, /Ränterabatten.*\nhttp:\/\/localhost:3000\/alerts\n/s);
  assert.doesNotMatch(mail.text.replace(/http\S+/g, ''), /\d|SBAB|Huset/);
  assert.deepEqual(await mailAfter(3 * DAY), []);
});

test('the mail follows the language last used, and has both until one is known', async (t) => {
  const { user, mailAfter, raiseAlert } = await startWithMail(t);
  await raiseAlert();
  assert.match((await mailAfter(DAY))[0].text, /Bindningstiden.*A binding/s);
  for (const language of ['sv', 'en-GB']) await user.with({ 'accept-language': language }).get('/overview');
  await raiseAlert();
  assert.match((await mailAfter(DAY))[0].text, /^A binding/);
});

test('there is at most one mail a day, also with two servers, and none for what has been read', async (t) => {
  const { api, user, mailAfter, raiseAlert } = await startWithMail(t);
  for (const wait of [0, HOUR]) {
    await raiseAlert();
    api.advance(wait);
  }
  await raiseAlert();
  api.advance(DAY - HOUR);
  await Promise.all([mailUnreadAlerts(api.services), mailUnreadAlerts(api.services)]);
  const counts = [];
  for (const wait of [0, HOUR, DAY - HOUR - 1, 1]) counts.push((await mailAfter(wait)).length);
  assert.deepEqual(counts, [1, 0, 0, 1]);

  await raiseAlert();
  await user.post('/notifications/read', { ids: [(await user.get('/notifications'))[0].id] });
  assert.deepEqual(await mailAfter(2 * DAY), []);
});

test('following the stop link only asks; one POST stops the mail, and a changed link does nothing', async (t) => {
  const { api, user, mailAfter, raiseAlert } = await startWithMail(t);
  await raiseAlert();
  const [{ headers, text }] = await mailAfter(DAY);
  const link = headers['List-Unsubscribe'].slice(1, -1);
  assert.deepEqual(
    [text.includes(link), headers['List-Unsubscribe-Post']],
    [true, 'List-Unsubscribe=One-Click'],
  );

  const isOn = async () => (await user.get('/profile')).notifyByMail;
  const post = (url, type = 'application/x-www-form-urlencoded') =>
    api.app.inject({
      method: 'POST',
      url,
      headers: { 'content-type': type },
      body: 'List-Unsubscribe=One-Click',
    });
  assert.match(
    (await api.app.inject({ url: link, headers: SWEDISH })).body,
    /<form method="post">.*Stäng av/,
  );
  const other = await (await api.signIn('b@example.com')).get('/profile');
  for (const changed of [link.slice(0, -1), link.replace(/[\da-f-]{36}/, other.id)])
    assert.equal((await post(changed)).statusCode, 404);
  assert.equal(await isOn(), true);

  for (const type of [undefined, 'multipart/form-data; boundary=x'])
    assert.equal((await post(link, type)).statusCode, 200);
  await raiseAlert();
  assert.deepEqual([await isOn(), await mailAfter(2 * DAY)], [false, []]);
  await user.put('/profile', { notifyByMail: true });
  assert.deepEqual(await mailAfter(DAY), []);
});

test('with no mail server nothing is queued', async (t) => {
  const { api, user } = await startOverTime(t);
  await user.addLoan(fixedUntil('2027-03-01'));
  api.advance(DAY);
  await api.runJobs();
  assert.deepEqual(await api.db.selectFrom('outbox').selectAll().execute(), []);
});
