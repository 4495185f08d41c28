import { choose, openApp, paste, press, screen, signIn, type } from './support';
import { save } from './support/parts';

const QUESTION = 'How many of you are on the loans?';

async function open(url: string, loan = {}, profile = {}) {
  const user = await signIn();
  await user.setProfile(profile);
  await user.addLoan(loan);
  await openApp(url);
  return user;
}

describe('borrowers', () => {
  test('are not asked for when they change nothing', async () => {
    await open('/household?focus=borrowers');
    await screen.findByText('Risk tolerance', { includeHiddenElements: true });
    expect(screen.queryByLabelText(QUESTION)).toBeNull();
  });

  test('change the cost after tax relief above 100 000 kr of interest', async () => {
    const user = await open('/household?focus=borrowers', { balance: 5_000_000, rate: 3 });
    await screen.findByLabelText(QUESTION);
    await press('Two', 'radio');
    await save(user);
    await screen.findByText(/11 750 kr after tax relief/);
  });
});

describe("the bank's basis", () => {
  const [VALUE, DEBT, DAY] = [
    'Value at the last valuation',
    'Highest debt since then',
    'Day of the valuation (optional)',
  ];

  test('takes a value and a debt together, and no coming day', async () => {
    const user = await open('/basis');
    await paste(VALUE, '3 mkr');
    await press('Save');
    await screen.findByText(/^Enter both the value and the debt/);
    await paste(DEBT, '2 400 000');
    await paste(DAY, '2031-05-01');
    await press('Save');
    await screen.findByText('The date cannot be later than today.');
    await paste(DAY, '1 maj 2021');
    await save(user);
    const basis = { basisValue: 3_000_000, basisDebt: 2_400_000, basisDate: '2021-05-01' };
    expect(await user.call('GET', '/overview')).toMatchObject({
      household: basis,
      amortizationMinimum: 2000,
    });
  });

  test('can be cleared', async () => {
    const user = await open(
      '/basis',
      {},
      { basisValue: 3_000_000, basisDebt: 2_400_000, basisDate: '2021-05-01' },
    );
    await press('Empty the fields');
    await save(user);
    expect(await user.call('GET', '/profile')).toMatchObject({
      basisValue: null,
      basisDebt: null,
      basisDate: null,
    });
  });
});

describe('high risk tolerance', () => {
  test.each(['/household', '/score/duration', '/rate-decision'])(
    'shows what a rise would cost, on %s',
    async (url) => {
      await open(url, {}, { monthlyIncome: 50_000 });
      expect(screen.queryByText(/^You would pay .* more a month, /)).toBeNull();
      await choose('Risk tolerance', 'High');
      await screen.findByText(
        'You would pay 3 333 kr more a month, 13 000 kr in all. That is 26 % of your income before tax.',
      );
    },
  );

  test('says what it would cost later, when nothing floats', async () => {
    await open('/household', { rateType: 'fixed', bindingEnd: '2030-01-01' }, { riskTolerance: 'high' });
    await screen.findByText(/^Nothing floats today.* 3 333 kr more a month/);
  });
});

test('an income that is typed again is saved, although another device has changed it', async () => {
  const user = await open('/household', {}, { monthlyIncome: 50_000, propertyValue: 4_000_000 });
  await type('Household income a month, before tax', '50000');
  await user.setProfile({ monthlyIncome: 60_000, propertyValue: 4_500_000 });
  await save(user);
  expect(await user.call('GET', '/profile')).toMatchObject({
    monthlyIncome: 50_000,
    propertyValue: 4_500_000,
  });
});
