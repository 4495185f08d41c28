import { control, fireEvent, openApp, press, screen, sentBodies, setOnline, signIn, type } from './support';
import { connectBank } from './support/bank';
import { card, comeBackOn, figures, save, signInWithThreeParts } from './support/parts';

const [first, second, third, fourth] = [1, 2, 3, 4].map((number) => card(`Swedbank, part ${number}`));
const home = card('Home and income');

async function openInJuly(url = '/check-in') {
  await signInWithThreeParts();
  const user = await comeBackOn('2027-07-06');
  await openApp(url);
  return user;
}

describe('a first mortgage', () => {
  test('three parts and the home are saved at once, with one entry in the history', async () => {
    const user = await signIn();
    await openApp('/loans/new?lender=Swedbank');
    await first.fill(figures('1 400 000', '3,14', '0'));
    await first.choose('Paid', 'Quarterly');
    await first.fill({ 'Amortization a quarter': '10 000' });
    await first.text('We count it as 3 333 kr a month.');
    await first.open();
    await first.fill({ 'Discount (optional)': '0,75', "Discount's last day": '31 mars 2027' });
    await press('Add a part');
    await second.fill(figures('1 300 000', '1,39', '0'));
    await second.choose('Rate type', 'Fixed');
    await second.fill({ 'Binding ends': '2027-03-01' });
    await press('Add a part');
    await third.fill(figures('1,2 mkr', '3,85', '0'));
    await screen.findByText('In all 3 900 000 kr');
    await home.fill({
      'Value of the home or homes these loans are on': '5,2 mkr',
      'Household income a month, before tax': '88000',
    });

    expect(await save(user)).toMatchObject([
      { lender: 'Swedbank', monthlyAmortization: 3333, discount: 0.75, discountEnd: '2027-03-31' },
      { lender: 'Swedbank', rate: 1.39, rateType: 'fixed', bindingEnd: '2027-03-01' },
      { lender: 'Swedbank', balance: 1_200_000 },
    ]);
    expect(await user.call('GET', '/profile')).toMatchObject({
      propertyValue: 5_200_000,
      monthlyIncome: 88_000,
    });
    expect(await user.call('GET', '/scores')).toHaveLength(1);
    await screen.findByText('Part 3');
  });

  test('a part that was added by mistake is removed, and holds nothing up', async () => {
    const user = await signIn();
    await openApp('/check-in?lender=Swedbank');
    await first.fill(figures('2000000', '4', '3000'));
    await press('Add a part');
    await second.press('Remove');
    expect(screen.queryByText('Removed when you save.')).toBeNull();
    expect(await save(user)).toHaveLength(1);
  });

  test.each([
    ['Value of the home or homes these loans are on', '3,50', /Write the whole value/],
    ['Household income a month, before tax', '45', /Write the whole income/],
  ])('%s %s is refused, and no loan is stored', async (label, text, message) => {
    const user = await signIn();
    await openApp('/loans/new?lender=Swedbank');
    await first.fill(figures('2000000', '4', '3000'));
    await home.fill({ [label]: text });
    await press('Save');
    await home.text(message);
    expect(await user.call('GET', '/loans')).toEqual([]);
  });
});

