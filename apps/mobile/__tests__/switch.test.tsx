import { colors } from '@/shared/ui';

import {
  control,
  fireEvent,
  openApp,
  press,
  restartApp,
  screen,
  setClock,
  setOnline,
  signIn,
  START,
} from './support';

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

const confirm = async (label: string) => fireEvent.press(await screen.findByLabelText(label));

const fixed = (rate: number, more = {}) => ({ rate, rateType: 'fixed', bindingEnd: '2028-11-01', ...more });
const findOffer = (lender: string) => screen.findByTestId(`offer-${lender}`);

test('offers show their month and the debt that they are on, and leave out the user’s own lender', async () => {
  await openSwitch({ balance: 1_000_000 }, { balance: 500_000, lender: 'Nordea' });
  expect(await findOffer('Swedbank')).toHaveTextContent(
    /October 2026On 1 500 000 kr, free to move19 800 kr less a year/,
  );
  expect(await findOffer('SBAB')).toHaveTextContent(/On 500 000 kr, free to move6 400 kr less a year/);
  expect(screen.getByText('19 800 kr less a year')).toHaveStyle({ color: colors.good });
  expect(screen.getByText(/not promises/)).toBeOnTheScreen();
});

test('a saving is split between what floats and what is fixed', async () => {
  await openSwitch({ balance: 1_000_000 }, fixed(2, { balance: 500_000 }));
  expect(await findOffer('Swedbank')).toHaveTextContent(
    /1 000 000 kr floating, free to move13 200 kr less a year500 000 kr fixed3 400 kr more a yearOn 1 500 000 kr, before the fee9 800 kr less a year/,
  );
  expect(requestButtons()).toHaveLength(3);
  expect(screen.getByText(/^Moving it sooner does not pay/)).toBeOnTheScreen();
});

test('breaking a dear binding is no plain gain: it says when it is free, and the fee at which it stops paying', async () => {
  await openSwitch(fixed(4.6, { balance: 2_500_000 }));
  expect(await screen.findByText('48 000 kr less a year')).not.toHaveStyle({ color: colors.good });
  expect(await findOffer('Swedbank')).toHaveTextContent(/before the fee/);
  expect(screen.getByText('2 500 000 kr at 4.60 %: after 1 November 2028')).toBeOnTheScreen();
  // 2 500 000 × (4.600 − 3.172) / 100 × 665 / 365
  expect(screen.getByText(/only if the bank’s fee is under 65 042 kr/)).toBeOnTheScreen();
});

test('a cheap binding that hides a dear floating part is named as the reason', async () => {
  await openSwitch({ balance: 1_000_000, rate: 4.2 }, fixed(1.3));
  await screen.findByText(
    /You pay 4.20 % on the 1 000 000 kr that floats. Swedbank averaged 2.68 %.*15 200 kr less/,
  );
  expect(requestButtons()).toEqual([]);
});

test('a loan at 0 % has no offers', async () => {
  await openSwitch({ rate: 0 });
  await screen.findByText('No saving at the lenders we have rates for');
  expect(requestButtons()).toEqual([]);
});

test('offline it follows the loans of the day, and says so once it has no current rates', async () => {
  await openSwitch({});
  await screen.findByText('26 400 kr less a year');
  setOnline(false);
  await setClock('2027-06-06T09:00:00Z');
  await restartApp('/switch');
  expect(await findOffer('Swedbank')).toHaveTextContent(/On 1 985 000 kr, free to move26 202 kr/);
  expect(screen.getByRole('button', { name: 'Estimated rate' })).toBeOnTheScreen();

  await setClock('2027-11-06T09:00:00Z');
  await restartApp('/switch');
  await screen.findByText('No current rates to compare with');
});

test('a loan that was changed since the screen was last open gives the new offers offline', async () => {
  const user = await openSwitch({});
  await findOffer('Swedbank');
  const [{ id }] = await user.call('GET', '/loans');
  await user.call('PUT', `/loans/${id}`, { rate: 2.45 });
  await restartApp('/');
  await screen.findAllByText(/2\.45 %/);
  setOnline(false);
  await restartApp('/switch');
  await screen.findByText('No saving at the lenders we have rates for');
});

test.each(['/advice', '/score/rate'])('with only a fixed loan it is found from %s', async (path) => {
  await (await signIn()).addLoan(fixed(4.6));
  await openApp(path);
  await press(/^Switch Lender/);
  expect(await findOffer('Swedbank')).toBeOnTheScreen();
});

test('with no team the request is only saved, says so, and is accepted only after a question', async () => {
  const user = await openSwitch({});
  await screen.findByText(/^A request is only saved here/);
  await press('Request offer: Swedbank');
  await screen.findByText(/only saved here: no one has been told/);
  expect(screen.queryByRole('button', { name: 'Request offer: Swedbank' })).toBeNull();

  await pressWhenReady('I got an offer: Swedbank');
  await pressWhenReady('Accept: Swedbank');
  await press('Cancel');
  expect(await user.call('GET', '/switch-requests')).toMatchObject([{ status: 'offer_received' }]);

  await pressWhenReady('Accept: Swedbank');
  await confirm('Accept');
  await screen.findByText('Accepted');
  expect(await findOffer('Swedbank')).toHaveTextContent(/Give your answer to Swedbank.*Check your figures/);
  expect(await user.call('GET', '/switch-requests')).toMatchObject([
    { status: 'accepted', offeredRate: 2.68 },
  ]);
});

test('a declined request stays on its card, with no earlier failure, also when the list cannot be fetched', async () => {
  await openSwitch({});
  await control('fault', { method: 'POST', path: '/switch-requests', status: 500, times: 1 });
  await press('Request offer: Nordea');
  await screen.findByText('Scripted failure 500');
  await press('Request offer: Nordea');
  await screen.findByText('Saved');

  await control('fault', { method: 'GET', path: '/switch-requests', status: 500 });
  await pressWhenReady('Decline: Nordea');
  await confirm('Decline');
  await screen.findByText('Declined');
  expect(await findOffer('Nordea')).toHaveTextContent(/Nothing changes/);
  expect(await findOffer('Nordea')).not.toHaveTextContent(/Scripted failure/);
});

test('with a team the request says that they have it, and expires after 30 days', async () => {
  await control('reset', { now: START, mail: true });
  const user = await openSwitch({});
  await screen.findByText(/It is mailed to the team behind this service/);
  await press('Request offer: Nordea');
  await screen.findByText('Our team gets your request by mail. It has not gone to Nordea.');

  // A session must be used within 30 days to last.
  await setClock('2027-01-20T09:00:00Z');
  await user.call('GET', '/profile');
  await setClock('2027-02-06T09:00:00Z');
  await restartApp('/switch');
  await screen.findByText('Expired');
  expect(screen.getByRole('button', { name: 'Request a new offer: Nordea' })).toBeEnabled();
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
