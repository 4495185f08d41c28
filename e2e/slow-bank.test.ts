import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { startScriptedBank } from '@mortgage-review/demo-bank/scripted';

import { assertAccessible, START, startProduct } from './support';

/** Longer than the app waits for the server's own answers, and shorter than the server waits for a bank. */
const SLOW_MS = 7000;

const bank = await startScriptedBank({ now: () => Date.parse(START) });
const folder = mkdtempSync(join(tmpdir(), 'banks-'));
after(() => bank.stop().then(() => rmSync(folder, { recursive: true })));
const BANKS_FILE = join(folder, 'banks.json');
writeFileSync(BANKS_FILE, JSON.stringify({ sbab: { url: bank.url } }));
const product = await startProduct({ env: { BANKS_FILE } });

test('a bank that answers slowly is waited for, read once, and not taken for a lost network', async (t) => {
  const { page } = await product.openSignedIn(t, { path: '/connect' });
  await page.evaluate(`
    window.opened = [];
    window.open = (link, target) => void opened.push([link.split('?')[0], target]);
    new MutationObserver(() => (window.wasOffline ||= document.body.innerText.includes('You are offline')))
      .observe(document.body, { subtree: true, childList: true });
  `);
  await page.getByRole('button', { name: /^SBAB/ }).click();
  await page.getByText('the BankID program on this computer').waitFor();
  await assertAccessible(page);
  assert.deepEqual(await page.evaluate('opened'), [['bankid:///', '_self']]);

  bank.setLoans([{ number: 'A-1' }]);
  bank.fault({ path: '/v2/loans', delayMs: SLOW_MS });
  bank.sign();
  await page.getByText('2 000 000 kr').first().waitFor();

  bank.setLoans([{ number: 'A-1', balance: 1_900_000 }]);
  await page.getByRole('button', { name: 'Refresh' }).dblclick();
  await page.getByText('1 900 000 kr').first().waitFor();
  assert.equal(bank.requests.filter(({ path }) => path === '/v2/loans').length, 2);
  assert.ok(!(await page.evaluate('window.wasOffline')));
});
