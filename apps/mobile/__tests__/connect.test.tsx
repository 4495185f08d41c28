import { Linking, Platform } from 'react-native';

import {
  closeApp,
  currentPath,
  openApp,
  press,
  screen,
  setClock,
  setOnline,
  signIn,
  type,
  waitFor,
} from './support';
import { bank, connectBank } from './support/bank';
import { returnToApp } from './support/foreground';

const LOAN = { number: '1234-567890', balance: 2_000_000, rate: 4, monthlyAmortization: 3000 };
const openURL = jest.spyOn(Linking, 'openURL');

const untilAt = (path: string) => waitFor(() => expect(currentPath()).toBe(path));

async function startSigning(os = 'ios') {
  await bank('setLoans', [LOAN]);
  await openApp('/connect');
  await type('Search for your bank', 'sbab');
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await press(/^SBAB/);
  platform.restore();
  await screen.findByRole('button', { name: 'Open BankID' });
}

let user;
beforeEach(async () => {
  openURL.mockReset().mockResolvedValue(true);
  user = await signIn();
});

test.each(['ios', 'android'])(
  'on %s signing switches to BankID, and only the bank’s answer leads to the score',
  async (os) => {
    await startSigning(os);
    const [[link]] = openURL.mock.calls;
    expect(link).toMatch(/^https:\/\/app\.bankid\.com\/\?autostarttoken=/);
    expect(new URL(link).searchParams.get('redirect')).toBe(
      os === 'ios' ? 'mortgagereview://connect/signing' : 'null',
    );

    await returnToApp();
    await press('Open BankID');
    expect(openURL).toHaveBeenLastCalledWith(link);
    expect(currentPath()).toBe('/connect/signing');

    await bank('sign');
    await untilAt('/');
    expect(screen.getByText('1234-567890')).toBeOnTheScreen();
  },
);

test('acceptance 6: after three minutes the signing has expired, and "Try again" starts a new one', async () => {
  await startSigning();
  await setClock(Date.now() + 181_000);
  await returnToApp();
  await screen.findByText('Time ran out');
  expect(await user.call('GET', '/connections')).toEqual([]);

  await press('Try again');
  await screen.findByRole('button', { name: 'Open BankID' });
  expect(openURL.mock.calls[1][0]).not.toBe(openURL.mock.calls[0][0]);
  await bank('sign');
  await untilAt('/');
  expect(screen.getByText('1234-567890')).toBeOnTheScreen();
});

test('a signing that outlasts the network gets the server’s answer once online', async () => {
  await startSigning();
  setOnline(false);
  await bank('sign');
  await setClock(Date.now() + 181_000);
  await returnToApp();
  await screen.findByText(/We cannot tell how the signing at SBAB went/);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  setOnline(true);
  await untilAt('/');
  expect(screen.getByText('1234-567890')).toBeOnTheScreen();
});

test('a BankID that never started is not called a timeout', async () => {
  await startSigning();
  await bank('setSigning', { scaStatus: 'failed', bankIdHintCode: 'startFailed' });
  await screen.findByText(/^BankID did not start/);
  expect(screen.queryByText('Time ran out')).toBeNull();
});

test('Cancel after signing a reconnection leaves the bank connected', async () => {
  await connectBank(user, [LOAN]);
  await startSigning();
  await bank('sign');
  await press('Cancel');
  await untilAt('/');
  expect(await user.call('GET', '/connections')).toMatchObject([{ status: 'active' }]);
  expect(await bank('consentStatuses')).toEqual(['valid']);
});

test('a signature given while the app was killed counts, even when it opens after the three minutes', async () => {
  await startSigning();
  await closeApp();
  await bank('sign');
  await setClock(Date.now() + 600_000);
  await openApp();
  expect(await screen.findByText('1234-567890')).toBeOnTheScreen();
});

test('a signing still under way after a restart can be continued from Overview', async () => {
  await startSigning();
  await closeApp();
  await openApp();
  await press('Continue');
  await bank('cancel');
  await screen.findByText('The signing was cancelled.');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('cancelling in the app withdraws the consent', async () => {
  await startSigning();
  await press('Cancel');
  await untilAt('/connect');
  await waitFor(async () => expect(await bank('consentStatuses')).toEqual([]));
});

test('a link back with no signing under way leads to Overview', async () => {
  await openApp('/connect/signing');
  await untilAt('/');
});

test('a bank that is down says so and starts nothing', async () => {
  await bank('fault', { drop: true });
  await openApp('/connect');
  await press(/^SBAB/);
  await screen.findByText(/SBAB cannot be reached/);
  expect(openURL).not.toHaveBeenCalled();
});

test('search ignores case and accents, and a bank with no link leads straight to typing', async () => {
  await openApp('/connect');
  await screen.findByRole('button', { name: /^Avanza/ });
  await type('Search for your bank', ' LANSFORS');
  expect(screen.queryByText('Avanza')).toBeNull();
  expect(screen.getByText('Cannot be connected yet')).toBeOnTheScreen();
  await press(/^Länsförsäkringar/);
  await screen.findByLabelText('Lender: Länsförsäkringar');
});

test('a bank with no loans says so', async () => {
  await connectBank(user, []);
  await openApp();
  expect(await screen.findByText('SBAB is connected, but lists no mortgage for you.')).toBeOnTheScreen();
});

test('offline, no bank can be chosen', async () => {
  await openApp('/connect');
  const sbab = await screen.findByRole('button', { name: /^SBAB/ });
  setOnline(false);
  expect(sbab).toBeDisabled();
});

test('a typed loan is asked about straight after connecting, and on Overview until answered', async () => {
  await user.addLoan({ balance: 2_010_000 });
  await user.addLoan({ balance: 300_000 });
  await startSigning();
  await bank('sign');
  await untilAt('/connect/duplicates');
  await press('Close');
  await press('Answer');

  await press(/^No, it is a separate loan: .*300\s000/);
  await waitFor(() => expect(screen.getAllByText('Yes, it is 1234-567890')).toHaveLength(1));
  await press(/^Yes, it is 1234-567890/);
  await screen.findByText(/This cannot be undone/);
  expect(await user.call('GET', '/loans')).toHaveLength(3);
  await press('Make them one');
  await untilAt('/');
  expect(screen.getByText('2 300 000 kr')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Answer' })).toBeNull();
});

test('disconnecting asks first, revokes the consent and keeps the loans', async () => {
  await connectBank(user, [LOAN]);
  await openApp('/profile');
  await press('Disconnect: SBAB');
  await screen.findByText('Disconnect SBAB?');
  expect(await bank('consentStatuses')).toEqual(['valid']);
  await press('Yes, disconnect');
  await screen.findByText('No bank is connected.');
  expect(await bank('consentStatuses')).toEqual([]);
  expect(await user.call('GET', '/loans')).toMatchObject([{ source: 'manual', balance: 2_000_000 }]);
});
