import {
  choose,
  closeApp,
  control,
  currentPath,
  openApp,
  paste,
  press,
  screen,
  setClock,
  setOnline,
  within,
} from './support';
import { findScore, signInAs } from './support/households';

const THREE_PARTS = 'three parts, one dear';
const sees = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

describe('Overview', () => {
  test('shows the score, its four parts, the next step and the figures', async () => {
    await signInAs(THREE_PARTS);
    await openApp();
    await findScore(75);
    sees(
      'Good',
      'Your rate is where you can gain most',
      '2.79 %; similar households pay 2.72 % (January 2027)',
    );
    sees('Ask SBAB for a lower rate', '+10 points', '5 160 kr a year', '8 813 kr', 'by 2097');
    sees('5 813 kr interest + 3 000 kr amortization, before tax relief');
    expect(screen.getByRole('button', { name: /^Debt 16 \/ 25 62.5 %/ })).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: /Repayment curve. From 2 500 000 kr. Debt-free: by 2097/ }),
    ).toBeOnTheScreen();
  });

  test('tells what an ending binding will do', async () => {
    await signInAs('cheap binding ends in 60 days');
    await openApp();
    await findScore(93);
    sees(/ends on 7 March 2027. Your score would then be 57 and you would pay 1 420 kr more a month/);
  });

  test('marks an estimate, and one tap leads to the missing fact', async () => {
    await signInAs('one loan, nothing else known');
    await openApp();
    await findScore(48);
    sees(/market average for your mix 2.72 % \(September 2026\)/);
    await press("Estimate Add home's value: Debt");
    await paste(/^Value of the home/, '5 mkr');
    await press('Save');

    await findScore(63);
    expect(screen.queryByText('Estimate')).toBeNull();
  });

  test('counts a binding as ended when its day passes offline', async () => {
    await signInAs('binding ends today');
    await openApp();
    await findScore(75);
    setOnline(false);
    await closeApp();
    await setClock('2027-01-07T09:00:00Z');
    await openApp();
    await findScore(50);
    sees('A binding has ended: update the rate');
  });
});

describe('the page of', () => {
  beforeEach(() => signInAs(THREE_PARTS));

  test('the rate shows the sum, the benchmark, what full points take and the cost of a rise', async () => {
    await openApp();
    await press(/^Interest rate 9/);
    await screen.findByText('25 × (2.97 − 2.79) / (2.97 − 2.47) → 9');
    expect(currentPath()).toBe('/score/rate');
    sees(
      /homes are worth 4 to 6 million kr.*Updated 6 January 2027/,
      /0.32 percentage points lower, or 8 000 kr/,
    );
    sees('10 146 kr (+1 333)', '12 813 kr (+4 000)');
  });

  test('the duration follows a new risk tolerance, and lists the bindings', async () => {
    await openApp('/score/duration');
    await screen.findByText('25 ≤ 36 ≤ 75 → 25');
    sees('1 September 2028', '900 000 kr at 2.35 %');
    await choose('Risk tolerance', 'Low');
    await screen.findByText('25 − (50 − 36) / 2 → 18');
    sees('Another 350 000 kr fixed.');
  });

  test('the debt shows the next step, a fall in prices and debt to income', async () => {
    await openApp('/score/debt');
    await screen.findByText('25 × (85 − 62.5) / (85 − 50) → 16');
    sees('500 000 kr', 'by 2041, in 14 years', '69.4 % (11 points)', '78.1 % (5 points)', '2.89');
  });
});

test('the amortization page explains a target above the minimum', async () => {
  await signInAs('first buyer at 90 %, paying the legal minimum');
  await openApp('/score/amortization');
  await screen.findByText('25 × 4 500 / 6 750 → 17');
  sees(
    'Estimated minimum, 2 % a year',
    'Target, 3 % a year',
    /left the law on 1 April 2026.*not a legal requirement/,
  );
});

test('History tells an edit, a moved benchmark and an ended binding apart', async () => {
  const user = await signInAs('no peers, 730 days left');
  await user.call('PUT', `/loans/${user.loans[0].id}`, { bindingEnd: '2027-01-20', rate: 2.72 });
  await control('peers', { rates: Array(30).fill(3) });
  await control('jobs');
  await setClock('2027-01-21T09:00:00Z');
  await control('jobs');
  await openApp('/history');

  const [ended, benchmark, edit, first] = (await screen.findAllByTestId('history-entry')).map((entry) =>
    within(entry),
  );
  expect(ended.getByText('A binding ended')).toBeOnTheScreen();
  expect(ended.getByText('Duration: 25 → 0')).toBeOnTheScreen();
  expect(benchmark.getByText('The benchmark moved')).toBeOnTheScreen();
  expect(benchmark.getByText('Compared with: The market → Similar households')).toBeOnTheScreen();
  expect(edit.getByText('Weighted rate: 3.10 % → 2.72 %')).toBeOnTheScreen();
  expect(first.getByText('Your first score')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /first 88, now 70, lowest 70, highest 95/ })).toBeOnTheScreen();
});
