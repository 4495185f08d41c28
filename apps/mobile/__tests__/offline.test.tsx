import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  closeApp,
  control,
  openApp,
  openTab,
  press,
  screen,
  setClock,
  setOnline,
  signIn,
  waitFor,
} from './support';

const CACHE_KEY = 'persist:cache';

async function runAppOnce() {
  const user = await signIn();
  await user.addLoan();
  await openApp();
  await screen.findByText('Total debt');
  await closeApp();
  return user;
}

test('10. in airplane mode the cached data and the banner show, and Refresh is disabled', async () => {
  await runAppOnce();
  await setClock('2027-01-08T12:00:00Z');
  setOnline(false);
  await openApp();

  await screen.findByText('You are offline');
  expect(screen.getByText(/^Last updated 6 January 2027, 10:0\d\.$/)).toBeOnTheScreen();
  expect(screen.getAllByText('2 000 000 kr')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();

  await press('4471 0001');
  await screen.findByText('The history appears when the server can be reached.');
  await press('Back');
  await openTab('Profile');
  await screen.findByText("Home's value");
});

test('a silent server counts as offline, and the app recovers by itself', async () => {
  const user = await runAppOnce();
  await control('fault', { hang: true });
  await openApp();
  await screen.findByText('Total debt');
  await screen.findByText('You are offline');

  await control('clear-faults');
  await user.addLoan({ lender: 'Nordea' });
  await screen.findByText('Nordea');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled());
  expect(screen.queryByText('You are offline')).toBeNull();
});

test("a proxy's error page counts as offline", async () => {
  await runAppOnce();
  await control('fault', { status: 502, body: '<h1>Bad gateway</h1>' });
  await openApp();
  await screen.findByText('You are offline');
  expect(screen.getByText('Total debt')).toBeOnTheScreen();
});

test.each([
  ['cut short', (cache) => cache.slice(0, 300)],
  ['altered', (cache) => cache.replaceAll('2000000', '2000001')],
  ['of another shape', () => JSON.stringify({ answers: '{"getOverview":{"data":{"loans":[]}}}' })],
  ['from a later release', (cache) => cache.replace(/(version\\":)\d+/, '$1999')],
])('a cache that is %s gives an offline message, and the user stays signed in', async (_, damage) => {
  await runAppOnce();
  await AsyncStorage.setItem(CACHE_KEY, damage(await AsyncStorage.getItem(CACHE_KEY)));
  // redux-persist reports what it cannot read.
  const log = jest.spyOn(console, 'log').mockImplementation();
  setOnline(false);
  await openApp();
  await screen.findByText(/has not been saved on this device/);
  log.mockRestore();
  expect(screen.queryByText('No loans yet')).toBeNull();

  setOnline(true);
  await screen.findByText('Total debt');
});
