import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, eventually, startProduct } from './support';

const product = await startProduct({ mail: true });

const button = (within, name) => within.getByRole('button', { name, exact: typeof name === 'string' });
const field = (within, name) => within.getByRole('textbox', { name, exact: true });
const part = (page, number) => page.getByRole('group', { name: `Swedbank, part ${number}` });
const ring = (page, total) => page.getByRole('img', { name: new RegExp(`^Score ${total} of 100`) });

async function fill(within, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(within, name).pressSequentially(text);
}

async function typeThreeParts(page) {
  await button(page, 'Add a loan').click();
  await page.getByRole('combobox', { name: 'Lender' }).selectOption('Swedbank');
  await fill(part(page, 1), { Balance: '1400000', 'Interest rate': '3,14', 'Amortization a month': '6500' });
  await button(part(page, 1), /^More/).click();
  await fill(part(page, 1), { 'Discount (optional)': '0,75', "Discount's last day": '20270331' });

  const fixedParts = [
    { Balance: '1300000', 'Interest rate': '1,39', 'Binding ends': '20270301' },
    { Balance: '1200000', 'Interest rate': '3,85', 'Binding ends': '20281101' },
  ];
  for (const [at, texts] of fixedParts.entries()) {
    await button(page, 'Add a part').click();
    await part(page, at + 2)
      .getByRole('combobox', { name: 'Rate type' })
      .selectOption('Fixed');
    await fill(part(page, at + 2), { ...texts, 'Amortization a month': '0' });
  }
  await fill(page, {
    'Value of the home or homes these loans are on': '5200000',
    'Household income a month, before tax': '88000',
  });
  await assertAccessible(page);
  await button(page, 'Save').click();
}

test('three typed parts keep themselves current past a binding and a discount, and one tap confirms them', async (t) => {
  const { page, api, email } = await product.openSignedIn(t);
  await typeThreeParts(page);
  await button(page, /^Over time/).click();
  assert.equal((await api('GET', '/scores')).length, 1);
  await page.getByText(/^If you do nothing, in April.2027/).waitFor();
  const promise = await page.getByText(/kr a month, and score \d+$/).textContent();
  const [, cost, score] = /^(.+kr) a month, and score (\d+)$/.exec(promise);
  await page.close();

  // The app stays closed while the alerts fall due.
  await product.setClock('2027-02-01T09:00:00Z');
  await eventually(async () =>
    (await api('GET', '/notifications')).some(({ type }) => type === 'discount_ends'),
  );
  await product.setClock('2027-02-03T09:00:00Z');
  const mail = await product.waitForMail(email, /A discount on one of your loans is about to end/);
  assert.doesNotMatch(mail.text, /Swedbank|kr\b/);

  await product.setClock('2027-04-06T09:00:00Z');
  const later = await product.openSignedIn(t, { email });
  await ring(later.page, score).waitFor();
  await later.page.getByText(cost, { exact: true }).waitFor();
  const marks = later.page.getByText(/estimated|≈/i);
  await button(later.page, /Part 2.*3\.89.%, estimated/).waitFor();
  assert.ok((await marks.count()) > 1);

  await button(later.page, /^Check your figures/).click();
  await later.page.getByText(/^Last checked on 6.January.2027\. Compare/).waitFor();
  await part(later.page, 2)
    .getByRole('radiogroup', { name: /^The binding ended on 1.March/ })
    .waitFor();
  await assertAccessible(later.page);
  await button(later.page, 'These are right').click();
  await later.page.getByText('Checked today').waitFor();
  assert.deepEqual(await marks.allTextContents(), []);
  await ring(later.page, score).waitFor();
  await later.page.getByText(cost, { exact: true }).waitFor();
});

test('with 50 parts, a save brings the one that is wrong into view', async (t) => {
  const loans = Array(50).fill({ balance: 100_000, monthlyAmortization: 100 });
  const { page, api } = await product.openSignedIn(t, { loans, width: 320, height: 568, path: '/check-in' });
  await button(page, /^Show all/).click();
  const wrong = page.getByRole('group', { name: 'SBAB, 1040' });
  await button(wrong, /^More/).click();
  await field(wrong, 'Balance').fill('50');
  await button(wrong, /^Less/).click();
  await page
    .getByText(/^Last checked/)
    .last()
    .scrollIntoViewIfNeeded();
  await button(page, 'Save').click();

  const message = wrong.getByText('Amortization must be between 0 kr and the balance.');
  const footer = await button(page, 'Save').boundingBox();
  await eventually(async () => {
    const { y, height } = await message.boundingBox();
    return y > 0 && y + height < footer.y;
  }, 'The message in view');
  assert.equal((await api('GET', '/overview')).totalDebt, 5_000_000);
});
