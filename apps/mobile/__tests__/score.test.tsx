import {
  choose,
  closeApp,
  currentPath,
  fireEvent,
  openApp,
  paste,
  press,
  screen,
  setClock,
  setOnline,
  signIn,
  waitFor,
  within,
} from './support';
import { findScore, signInAs } from './support/households';

const THREE_PARTS = 'three parts, one dear';
const MARCH = 'a binding and a discount end in March';

const sees = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
const inside = async (testID) => within(await screen.findByTestId(testID));
const openWorking = () => press('How it is worked out');

async function signInWith(household, ...loans) {
  const user = await signIn();
  await user.setProfile(household);
  for (const loan of loans) await user.addLoan(loan);
  return user;
}

describe('Overview', () => {
  test('shows the score, its four parts, the next step and the figures', async () => {
    await signInAs(THREE_PARTS);
    await openApp();
    await findScore(74);
    await screen.findByText('Ask SEB for a lower rate');
    sees(
      'Good',
      '2 500 000 kr',
      '8 813 kr',
      '7 069 kr after tax relief',
      '+10 points',
      '5 160 kr less a year',
    );
    sees('by 2097', 'Each month: 5 813 kr interest and 3 000 kr amortization.', 'Checked today');
    expect(screen.getByTestId('sub-score-debt')).toHaveTextContent('Debt 62.5 % of the value16 / 25');
    expect(screen.getByRole('img', { name: /From 2 500 000 kr. Debt-free: by 2097/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Two borrowers|Estimated rate|Old average/)).toBeNull();
  });

  test('tells an ending binding once, as an increase, and with no points against acting', async () => {
    await signInAs(MARCH);
    await openApp();
    const card = await inside('advice-duration.binding-ends');
    expect(card.getByText('1 896 kr more a month')).toBeOnTheScreen();
    expect(card.queryByText(/points$/)).toBeNull();
    expect(screen.getAllByText(/ends on 1 March/)).toHaveLength(1);
  });

  test('asks about borrowers only until they are given', async () => {
    const user = await signInWith({}, { balance: 5_000_000, rate: 3, monthlyAmortization: 0 });
    await openApp();
    await screen.findByText('9 125 kr after tax relief');
    await press('Two borrowers?');
    await waitFor(() => expect(currentPath()).toBe('/household?focus=borrowers'));

    await user.setProfile({ borrowers: 2 });
    await closeApp();
    await openApp();
    await screen.findByText('8 750 kr after tax relief');
    expect(screen.queryByText('Two borrowers?')).toBeNull();
  });

  test('marks points that lack a fact, and leads to that fact', async () => {
    await signInAs('one loan, nothing else known');
    await openApp();
    await findScore(48);
    expect(screen.getByTestId('sub-score-debt')).toHaveTextContent(/≈ 12 \/ 25$/);
    fireEvent.press(screen.getByTestId('sub-score-debt'));
    await press("Add home's value");
    await paste(/^Value of the home/, '5 mkr');
    await press('Save');
    await screen.findByText('Full points');
  });

  test('offline months later, marks what is estimated and tells what was stated', async () => {
    await signInAs(MARCH);
    await openApp();
    await findScore(74);
    setOnline(false);
    await closeApp();
    await setClock('2027-07-06T09:00:00Z');
    await openApp();
    await findScore(58);
    sees('3.88 %, estimated');
    await screen.findByText('Last checked on 6 January 2027');

    await (await inside('key-figures')).findByText('Estimated rate');
    fireEvent.press((await inside('score-card')).getByRole('button', { name: 'Estimated rate' }));
    sees(
      /^Stated 3.14 % on 6 January 2027. The discount of 0.75 percentage points ended on 31 March 2027/,
      /^Stated 1.39 % on 6 January 2027. The binding ended on 1 March 2027/,
    );
  });

  test('marks a score against an average that is more than six months old, and dates the last check', async () => {
    await signInAs('no peers, 730 days left');
    await setClock('2027-04-06T09:00:00Z');
    await signIn();
    await openApp();
    await screen.findByText('Last checked on 6 January 2027');
    await press('Old average');
    sees(/latest market average on this server is from September 2026/);
  });

  test('tells a mortgage that is paid off from none, where Add opens Check your figures', async () => {
    const user = await signIn();
    await openApp();
    await screen.findByText('No loans yet');
    await press('Add a loan');
    await waitFor(() => expect(currentPath()).toBe('/check-in'));

    await user.addLoan({ balance: 5000, monthlyAmortization: 3000 });
    await closeApp();
    await setClock('2027-03-06T09:00:00Z');
    await signIn();
    await openApp();
    await screen.findByText('Your mortgage is paid off');
  });
});

describe('the rate page', () => {
  test('names its benchmark, and keeps the sum behind a tap', async () => {
    await signInAs(THREE_PARTS);
    await openApp();
    await press(/^Interest rate 2.79 %/);
    await screen.findByText('Households with homes worth 4 to 6 million kr, as of 6 January 2027.');
    expect(screen.queryByText(/→/)).toBeNull();
    await openWorking();
    sees('25 × (2.95 − 2.79) / (2.95 − 2.45) → 8', /0.34 percentage points lower, or 8 500 kr/);
  });

  test('shows a dear floating part that a cheap binding hides, apart from what is locked', async () => {
    await signInAs(MARCH);
    await openApp('/score/rate');
    const [floating, fixed] = [await inside('rate-floating'), await inside('rate-fixed')];
    sees(/^In all, you pay less than the market average/);
    for (const text of ['Above average', '5 880 kr a year', 'Write to the bank'])
      expect(floating.getByText(text)).toBeOnTheScreen();
    for (const text of ['Above average', 'Below average', '8 136 kr a year'])
      expect(fixed.getByText(text)).toBeOnTheScreen();
  });

  test('prints a sum that gives its points, where fewer decimals would give a half', async () => {
    const parts = [
      [490_000, 2.81],
      [810_000, 3.17],
      [1_010_000, 2.59],
    ];
    await signInWith({}, ...parts.map(([balance, rate]) => ({ balance, rate })));
    await openApp('/score/rate');
    await openWorking();
    sees('25 × (2.97 − 2.84004) / (2.97 − 2.47) → 6');
  });

  test('shows the dearest of many parts first, and the rest when asked', async () => {
    const rates = [2.6, 2.7, 2.8, 2.9, 3, 3.1, 3.2];
    await signInWith({}, ...rates.map((rate) => ({ balance: 100_000, rate })));
    await openApp('/score/rate');
    const floating = await inside('rate-floating');
    expect(floating.getAllByText(/^100 000 kr at/)[0]).toHaveTextContent(/3.20 %/);
    expect(floating.queryByText(/at 2.60 %/)).toBeNull();
    await press('Show all 7');
    expect(floating.getAllByText(/^100 000 kr at/)).toHaveLength(7);
  });
});

test('the duration page lists the bindings, and follows a new risk tolerance', async () => {
  await signInAs(THREE_PARTS);
  await openApp('/score/duration');
  await screen.findByText('900 000 kr at 2.35 %');
  await choose('Risk tolerance', 'Low');
  await screen.findByText('More of your debt floats than your risk tolerance suggests.');
  await openWorking();
  sees('25 − (50 − 36) / 2 → 18', 'Full points take another 350 000 kr fixed.');
});

test('the debt page shows the next step, a fall in prices and debt to income', async () => {
  await signInAs(THREE_PARTS);
  await openApp('/score/debt');
  await screen.findByText('69.4 % (11 points)');
  sees('78.1 % (5 points)', /get there in December 2040/, /is 2.89 times your yearly income/);
  await openWorking();
  sees('25 × (85 − 62.5) / (85 − 50) → 16');
});

describe('the amortization page', () => {
  test("states no requirement without the bank's figures", async () => {
    await signInAs('first buyer at 90 %, paying the legal minimum');
    await openApp('/score/amortization');
    expect((await inside('bank-basis')).queryByText(/\d/)).toBeNull();
    await openWorking();
    sees('25 × 4 500 / 6 750 → 17', 'Target, 3 % a year', /includes the extra 1 %.*left the law/);
    await press('Close');
    await press("Enter the bank's figures");
    await waitFor(() => expect(currentPath()).toMatch(/^\/basis/));
  });

  test('with them gives the requirement, when it may fall, and what a new valuation would give', async () => {
    await signInAs('price has risen, five years since the valuation');
    await openApp('/score/amortization');
    await screen.findByText('5 667 kr a month');
    sees('It may fall from October 2030', /can ask for 2 833 kr a month/);
    sees('A new valuation is allowed now', /about 2 542 kr a month/);
  });

  test('raises no warning when prices have fallen', async () => {
    await signInAs('price has fallen, pays what the bank asks');
    await openApp('/score/amortization');
    await screen.findByText(/it would give more.*You need not ask for one/);
    expect(screen.queryByTestId('advice-amortization.below-minimum')).toBeNull();
  });

  test('counts a missing income in the highest target, and links to it', async () => {
    await signInWith({}, { balance: 3_000_000, monthlyAmortization: 5000 });
    await openApp('/score/amortization');
    await screen.findByText('Highest possible target');
    sees('7 500 kr');
    await press('Add income');
    await waitFor(() => expect(currentPath()).toMatch(/^\/household.*focus=monthlyIncome/));
  });
});
