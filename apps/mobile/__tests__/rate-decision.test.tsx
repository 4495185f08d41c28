import {
  control,
  openApp,
  paste,
  press,
  restartApp,
  screen,
  setClock,
  setOnline,
  signIn,
  within,
} from './support';
import { signInWithThreeParts } from './support/parts';

const term = (name: string) => screen.getByTestId(`term-${name}`);
const verdict = () => within(screen.getByTestId('rate-verdict'));

test('it is about what floats or soon will, with each term in kronor and the margin in words', async () => {
  await signInWithThreeParts();
  await openApp('/rate-decision');
  await screen.findByText('2 700 000 kr');
  expect(term('floating')).toHaveTextContent(/6 120 kr a month$/);
  expect(term('3y')).toHaveTextContent(/7 560 kr a month1 440 kr more than floating/);
  expect(
    verdict().getByText(/below 3.09 %.*1 year at 3.04 %, is 0.05 percentage points under/),
  ).toBeOnTheScreen();
  expect(verdict().getByText(/too little to point either way.*from September 2026/)).toBeOnTheScreen();
  expect(
    screen.getByText(/after 1 November 2028. Fixing for 3 years or more runs past that/),
  ).toBeOnTheScreen();
});

test("an alert's loan is decided on alone", async () => {
  const { ids } = await signInWithThreeParts();
  await openApp(`/rate-decision?loan=${ids[1]}`);
  await screen.findByText('Swedbank, part 2 is fixed at 1.39 % until 1 March 2027.');
  expect(term('floating')).toHaveTextContent(/2 947 kr a month$/);
});

test("the bank's offers replace the averages until they are taken back", async () => {
  await signInWithThreeParts();
  await openApp('/rate-decision');
  await paste('Rate: 3 years', '2,59');
  await screen.findByText('Fixed for 3 years comes out ahead');
  expect(term('3y')).toHaveTextContent(
    /Your offer. The average is 3.36 %.*5 828 kr a month292 kr less than floating/,
  );

  await paste('Rate: 3 years', '26');
  await screen.findByText('Enter a figure from 0 to 15 %.');
  expect(term('3y')).toHaveTextContent(/5 828 kr a month/);

  await press('Back to the averages');
  await screen.findByText('Too close to call');
  expect(screen.getByLabelText('Rate: 3 years')).toHaveDisplayValue('3.36');
  expect(screen.queryByText(/^Enter a figure/)).toBeNull();
});

test('offline months later, the rates are called old and an ended binding is up for decision', async () => {
  await setClock('2026-11-06T09:00:00Z');
  await control('jobs');
  const user = await signIn();
  await user.setProfile({ riskTolerance: 'low' });
  await user.addLoan({ rate: 1.5, rateType: 'fixed', bindingEnd: '2027-04-01' });
  await openApp('/rate-decision');
  await screen.findByText('Up for decision later');
  expect(verdict().getByText('Medium confidence')).toBeOnTheScreen();

  setOnline(false);
  await setClock('2027-05-06T09:00:00Z');
  await restartApp('/rate-decision');
  await screen.findByText('It floats at 2.72 %.');
  expect(screen.getByRole('button', { name: 'Estimated rate' })).toBeOnTheScreen();
  expect(verdict().getByText('Low confidence')).toBeOnTheScreen();
  expect(verdict().getByText(/from September 2026, more than three months ago/)).toBeOnTheScreen();
});

test('with no loans it shows the rates and no kronor', async () => {
  await signIn();
  await openApp('/rate-decision');
  await screen.findByText('Too close to call');
  expect(screen.queryByText(/kr a month/)).toBeNull();
});
