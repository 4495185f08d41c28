import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startProduct } from './support';

const product = await startProduct();

test(
  '1,000 alerts come a page at a time, are all marked read, and only some are drawn',
  { timeout: 180_000 },
  async (t) => {
    const alerts = Array.from({ length: 1000 }, (_, at) => ({
      id: crypto.randomUUID(),
      type: 'consider_fixed',
      loanId: null,
      body: `Alert ${at}.`,
      sentAt: '2027-01-06T09:00:00Z',
      read: false,
    }));
    const { page } = await product.openSignedIn(t);
    await page.route(/\/api\/notifications/, (route) => {
      const request = route.request();
      if (request.method() === 'POST') {
        for (const alert of alerts) alert.read ||= request.postDataJSON().ids.includes(alert.id);
        return route.fulfill({ status: 204 });
      }
      const before = new URL(request.url()).searchParams.get('before');
      const from = alerts.findIndex(({ id }) => id === before) + 1;
      return route.fulfill({ json: alerts.slice(from, from + 100) });
    });
    await page.goto('/alerts');
    await page.getByText('Alert 0.').hover();

    const older = page.getByRole('button', { name: 'Show older' });
    while (!(await page.getByText('Alert 999.').count())) {
      await page.mouse.wheel(0, 20_000);
      // The button moves as rows are drawn, and is gone once the last page has come.
      await older.dispatchEvent('click', {}, { timeout: 50 }).catch(() => {});
    }
    assert.ok((await page.getByText(/^Alert \d+\.$/).count()) < 300);
    assert.ok(alerts.every(({ read }) => read));
  },
);
