import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

import { checkAlertsInBackground } from '@/features/alerts';

import {
  act,
  closeApp,
  control,
  currentPath,
  fireEvent,
  openApp,
  press,
  restartApp,
  screen,
  setClock,
  setOnline,
  signIn,
  START,
  storedText,
  waitFor,
} from './support';
import { returnToApp } from './support/foreground';
import { pushControls } from './support/push';

const ENDING_SOON = { rateType: 'fixed', bindingEnd: '2027-03-07' };
const { device } = pushControls;

const untilShown = (count: number) => waitFor(() => expect(device.shown).toHaveLength(count));

beforeAll(checkAlertsInBackground);
beforeEach(pushControls.reset);

test('an alert is shown once, with no figures, across launches and background checks', async () => {
  const user = await signIn();
  await user.addLoan(ENDING_SOON);
  await openApp();
  await untilShown(1);
  expect(device.shown[0].title + device.shown[0].body).not.toMatch(/\d|SBAB/);
  await waitFor(async () => expect((await user.call('GET', '/profile')).pushToken).toBe('on-demand-token'));

  await restartApp();
  await screen.findByRole('button', { name: 'Alerts, some unread' });
  await Promise.all([pushControls.wake(), pushControls.wake()]);
  expect(device.shown).toHaveLength(1);

  const loan = await user.addLoan(ENDING_SOON);
  await returnToApp();
  await untilShown(2);
  act(() => pushControls.tap(device.shown[1]));
  await waitFor(() => expect(currentPath()).toBe(`/rate-decision?loan=${loan.id}`));
});

test('a closed app is told by the background task, and a tap opens the target from a cold start', async () => {
  device.permission = 'granted';
  const user = await signIn();
  const loan = await user.addLoan(ENDING_SOON);
  await Promise.all([pushControls.wake(), pushControls.wake()]);
  expect(device.shown).toHaveLength(1);

  pushControls.tap(device.shown[0]);
  await openApp();
  await waitFor(() => expect(currentPath()).toBe(`/rate-decision?loan=${loan.id}`));
  await press('Back');
  await waitFor(() => expect(currentPath()).toBe('/'));
});

test('an alert that could not be shown is shown at the next check', async () => {
  Object.assign(device, { permission: 'granted', isBroken: true });
  await (await signIn()).addLoan(ENDING_SOON);
  await expect(pushControls.wake()).rejects.toThrow('Not shown');
  device.isBroken = false;
  await pushControls.wake();
  expect(device.shown).toHaveLength(1);
});

test('the list can be read offline, though it was never opened online', async () => {
  const user = await signIn();
  await user.addLoan(ENDING_SOON);
  await openApp();
  await screen.findByRole('button', { name: 'Alerts, some unread' });
  setOnline(false);
  await restartApp('/alerts');
  expect(await screen.findByText(/ends on 7 March 2027/)).toBeOnTheScreen();
  expect(await user.call('GET', '/notifications')).toMatchObject([{ read: false }]);
});

test('permission is not asked for before there is a loan', async () => {
  await signIn();
  await openApp();
  await screen.findByText('No loans yet');
  expect(device.permission).toBe('undetermined');
});

test('when denied, the toggles say "Enable in settings" and the alert is still listed', async () => {
  device.answer = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const user = await signIn();
  await user.addLoan(ENDING_SOON);
  await openApp();
  await press('Alerts, some unread');
  await screen.findByText(/ends on 7 March 2027/);
  await waitFor(async () => expect(await user.call('GET', '/notifications')).toMatchObject([{ read: true }]));
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(device.shown).toEqual([]);

  await press('Back');
  await screen.findByRole('button', { name: 'Alerts' });
  await press('Profile', 'tab');
  await press('Enable in settings');
  expect(openSettings).toHaveBeenCalled();

  device.permission = 'granted';
  await returnToApp();
  await waitFor(() => expect(screen.queryByText('Enable in settings')).toBeNull());
});

test('a toggle is saved, and goes back with a message when it cannot be', async () => {
  const user = await signIn();
  await openApp('/profile');
  fireEvent.press(await screen.findByRole('switch', { name: /Rate changes/, checked: true }));
  await waitFor(async () =>
    expect(await user.call('GET', '/profile')).toMatchObject({
      notifyRateChange: false,
      notifyFixedAdvice: true,
    }),
  );

  await control('fault', {
    method: 'PUT',
    status: 503,
    body: { code: 'unavailable', message: 'Try later.' },
  });
  await press(/Binding ends/, 'switch');
  await screen.findByText('Try later.');
  await screen.findByRole('switch', { name: /Binding ends/, checked: true });
});

test('mail can be turned off', async () => {
  await control('reset', { now: START, mail: true });
  const user = await signIn();
  await openApp('/profile');
  fireEvent.press(await screen.findByRole('switch', { name: /Reminders by email/, checked: true }));
  await waitFor(async () =>
    expect(await user.call('GET', '/profile')).toMatchObject({ notifyByMail: false }),
  );
});

test('a server that sends no mail promises none', async () => {
  const user = await signIn();
  await openApp('/profile');
  await screen.findByRole('switch', { name: /Rate changes/, checked: true });
  await screen.findByText(/this server sends no email/);
  expect(screen.queryByRole('switch', { name: /Reminders by email/ })).toBeNull();
  expect(await user.call('GET', '/profile')).toMatchObject({ notifyByMail: true });
});

test('a discount that ends opens its loan', async () => {
  const loan = await (await signIn()).addLoan({ discount: 0.5, discountEnd: '2027-03-07' });
  await openApp('/alerts');
  await press(/A discount ends soon/);
  await waitFor(() => expect(currentPath()).toBe(`/loans/${loan.id}`));
});

test('an estimated rate change says "probably", and opens the check of figures', async () => {
  device.permission = 'granted';
  await (await signIn()).addLoan({ discount: 0.5, discountEnd: '2027-01-20' });
  await setClock('2027-01-25T09:00:00Z');
  await control('jobs');
  await openApp('/alerts');
  await untilShown(2);
  expect(device.shown[1]).toMatchObject({ title: 'Your rate has probably changed', path: '/check-in' });
  await press(/Your rate has probably changed/);
  await waitFor(() => expect(currentPath()).toBe('/check-in'));
});

test('an ended session leaves no notification, and nothing about one, for the next user', async () => {
  const user = await signIn();
  await user.addLoan(ENDING_SOON);
  await openApp();
  await untilShown(1);
  const [{ id }] = device.shown;

  await control('end-sessions');
  await returnToApp();
  await untilShown(0);
  await closeApp();
  await pushControls.wake();
  expect(device.shown).toEqual([]);
  expect(await storedText()).not.toContain(id);
});

test('a backlog raises five notifications, and the list draws only its top', async () => {
  device.permission = 'granted';
  const body = Array.from({ length: 100 }, (_, at) => ({
    id: randomUUID(),
    type: 'rate_change',
    estimated: false,
    loanId: null,
    body: `Alert ${at}`,
    sentAt: START,
    read: false,
  }));
  await control('fault', { method: 'GET', path: '/notifications', status: 200, body });
  await signIn();
  await openApp('/alerts');
  await screen.findByText('Alert 0');
  await untilShown(5);
  expect(device.shown.at(-1).id).toBe(body[0].id);
  expect(screen.queryByText('Alert 99')).toBeNull();
});
