import {
  closeApp,
  control,
  openApp,
  openTab,
  paste,
  press,
  screen,
  setClock,
  setOnline,
  signIn,
  waitFor,
} from './support';
import { returnToApp } from './support/foreground';

const VERDICT = /of similar households$/;

async function compareOnce() {
  const user = await signIn();
  await control('peers', { count: 30 });
  const loan = await user.addLoan({ rate: 5 });
  await user.setProfile({ propertyValue: 3_500_000 });
  await openApp('/compare');
  await screen.findByText(VERDICT);
  return { ...user, loan };
}

const callsTo = async (route) => (await control('requests')).filter(({ path }) => path === route).length;

test('an answer that was worked out from other facts is not shown', async () => {
  const user = await compareOnce();
  await closeApp();
  await user.call('PUT', `/loans/${user.loan.id}`, { balance: 1_234_567, rate: 2.45 });
  await openApp();
  await screen.findAllByText('1 234 567 kr');
  await closeApp();

  setOnline(false);
  await openApp('/compare');
  await screen.findByText(/or is out of date/);
  expect(screen.queryByText(VERDICT)).toBeNull();
});

test('it also leaves a screen that is open', async () => {
  const user = await compareOnce();
  await user.call('PUT', `/loans/${user.loan.id}`, { rate: 2.45 });
  await control('fault', { path: '/compare', status: 503 });
  await returnToApp();
  await screen.findByText('Scripted failure 503');
  expect(screen.queryByText(VERDICT)).toBeNull();
});

test('an answer that still holds is shown under its own date, on its own screen only', async () => {
  await compareOnce();
  await setClock('2027-01-06T15:00:00Z');
  await control('fault', { path: '/compare', status: 502, body: '<h1>Bad gateway</h1>' });
  await returnToApp();
  await screen.findByText(/^Last updated 6 January 2027, 10:0/);
  expect(screen.getByText(VERDICT)).toBeOnTheScreen();
  await openTab('Profile');
  await screen.findByText('a@example.com');
  expect(screen.queryByText(/^Last updated/)).toBeNull();
});

test('a saved value shows as saved though the fetch after it fails, with the banner and a retry', async () => {
  await (await signIn()).addLoan();
  await openApp('/profile');
  await press(/^Home's value/);
  await paste(/^Value of the home/, '4 321 000');
  await control('fault', { method: 'GET', status: 503 });
  await press('Save');
  await screen.findByText('4 321 000 kr');
  await screen.findByText('This could not be updated');

  await control('clear-faults');
  await press('Try again to update');
  await waitFor(() => expect(screen.queryByText('This could not be updated')).toBeNull());
  expect(screen.getByText('4 321 000 kr')).toBeOnTheScreen();
});

test('a route that keeps failing is tried again after pauses that grow', async () => {
  await (await signIn()).addLoan();
  await control('fault', { path: '/overview', status: 502, body: '<h1>Bad gateway</h1>' });
  const startTimer = globalThis.setTimeout;
  const pauses = [];
  // The retries' own pauses are noted and cut short. With a Jest spy, waitFor would take the timers for fake ones.
  globalThis.setTimeout = (run, pause, ...rest) => {
    const isRetry = run.name === 'retry';
    if (isRetry) pauses.push(pause);
    return startTimer(run, isRetry ? 100 : pause, ...rest);
  };
  await openApp();
  await waitFor(() => expect(pauses.length).toBeGreaterThan(5));
  const calls = await callsTo('/overview');
  globalThis.setTimeout = startTimer;
  expect(pauses.slice(0, 6)).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
  expect(calls).toBeLessThanOrEqual(pauses.length + 1);
});
