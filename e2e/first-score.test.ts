import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, startProduct } from './support';

const product = await startProduct();

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function signIn(page, email) {
  await field(page, 'Email address').fill(email);
  await assertAccessible(page);
  await button(page, 'Send code').click();
  await field(page, 'One-time code').waitFor();
  await assertAccessible(page);
  await page.keyboard.insertText(await product.codeFor(email));
  await page.keyboard.press('Enter');
}

test('a new user signs in, types two loans, sees the score and deletes the account', async (t) => {
  const page = await product.open(t);
  await signIn(page, 'new@example.com');
  await page.waitForURL('**/connect');
  await page.goBack();
  await page.getByText('No loans yet').waitFor();

  await button(page, 'Add a loan').click();
  await field(page, 'Balance').pressSequentially('1000000');
  await field(page, 'Interest rate').pressSequentially('20');
  await field(page, 'Amortization a month').pressSequentially('3000');
  await button(page, 'Save').click();
  await page.getByText('The rate must be between 0 and 15 %.').waitFor();
  await assertAccessible(page);
  await field(page, 'Interest rate').fill('3');
  await button(page, 'Save').click();
  await page
    .getByTestId('sub-score-debt')
    .getByText(/12 \/ 25/)
    .waitFor();

  await button(page, 'Add a loan').click();
  await field(page, 'Balance').fill('1 000 000,00 kr');
  await field(page, 'Interest rate').pressSequentially('5,0');
  await field(page, 'Amortization a month').fill('0');
  await button(page, 'Save').click();
  const figures = page.getByTestId('key-figures');
  for (const text of ['4.00 %', 'in 56 years']) await figures.getByText(text).waitFor();
  await page.getByTestId('score-card').getByText('2 000 000 kr').waitFor();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, /^Delete account/).click();
  await assertAccessible(page);
  await button(page, 'Delete for good').click();
  await field(page, 'Email address').waitFor();
  await page.waitForFunction(() => !/1000000|example\.com|token/.test(JSON.stringify(localStorage)));

  await signIn(page, 'new@example.com');
  await page.waitForURL('**/connect');
  await page.goto('/');
  await page.getByText('No loans yet').waitFor();
  assert.equal(await page.title(), 'Overview · Mortgage Review');
});

test('a loan is edited by keyboard from a link, with its date intact in Chicago', async (t) => {
  const { page, api, loans } = await product.openSignedIn(t, {
    loans: [{ balance: 2_150_000, rate: 3.125, rateType: 'fixed', bindingEnd: '2037-03-07' }],
    timezoneId: 'America/Chicago',
  });
  await page.goto(`/loans/${loans[0].id}/edit?focus=rate`);
  assert.equal(await field(page, 'Interest rate').inputValue(), '3.125');

  // Two edits in the middle of an amount: the caret must stay where it is.
  for (const key of ['Shift+Tab', 'Home', 'ArrowRight', 'ArrowRight', 'Delete', '9'])
    await page.keyboard.press(key);
  await page.getByRole('combobox', { name: 'Lender' }).press('N');
  await button(page, 'Save').press('Enter');
  await page.getByText('Fixed until 7 March 2037').waitFor();
  const { balance, rate, bindingEnd, lender } = await api('GET', `/loans/${loans[0].id}`);
  assert.deepEqual([balance, rate, bindingEnd, lender], [2_950_000, 3.125, '2037-03-07', 'Nordax']);
});

test('a loan is deleted from its editor with no question about the typing', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}] });
  await button(page, /1001/).last().click();
  await button(page, 'Edit').click();
  await field(page, 'Balance').fill('500');
  await button(page, 'Delete loan').click();
  await button(page, 'Delete').click();
  await page.getByText('No loans yet').waitFor();
  await page.waitForURL(`${product.url}/`);
});

test("the browser's Back asks before typing is lost", async (t) => {
  const { page } = await product.openSignedIn(t);
  await button(page, 'Add a loan').click();
  await field(page, 'Balance').fill('500');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Balance').inputValue(), '500');
  await page.waitForURL(/check-in|loans\/new/);

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await page.getByText('No loans yet').waitFor();
  await page.waitForURL(`${product.url}/`);
});

test('with no network the app still opens, on every screen, and recovers by itself', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}] });
  await page.getByText('Total debt').waitFor();
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    while (!(await caches.match('/'))) await new Promise((resolve) => setTimeout(resolve, 50));
  });

  await page.context().setOffline(true);
  await page.reload();
  await page.getByText(/^Last updated/).waitFor();
  await page.getByTestId('score-card').getByText('2 000 000 kr').waitFor();
  assert.ok(await button(page, 'Refresh').isDisabled());
  await assertAccessible(page);
  await button(page, /^What if/).click();
  await page.getByRole('heading', { name: 'What if', level: 1 }).waitFor();

  await page.context().setOffline(false);
  await page.waitForFunction(() => !document.body.innerText.includes('You are offline'));
});

test('signing out in one tab signs out the other', async (t) => {
  const { page } = await product.openSignedIn(t, { loans: [{}], path: '/profile' });
  const other = await page.context().newPage();
  await other.goto('/');
  await other.getByText('Total debt').waitFor();
  await button(page, /^Sign out .*@/).click();
  await field(other, 'Email address').waitFor();
});

test('the plain screens hold in Swedish at 320 wide and 200 % text', async (t) => {
  const { page, loans } = await product.openSignedIn(t, {
    loans: [{}],
    language: 'sv',
    width: 320,
    textPercent: 200,
  });
  const titles = {
    [`/loans/${loans[0].id}`]: 'Lån',
    '/loans/new': 'Lägg till lån',
    [`/loans/${loans[0].id}/edit`]: 'Ändra lån',
    '/check-in?fix=500000': 'Stäm av',
    '/basis': 'Bankens underlag',
    '/household': 'Ditt hushåll',
    '/profile': 'Profil',
    '/feedback': 'Lämna synpunkter',
    '/privacy': 'Integritet',
  };
  for (const [path, name] of Object.entries(titles)) {
    await page.goto(path);
    await page.getByRole('heading', { name, exact: true, level: 1 }).waitFor();
    await assertAccessible(page);
  }
});
