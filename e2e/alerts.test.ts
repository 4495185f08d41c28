import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAccessible, eventually, startProduct } from './support';

const product = await startProduct();

test(
  '1,000 alerts come a page at a time, are all marked read, and only some are drawn',
  { timeout: 180_000 },
  async (t) => {
    const alerts = Array.from({ length: 1000 }, (_, at) => ({
      id: crypto.randomUUID(),
      type: 'consider_fixed',
      estimated: false,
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
      await older.evaluateAll(([button]) => button?.click());
      await page.waitForTimeout(200);
    }
    assert.ok((await page.getByText(/^Alert \d+\.$/).count()) < 300);
    await eventually(() => alerts.every(({ read }) => read), 'The mark on every alert');
  },
);

test('a hidden tab on Android notifies through the service worker, and a tap opens the target', async (t) => {
  const { page, api, loans } = await product.openSignedIn(t, { loans: [{}] });
  await page.context().grantPermissions(['notifications']);
  await page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await page.addInitScript(`
    Object.defineProperty(document, 'hidden', { value: true });
    Notification = new Proxy(Notification, { construct() { throw new TypeError('Illegal constructor'); } });`);
  await api('PUT', `/loans/${loans[0].id}`, { rateType: 'fixed', bindingEnd: '2027-03-07' });
  await page.reload();

  const [worker] = page.context().serviceWorkers();
  const titles = () =>
    worker.evaluate('registration.getNotifications().then((all) => all.map((it) => it.title))');
  assert.equal(await eventually(async () => (await titles())[0]), 'A binding ends soon');

  // The browser lets only its own event wait, and only a real tap take the focus.
  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    const tap = new NotificationEvent('notificationclick', { notification });
    dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  })`);
  await page.waitForURL(/rate-decision/);
  await eventually(async () => (await titles()).length === 0, 'An empty tray');
});

test('a browser with no notifications says so, and points to no setting', async (t) => {
  const { page } = await product.openSignedIn(t);
  await page.addInitScript('delete window.Notification');
  await page.goto('/profile');
  await page.getByText('This browser shows no notifications').waitFor();
  assert.equal(await page.getByText(/Enable in settings|Allow notifications/).count(), 0);
  await assertAccessible(page);
});
