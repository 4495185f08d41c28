import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct({ mail: true, env: { OPERATOR_CONTACT: 'Drift AB, drift@example.com' } });

const press = (page, name) => page.getByRole('button', { name }).click();

test('a newcomer reads the privacy text, and signs in with the mailed code after a restart', async (t) => {
  const page = await product.open(t);
  await press(page, 'How your data is used');
  await page.getByText('Drift AB, drift@example.com').waitFor();
  await page.getByText(/^Feedback and offer requests are mailed/).waitFor();
  await assertAccessible(page);
  await press(page, 'Back');

  await page.getByRole('textbox', { name: 'Email address' }).fill('new@example.com');
  await press(page, 'Send code');
  await page.getByText('We sent a code to new@example.com.').waitFor();
  const code = await product.codeFor('new@example.com');
  await page.waitForFunction(() => localStorage.getItem('persist:cache').includes('new@example.com'));
  await page.goto('/');
  await page.getByRole('textbox', { name: 'One-time code' }).fill(code);
  await press(page, 'Sign in');
  await page.waitForURL('/connect');
});

test('feedback reaches the team once, though its first answer is lost', async (t) => {
  const { page, email } = await product.openSignedIn(t, { path: '/feedback' });
  const send = async (message) => {
    await page.getByRole('textbox', { name: 'Your message' }).fill(message);
    await press(page, 'Send');
  };
  await page.route('**/api/feedback', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send('Räntan <b>stämmer</b>');
  await page.getByText(/could not be reached/).waitFor();
  await press(page, 'Send');
  await page.getByText('Thank you for your feedback').waitFor();

  // Mail leaves in order, so a double would come before this one.
  await page.goto('/feedback');
  await send('The last');
  await product.waitForMail('team@example.com', /The last/);
  const mails = await product.mailTo('team@example.com');
  assert.deepEqual(
    mails.map((mail) => mail.text.trim()),
    [`From ${email}\n\nRäntan <b>stämmer</b>`, `From ${email}\n\nThe last`],
  );
});

test('Download my data gives a file with the loans and no session', async (t) => {
  const { page, token } = await product.openSignedIn(t, {
    path: '/profile',
    loans: [{ balance: 1_234_567 }],
  });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /^Download my data/)]);
  assert.equal(download.suggestedFilename(), 'mortgage-review-2027-01-06.json');
  const json = await text(await download.createReadStream());
  assert.equal(JSON.parse(json).tables.loans[0].balance, 1_234_567);
  assert.ok(!json.includes(token));
});
