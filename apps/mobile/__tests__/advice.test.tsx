import {
  choose,
  control,
  currentPath,
  device,
  openApp,
  openTab,
  press,
  restartApp,
  screen,
  waitFor,
  within,
} from './support';
import { signInAs } from './support/households';

const NEGOTIATE = 'Ask SBAB for a lower rate';

test('a hidden card stays hidden through a payment, can be shown again, and returns with a new rate', async () => {
  const user = await signInAs('three parts, one dear');
  const editFirstLoan = (change) => user.call('PUT', `/loans/${user.loans[0].id}`, change);
  await openApp('/advice');
  await press(`Hide: ${NEGOTIATE}`);
  await press('Hidden cards (1)');
  await press(`Show again: ${NEGOTIATE}`);
  await press(`Hide: ${NEGOTIATE}`);
  await screen.findByRole('button', { name: `Show again: ${NEGOTIATE}` });

  await editFirstLoan({ balance: 1_197_000 });
  await restartApp();
  await screen.findByText('497 000 kr to go to 50 %');
  expect(screen.queryByText(NEGOTIATE)).toBeNull();

  await editFirstLoan({ rate: 3.3 });
  await restartApp();
  await screen.findByText(NEGOTIATE);
});

test('a card that could not be hidden stays, and says so', async () => {
  await signInAs('three parts, one dear');
  await openApp('/advice');
  await control('fault', { path: '/advice', status: 500, body: { code: 'broken', message: 'Not now.' } });
  await press(`Hide: ${NEGOTIATE}`);
  await screen.findByText('Not now.');
  expect(screen.getByText(NEGOTIATE)).toBeOnTheScreen();
});

test('the rate card has a message for the bank, and leads to other lenders', async () => {
  await signInAs('three parts, one dear');
  await openApp('/advice');
  await press(/^What to say/);
  await screen.findByText(/I pay 3.15 % on 1 200 000 kr.*2.72 % in September 2026/s);
  await press('Close');
  await press(/^Other lenders/);
  await waitFor(() => expect(currentPath()).toBe('/switch'));
});

test('Rate Decision shows the terms and its reasons, and agrees with the card that suggests fixing', async () => {
  await signInAs('one loan, nothing else known');
  await openApp('/advice');
  await screen.findByText(/Rate Decision finds fixed and floating about even today/);
  await press(/Too close to call/);
  await screen.findByText('5 years, September 2026');
  expect(
    screen.getByText(/latest rates are from September 2026, more than three months ago/),
  ).toBeOnTheScreen();

  await choose('Risk tolerance', 'Low');
  await screen.findByText('Fixed for 1 year comes out ahead');
  await press('Back');
  const card = within(await screen.findByTestId('advice-duration.fix-more'));
  expect(
    card.getByText(/points the same way today, to one year fixed. That result is uncertain/),
  ).toBeOnTheScreen();
});

test('the cards are in Swedish on a Swedish phone', async () => {
  device.language = 'sv';
  await signInAs('three parts, one dear');
  await openApp();
  await openTab('Tips');
  await screen.findByText('500 000 kr kvar till 50 %');
  expect(screen.getByText('Det står och väger')).toBeOnTheScreen();
});
