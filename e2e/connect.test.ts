import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct();

const button = (page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Presses a button that opens the demo bank, and gives its tab. */
async function tabOpenedBy(page, name: string | RegExp) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), button(page, name).click()]);
  return tab;
}

async function signAt(bank) {
  await button(bank, 'Sign').click();
  await button(bank, 'Change rate').first().waitFor();
  await bank.close();
}

test('a new user registers, connects the demo bank, signs and sees a score', async (t) => {
  const page = await product.open(t);
  await page.getByLabel('Email address').fill('new@example.com');
  await button(page, 'Send code').click();
  await page.getByLabel('One-time code').fill(await product.codeFor('new@example.com'));
  await button(page, 'Sign in').click();

  await page.getByText('Step 2 of 3').waitFor();
  await button(page, /^Demo bank/).waitFor();
  await assertAccessible(page);
  const bank = await tabOpenedBy(page, /^Demo bank/);
  await button(page, 'Open the demo bank').waitFor();
  await assertAccessible(page);
  await signAt(bank);

  await page.getByText('2 400 000 kr').first().waitFor();
  await page.getByRole('img', { name: /of 100/ }).waitFor();
  await assertAccessible(page);

  await button(page, /^Remove sample loans/).click();
  await button(page, 'Yes, remove').click();
  await page.getByText('No loans yet').waitFor();
});

test('with a typed loan the demo bank asks first, and the loan is back as it was afterwards', async (t) => {
  const { page, api, loans } = await product.openSignedIn(t, { path: '/connect', loans: [{}] });
  await button(page, /^Demo bank/).click();
  await signAt(await tabOpenedBy(page, 'Connect anyway'));
  await page.waitForURL('**/connect/duplicates');
  await button(page, /^Yes, it is DEMO-1001/).waitFor();
  await assertAccessible(page);

  await button(page, /^Yes, it is DEMO-1001/).click();
  await button(page, 'Set it aside').click();
  await page.getByText('2 400 000 kr').first().waitFor();
  await button(page, /^Remove sample loans/).click();
  await button(page, 'Yes, remove').click();
  await page.getByText('2 000 000 kr').first().waitFor();
  assert.deepEqual(await api('GET', '/loans'), loans);
});

test('a rate that is changed at the bank brings an alert, which opens the loan', async (t) => {
  const { page } = await product.openSignedIn(t, { path: '/connect' });
  await signAt(await tabOpenedBy(page, /^Demo bank/));
  await page.getByText('2 400 000 kr').first().waitFor();

  await page.getByRole('tab', { name: 'Profile' }).click();
  const bank = await tabOpenedBy(page, 'Change a rate at the demo bank');
  await assertAccessible(page);
  await bank.getByLabel('Rate, %').first().fill('3,45');
  await Promise.all([bank.waitForEvent('load'), button(bank, 'Change rate').first().click()]);
  await bank.close();

  await page.getByRole('tab', { name: 'Overview' }).click();
  // The overview answers after the alert, so the refresh ends with the alert's toast on screen.
  const alertShown = page.getByRole('alert').getByText('Your rate has changed').waitFor();
  await page.route('**/api/sync', async (sync) => {
    const response = await sync.fetch();
    await page.route(/\/api\/overview/, (overview) => alertShown.then(() => overview.continue()));
    await sync.fulfill({ response });
  });
  await button(page, 'Refresh').click();
  await alertShown;
  await button(page, 'Refresh').and(page.locator(':not([aria-busy=true])')).waitFor();
  assert.equal(await page.getByRole('alert').getByText('Updated', { exact: true }).count(), 0);
  await button(page, 'Alerts, some unread').click();
  await button(page, /from 3\.15\s% to 3\.45\s%/).waitFor();
  await page.getByRole('alert').getByText('Your rate has changed').waitFor({ state: 'detached' });
  await assertAccessible(page);
  await button(page, /from 3\.15\s% to 3\.45\s%/).click();
  await page.waitForURL(/\/loans\/[\da-f-]{36}$/);
});

test('past a blocked pop-up and a reload the button opens the bank, and cancelling there offers another try', async (t) => {
  const { page, api } = await product.openSignedIn(t, { path: '/connect' });
  await page.evaluate('void (window.open = () => null)');
  await button(page, /^Demo bank/).click();
  await page.waitForFunction(() => localStorage.getItem('persist:cache')?.includes('sign?token'));
  await page.waitForURL('**/connect/signing');
  await page.reload();

  await button(await tabOpenedBy(page, 'Open the demo bank'), 'Cancel').click();
  await page.getByText('The signing was cancelled.').waitFor();
  await assertAccessible(page);
  assert.deepEqual(await api('GET', '/connections'), []);

  await signAt(await tabOpenedBy(page, 'Try again'));
  await page.getByText('2 400 000 kr').first().waitFor();
});

test('a bank with no link leads to the editor with its name filled in', async (t) => {
  const { page } = await product.openSignedIn(t, { path: '/connect' });
  await page.getByLabel('Search for your bank').fill('olands');
  await page.getByText('Choose your bank, and enter your loans yourself.').waitFor();
  await assertAccessible(page);
  await button(page, /^Ölands Bank/).click();
  await page.getByLabel('Balance').waitFor();
  assert.equal(await page.getByLabel('Lender', { exact: true }).inputValue(), 'Ölands Bank');
});