describe('months later', () => {
  test("it opens on today's figures, with what was stated and when", async () => {
    await openInJuly();
    await screen.findByText(/^Last checked on 6 January 2027. Compare our estimates/);
    expect(await first.field('Balance')).toHaveDisplayValue('1 361 000');
    expect(await first.field('Interest rate')).toHaveDisplayValue('3.89');
    await first.text(/^Was 1 400 000 kr at 3.14 % on 6 January 2027. The discount ended on 31 March 2027/);
    await second.field('The binding ended on 1 March 2027. What is it now?');
    await third.text('1 200 000 kr at 3.85 %, fixed until 1 November 2028.');
  });

  test('"These are right" changes no figure and leaves no estimate', async () => {
    const user = await openInJuly();
    const { score, totalDebt, monthlyCost, weightedRate, estimated } = await user.call('GET', '/overview');
    expect(estimated).toContain('rate');

    const loans = await save(user, 'These are right');
    const after = await user.call('GET', '/overview');
    expect(after).toMatchObject({ score, totalDebt, monthlyCost, weightedRate, estimated: [] });
    for (const loan of loans)
      expect(loan).toMatchObject({ balanceDate: '2027-07-06', rateDate: '2027-07-06' });
    expect(screen.queryByText(/estimated/i)).toBeNull();
  });

  test('an ended binding that was fixed again needs a day that has not passed', async () => {
    const user = await openInJuly();
    await second.press('Fixed again', 'radio');
    await second.fill({ 'Binding ends': '2027-03-01', 'Interest rate': '3,1' });
    await press('Save');
    await second.text(/^That day has passed/);
    await second.fill({ 'Binding ends': '2029-03-01' });
    expect((await save(user))[1]).toMatchObject({ rate: 3.1, rateType: 'fixed', bindingEnd: '2029-03-01' });
  });

  test('adding a loan confirms none of the estimates', async () => {
    const user = await openInJuly('/loans/new');
    await fourth.fill(figures('100000', '3', '0'));
    const dates = (await save(user)).map(({ rateDate }) => rateDate);
    expect(dates).toEqual(['2027-01-06', '2027-01-06', '2027-01-06', '2027-07-06']);
  });

  test('a paid-off part is closed, and its payment is counted once', async () => {
    const before = await signIn();
    await before.addLoan({ balance: 10_000, monthlyAmortization: 4000 });
    await before.addLoan({ monthlyAmortization: 1000 });
    const user = await comeBackOn('2027-07-06');
    await openApp('/check-in');
    await card('SBAB, 4471 0001').text(/^Paid off by our count/);
    expect(await card('SBAB, 4471 0002').field('Amortization a month')).toHaveDisplayValue('5 000');
    expect(await save(user, 'These are right')).toMatchObject([
      { balance: 1_980_000, monthlyAmortization: 5000 },
    ]);
  });
});

describe('splitting and removing', () => {
  test('a split keeps the debt and the payment', async () => {
    const user = await signInWithThreeParts();
    await openApp('/check-in');
    await first.open();
    await first.press('Split');
    await first.fill({ 'Amount for the new part': '1 400 000' });
    await first.press('Split off');
    await first.text(/less than the balance/);
    await first.fill({ 'Amount for the new part': '400 000' });
    await press('These are right');
    await screen.findByText('Finish or cancel the split first.');
    await first.press('Split off');
    await fourth.choose('Rate type', 'Fixed');
    await fourth.fill({ 'Binding ends': '2029-01-06' });

    const loans = await save(user);
    expect(loans[0]).toMatchObject({ balance: 1_000_000, monthlyAmortization: 6500, discount: 0.75 });
    expect(loans[3]).toMatchObject({ balance: 400_000, monthlyAmortization: 0, rate: 3.14, discount: null });
  });

  test("a removed part's payment is named, and can be moved and moved back", async () => {
    const user = await signInWithThreeParts();
    await openApp('/check-in');
    await first.open();
    await first.press('Remove');
    await first.text('Its amortization of 6 500 kr a month goes with it.');
    await first.press('Move it to Swedbank, part 2');
    expect(await second.field('Amortization a month')).toHaveDisplayValue('6 500');
    await first.press('Keep the part');
    expect(await second.field('Amortization a month')).toHaveDisplayValue('0');

    await first.open();
    await first.press('Remove');
    await first.press('Move it to Swedbank, part 2');
    expect(await save(user)).toMatchObject([
      { id: user.ids[1], monthlyAmortization: 6500 },
      { id: user.ids[2], monthlyAmortization: 0 },
    ]);
  });

  test('leaving asks first after a removal', async () => {
    await signInWithThreeParts();
    await openApp('/check-in');
    await third.open();
    await third.press('Remove');
    await press('Close');
    await screen.findByText('Discard your changes?');
  });
});

