import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { startProduct } from './support';

const product = await startProduct();

async function openEditor(t, visit = {}) {
  const user = await product.openSignedIn(t, { loans: [{}], ...visit });
  const { page, api } = user;
  const { id } = user.loans[0];
  const edit = () => page.goto(`/loans/${id}/edit`);
  const field = (name) => page.getByRole('textbox', { name });
  async function save() {
    const answered = page.waitForResponse((response) => response.request().method() !== 'GET');
    await page.getByRole('button', { name: 'Save' }).click();
    await answered;
    return api('GET', `/loans/${id}`);
  }
  await edit();
  return { page, api, id, edit, field, save };
}

const placeCaret = (field, at: number) =>
  field.evaluate((input, position) => {
    input.focus();
    input.setSelectionRange(position, position);
  }, at);

const aroundCaret = (field): Promise<string[]> =>
  field.evaluate(({ value, selectionEnd }) => [value.slice(0, selectionEnd), value.slice(selectionEnd)]);

const digitsIn = (text: string) => text.replace(/\D/g, '');

function afterKey([left, right]: string[], key: string) {
  if (key === 'Backspace') return [left.slice(0, -1), right];
  return key === 'Delete' ? [left, right.slice(1)] : [left + key, right];
}

test('a digit that is replaced in the middle of an amount is saved there', async (t) => {
  const { page, field, save } = await openEditor(t);
  await placeCaret(field(/^Amortization/), 3);
  await page.keyboard.press('Backspace');
  await page.keyboard.press('5');
  assert.equal((await save()).monthlyAmortization, 3500);
});

test('random edits at any caret position change only the digit that they are made on', async (t) => {
  const { page, api, id, edit, field, save } = await openEditor(t, { loans: [{ monthlyAmortization: 0 }] });
  const keys = fc.array(fc.constantFrom('Backspace', 'Backspace', 'Delete', '0', '0', '5', '7'), {
    minLength: 2,
    maxLength: 4,
  });
  const edits = fc.array(fc.tuple(fc.nat(9), keys), { minLength: 2, maxLength: 3 });
  const trials = fc.sample(fc.tuple(fc.constantFrom(3000, 52_500, 2_000_000, 1_111_111), edits), {
    seed: 11,
    numRuns: 12,
  });

  let saves = 0;
  for (const [balance, runs] of trials) {
    await api('PUT', `/loans/${id}`, { balance });
    await edit();
    const input = field('Balance');
    await page.waitForFunction(
      ([element, digits]) => element.value.replace(/\D/g, '') === digits,
      [await input.elementHandle(), String(balance)],
    );
    let expected;
    for (const [at, run] of runs) {
      await placeCaret(input, at);
      for (const key of run) {
        const before = await aroundCaret(input);
        expected = afterKey(before, key).map(digitsIn);
        await page.keyboard.press(key);
        assert.deepEqual((await aroundCaret(input)).map(digitsIn), expected, `${key} in ${before.join('|')}`);
      }
    }
    if (!(/^[1-9]/.test(expected.join('')) && Number(expected.join('')) <= 50_000_000)) continue;
    assert.equal((await save()).balance, Number(expected.join('')));
    saves++;
  }
  assert.ok(saves >= 5, `Only ${saves} trials gave an amount to save`);
});

test('an error on a low field is in view above the Save bar', async (t) => {
  const { page, field } = await openEditor(t, { width: 320, height: 420 });
  await field(/^Amortization/).fill('−3 000');
  await field('Balance').focus();
  const save = page.getByRole('button', { name: 'Save' });
  await save.click();
  const message = page.getByText(/^Remove the minus sign/);
  await message.waitFor();
  // The field has the focus by the time that the tap's patch is gone.
  await save.click({ trial: true });
  const [{ y, height }, bar] = [await message.boundingBox(), await save.boundingBox()];
  assert.ok(
    y > 64 && y + height < bar.y - 12,
    `The message ends at ${y + height}, and Save begins at ${bar.y}`,
  );
});
