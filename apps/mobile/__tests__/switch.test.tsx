import { control, openApp, press, restartApp, screen, setClock, setOnline, signIn, START } from './support';

async function openSwitch(...loans) {
  const user = await signIn();
  for (const loan of loans) await user.addLoan(loan);
  await openApp('/switch');
  return user;
}

const requestButtons = () => screen.queryAllByRole('button', { name: /^Request offer/ });

async function pressWhenReady(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

test('offers show their month and saving, leave out the user’s own lender, and name a fixed part’s fee', async () => {
  await openSwitch(
    { balance: 1_000_000 },
    { balance: 1_000_000, rateType: 'fixed', bindingEnd: '2028-09-01' },
  );
  await screen.findByText(/^1 000 000 kr is fixed until 1 September 2028/);
  expect(requestButtons().map(({ props }) => props.accessibilityLabel)).toEqual(
    ['Swedbank', 'Handelsbanken', 'Nordea'].map((lender) => `Request offer: ${lender}`),
  );
  expect(screen.getByText('26 400 kr a year')).toBeOnTheScreen();
  expect(screen.getByText('Average in August 2026')).toBeOnTheScreen();
  expect(screen.getByText(/not promises/)).toBeOnTheScreen();
});

test('a loan at 0 % has no offers', async () => {
  await openSwitch({ rate: 0 });
  await screen.findByText('No lender would save you money');
  expect(requestButtons()).toEqual([]);
});

test('with no team the request is only saved, says so, and can be followed to its end', async () => {
  const user = await openSwitch({});
  await press('Request offer: Swedbank');
  await screen.findByText(/only saved here: no one has been told/);
  expect(screen.queryByRole('button', { name: 'Request offer: Swedbank' })).toBeNull();

  await pressWhenReady('I got an offer: Swedbank');
  await pressWhenReady('Accept: Swedbank');
  await screen.findByText('Accepted');
  expect(await user.call('GET', '/switch-requests')).toMatchObject([
    { status: 'accepted', offeredRate: 2.68 },
  ]);
});

test('with a team the request says that they have it, and expires after 30 days', async () => {
  await control('reset', { now: START, mail: true });
  const user = await openSwitch({});
  await press('Request offer: Nordea');
  await screen.findByText('Our team gets your request by mail. It has not gone to Nordea.');

  // A session must be used within 30 days to last.
  await setClock('2027-01-20T09:00:00Z');
  await user.call('GET', '/profile');
  await setClock('2027-02-06T09:00:00Z');
  await restartApp('/switch');
  await screen.findByText('Expired');
  expect(screen.getByRole('button', { name: 'Request offer: Nordea' })).toBeEnabled();
});

test('a refusal is shown, and offline the offers stay but cannot be requested', async () => {
  await openSwitch({});
  await control('fault', {
    method: 'POST',
    path: '/switch-requests',
    status: 409,
    body: { code: 'no_offer', message: 'That offer is gone.' },
  });
  await press('Request offer: Nordea');
  await screen.findByText('That offer is gone.');

  setOnline(false);
  expect(requestButtons()).toHaveLength(3);
  for (const button of requestButtons()) expect(button).toBeDisabled();
});