describe('nothing is lost or doubled', () => {
  const loseNextAnswer = () =>
    control('fault', { method: 'POST', path: '/check-in', afterHandling: true, drop: true, times: 1 });

  test('a double tap adds one loan', async () => {
    const user = await signIn();
    await openApp('/loans/new?lender=Swedbank');
    await first.fill(figures('2000000', '4', '3000'));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await save(user)).toHaveLength(1);
  });

  test('a retry after a lost answer stores the parts as last typed', async () => {
    const user = await signIn();
    await openApp('/loans/new?lender=Swedbank');
    await first.fill(figures('2000000', '4', '3000'));
    await press('Add a part');
    await second.fill(figures('500000', '3', '0'));
    await loseNextAnswer();
    await press('Save');
    await screen.findByText(/could not be reached/);
    expect(await user.call('GET', '/loans')).toHaveLength(2);

    await first.fill({ 'Interest rate': '3,5' });
    await second.press('Remove');
    expect(await save(user)).toMatchObject([{ rate: 3.5 }]);
  });

  test('a plan whose answer was lost is not made twice', async () => {
    const user = await signIn();
    await user.addLoan();
    await openApp('/check-in?fix=500000&amortize=500');
    await loseNextAnswer();
    await press('Save');
    await screen.findByText(/could not be reached/);
    setOnline(false);
    setOnline(true);
    expect(await save(user)).toMatchObject([
      { balance: 1_500_000, monthlyAmortization: 3500 },
      { balance: 500_000, rateType: 'fixed' },
    ]);
  });

  test('what was saved is shown, also when nothing can be fetched after it', async () => {
    const user = await openInJuly();
    await first.fill({ Balance: '1 350 000' });
    await press('Add a part');
    await fourth.fill(figures('150000', '3', '0'));
    await control('fault', { method: 'GET', path: '/overview', status: 503 });
    await save(user);
    await screen.findByText('4 000 000 kr');
    await screen.findByText('Part 4');
    expect(screen.queryByText(/estimated/i)).toBeNull();
  });

  test('fresh data brings in a new part and fills what was not typed', async () => {
    const user = await signInWithThreeParts();
    await openApp('/check-in');
    await first.open();
    await type('Interest rate', '3,');
    setOnline(false);
    await user.call('PUT', `/loans/${user.ids[0]}`, { balance: 1_390_000, rate: 3.2 });
    await user.addLoan({ name: 'Kitchen' });
    setOnline(true);
    await card('SBAB, Kitchen').find();
    expect(await first.field('Balance')).toHaveDisplayValue('1 390 000');
    expect(await first.field('Interest rate')).toHaveDisplayValue('3,');
    expect(await save(user)).toMatchObject([{ balance: 1_390_000, rate: 3 }, {}, {}, { name: 'Kitchen' }]);
  });

  test("the server's refusal is shown at its field, also when that was closed", async () => {
    const user = await signInWithThreeParts();
    await user.addLoan({ lender: 'Swedbank', loanNumber: '77' });
    await openApp('/check-in');
    await third.open();
    await third.fill({ 'Loan number (optional)': '7-7' });
    await card('Swedbank, 7-7').press(/^Less/);
    await press('Save');
    expect(await (await card('Swedbank, 7-7').find()).findByRole('alert')).toHaveTextContent(/number/);
  });
});

describe("a bank's loan", () => {
  async function openWithBankLoan(url: string) {
    const user = await signIn();
    await connectBank(user, [{ number: '1001', balance: 2_000_000, rate: 4, monthlyAmortization: 2500 }]);
    await openApp(url);
    return user;
  }

  test("is shown, and only the user's own fields are sent", async () => {
    const user = await openWithBankLoan('/check-in');
    await card('SBAB, 1001').open();
    expect(screen.queryByLabelText('Balance')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
    await card('SBAB, 1001').fill({ 'Name (optional)': 'Villan' });
    const [{ id, ...loan }] = await save(user);
    expect(loan).toMatchObject({ name: 'Villan', amortizationOverridden: false });
    expect(sentBodies).toContain(
      JSON.stringify({ loans: [{ id, name: 'Villan' }], remove: [], household: {} }),
    );
  });

  test("takes a plan's amortization, and leaves its rate and split to the bank", async () => {
    const user = await openWithBankLoan('/check-in?match=1&fix=500000&amortize=500');
    await screen.findByText(/changes when the bank reports it/);
    expect(screen.queryByText(/your score goes/)).toBeNull();
    expect(await save(user)).toMatchObject([{ balance: 2_000_000, rate: 4, monthlyAmortization: 3000 }]);
  });
});

test('50 parts are confirmed with one tap, and no more can be added', async () => {
  const before = await signIn();
  for (let count = 0; count < 50; count++)
    await before.addLoan({ balance: 100_000, monthlyAmortization: 100 });
  const user = await comeBackOn('2027-07-06');
  await openApp('/check-in');
  await screen.findByText('The app holds up to 50 parts.');
  await screen.findByText('In all 4 970 000 kr');
  const loans = await save(user, 'These are right');
  expect(loans.map(({ balance }) => balance)).toEqual(Array(50).fill(99_400));
});
