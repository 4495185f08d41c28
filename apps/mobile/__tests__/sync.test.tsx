import { Linking } from 'react-native';

import { pushControls } from './support/push';

import { act, control, currentPath, openApp, press, screen, setClock, signIn, waitFor } from './support';
import { bank, connectBank } from './support/bank';

const FIRST = { number: 'A-1', balance: 2_000_000, rate: 4, monthlyAmortization: 3000 };
const SECOND = { number: 'B-2', balance: 500_000, rate: 3, monthlyAmortization: 0 };
const HOUR = 3_600_000;

let user;

async function openWith(...loans) {
  user = await signIn();
  await connectBank(user, loans);
  await openApp();
  await screen.findByText(loans[0].number);
}

async function refresh() {
  await setClock(Date.now() + HOUR);
  await press('Refresh');
  await screen.findByRole('button', { name: 'Refresh', busy: false });
}

beforeEach(pushControls.reset);

test('acceptance 7: a new rate adds history, a new score and one push, which opens the loan', async () => {
  await openWith(FIRST);
  const scoresBefore = await user.call('GET', '/scores');
  await bank('setLoans', [{ ...FIRST, rate: 3.8 }]);
  await refresh();
  await screen.findAllByText('3.80 %');
  await refresh();

  const [{ id }] = await user.call('GET', '/loans');
  expect((await user.call('GET', `/loans/${id}`)).rateHistory.map(({ rate }) => rate)).toEqual([3.8, 4]);
  expect(await user.call('GET', '/scores')).toHaveLength(scoresBefore.length + 1);
  expect(pushControls.device.shown).toMatchObject([{ title: 'Your rate has changed' }]);
  act(() => pushControls.tap(pushControls.device.shown[0]));
  await waitFor(() => expect(currentPath()).toBe(`/loans/${id}`));
});

test('acceptance 8: a binding that ends in 60 days gives one alert, however often it is synced', async () => {
  await openWith({ ...FIRST, bindingEnd: '2027-03-07' });
  await refresh();
  await refresh();
  await press('Alerts, some unread');
  expect(await screen.findAllByText('A binding ends soon')).toHaveLength(1);
  expect(pushControls.device.shown).toHaveLength(1);
  await press(/A binding ends soon/);
  await waitFor(() => expect(currentPath()).toMatch(/^\/rate-decision\?loan=[\da-f-]{36}$/));
});

test('acceptance 9: a new number is listed, and one that is absent twice leaves the totals', async () => {
  await openWith(FIRST);
  await bank('setLoans', [FIRST, SECOND]);
  await refresh();
  await screen.findByText('B-2');
  expect(screen.getByText('2 500 000 kr')).toBeOnTheScreen();

  await bank('setLoans', [SECOND]);
  await refresh();
  expect(screen.getByText('2 500 000 kr')).toBeOnTheScreen();
  await refresh();
  await screen.findAllByText(/closed and (not|no longer) counted/);
  await waitFor(() => expect(screen.queryByText('A-1')).toBeNull());
  expect(screen.queryByText('2 500 000 kr')).toBeNull();
});

test.each([
  ['slow', { status: 504 }, /SBAB did not answer in time/],
  ['down', { drop: true }, /SBAB cannot be reached/],
  ['over its limit', { status: 429 }, /SBAB allows no more requests/],
  ['sending nonsense', { status: 200, body: '<html>' }, /SBAB sent an answer that we could not read/],
])('a bank that is %s shows why, changes nothing and signs no one out', async (_, fault, message) => {
  await openWith(FIRST);
  const loans = await user.call('GET', '/loans');
  await bank('fault', fault);
  await refresh();

  await screen.findAllByText(message);
  expect(screen.getByText('A-1')).toBeOnTheScreen();
  expect(screen.queryByText('You are offline')).toBeNull();
  expect(await user.call('GET', '/loans')).toEqual(loans);

  await bank('clearFaults');
  await refresh();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Reconnect: SBAB' })).toBeNull());
});

test('an expired consent keeps the user signed in, and reconnecting makes no copies', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openWith(FIRST);
  await bank('fault', { status: 401, code: 'CONSENT_EXPIRED', times: 1 });
  await refresh();
  await screen.findByRole('button', { name: 'Reconnect: SBAB', disabled: false });
  await press('Reconnect: SBAB');
  await screen.findByRole('button', { name: 'Open BankID' });
  await bank('sign');
  await waitFor(() => expect(currentPath()).toBe('/'));
  expect(screen.getAllByText('A-1')).toHaveLength(1);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Reconnect: SBAB' })).toBeNull());
});

test('a loan that cannot be read is named, and keeps its figures', async () => {
  await openWith(FIRST, SECOND);
  await bank('setLoans', [FIRST, { ...SECOND, rate: 99 }]);
  await refresh();
  await screen.findAllByText(/B-2 \(figures outside our limits\)/);
  expect(screen.getByText('2 500 000 kr')).toBeOnTheScreen();
});

test('refreshing works with no bank', async () => {
  user = await signIn();
  await user.addLoan();
  await openApp();
  await screen.findByText('4471 0001');
  await user.addLoan();
  await refresh();
  expect(await screen.findByText('4471 0002')).toBeOnTheScreen();
});

test('a refresh whose figures could not be fetched is not called updated', async () => {
  await openWith(FIRST);
  await control('fault', {
    path: '/overview',
    status: 503,
    body: { code: 'down', message: 'Down for now.' },
  });
  await refresh();
  await screen.findAllByText('Down for now.');
  expect(screen.queryByText('Updated')).toBeNull();
});
