import {
  choose,
  control,
  fireEvent,
  openApp,
  paste,
  press,
  screen,
  setOnline,
  signIn,
  type,
} from './support';
import { connectBank } from './support/bank';
import { comeBackOn, save, signInWithThreeParts } from './support/parts';

async function fillNewLoan(url = '/loans/new') {
  const user = await signIn();
  await openApp(url);
  await paste('Balance', '2000000');
  await paste('Interest rate', '4');
  await paste('Amortization a month', '3000');
  return user;
}

async function editLoan(fields = {}) {
  const user = await signIn();
  const { id } = await user.addLoan(fields);
  await openApp(`/loans/${id}/edit`);
  await screen.findByLabelText('Balance');
  return { ...user, id };
}

describe('text as people type and paste it', () => {
  test.each([
    ['pasted', paste],
    ['typed', type],
  ])('öre and a decimal comma, %s', async (_, enter) => {
    const user = await fillNewLoan();
    await enter('Balance', '450 000,00 kr');
    await enter('Interest rate', '3,85');
    await enter('Amortization a month', '3.000');
    expect(await save(user)).toMatchObject([{ balance: 450_000, rate: 3.85, monthlyAmortization: 3000 }]);
  });

  test('a digit deleted in the middle of an amount leaves the amount that is shown', async () => {
    const user = await editLoan({ balance: 2_150_000 });
    const field = screen.getByLabelText('Balance');
    fireEvent.changeText(field, field.props.value.replace('1', ''));
    fireEvent(field, 'blur');
    expect(field).toHaveDisplayValue('250 000');
    expect(await save(user)).toMatchObject([{ balance: 250_000 }]);
  });

  test.each([
    ['Interest rate', '−0,50', 'The rate must be between 0 and 15 %.'],
    ['Balance', '20 00 000', 'Write the amount in whole kronor, such as 2 500 000.'],
    ['Balance', '−2 000 000', 'Remove the minus sign. A debt or a payment is entered as a positive amount.'],
    ['Discount (optional)', '0,5', 'A discount needs its last day.'],
    ["Discount's last day", '2026-12-31', /^That day has passed/],
    ['Name (optional)', 'x'.repeat(31), 'The name must have 1 to 30 characters.'],
    ['Balance', '2000', 'Amortization must be between 0 kr and the balance.'],
  ])('%s %s is blocked with its cause', async (label, text, message) => {
    const user = await editLoan();
    await paste(label, text);
    await press('Save');
    await screen.findByText(message);
    expect(await user.call('GET', '/loans')).toMatchObject([{ balance: 2_000_000, rate: 4 }]);
  });

  test('three decimals and a binding end survive being opened and saved again, in Chicago', async () => {
    expect(new Date('2027-03-07').getDate()).toBe(6);
    const user = await fillNewLoan();
    await type('Interest rate', '3,125');
    await choose('Rate type', 'Fixed');
    await press('Save');
    await screen.findByText('A fixed loan needs the date when its binding ends.');
    await type('Binding ends', '20270307');
    await save(user);

    await press(/Fixed until 7 March 2027/);
    await press('Edit');
    expect(await screen.findByLabelText('Interest rate')).toHaveDisplayValue('3.125');
    expect(screen.getByLabelText('Binding ends')).toHaveDisplayValue('2027-03-07');
    expect(await save(user)).toMatchObject([{ rate: 3.125, bindingEnd: '2027-03-07' }]);
  });

  test.each([
    ['2028063', /^Write a real date/],
    ['2082-06-30', /^That is more than 15 years away/],
    ['2027-01-05', /^That day has passed/],
  ])('a binding to %s is refused', async (text, message) => {
    await editLoan({ rateType: 'fixed', bindingEnd: '2028-03-07' });
    await type('Binding ends', text);
    await press('Save');
    await screen.findByText(message);
  });

  test('a half-typed date is dropped when the loan turns floating', async () => {
    const user = await editLoan({ rateType: 'fixed', bindingEnd: '2028-03-07' });
    await type('Binding ends', '2028');
    await choose('Rate type', 'Floating');
    expect(await save(user)).toMatchObject([{ rateType: 'floating', bindingEnd: null }]);
  });
});

describe('the lender', () => {
  test('comes from the link', async () => {
    expect(await save(await fillNewLoan('/loans/new?lender=Nordea'))).toMatchObject([{ lender: 'Nordea' }]);
  });

  test('can be any name, also one that begins like a listed one', async () => {
    const user = await fillNewLoan();
    await type("Lender's name (optional)", 'Nordea Finans');
    expect(await save(user)).toMatchObject([{ lender: 'Nordea Finans' }]);
  });

  test("a repeated loan number shows the server's refusal", async () => {
    const user = await editLoan();
    await user.addLoan({ lender: 'Swedbank', loanNumber: '77' });
    await choose('Lender', 'Swedbank');
    await paste('Loan number (optional)', '77');
    await press('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/number/);
    expect(await user.call('GET', `/loans/${user.id}`)).toMatchObject({ lender: 'SBAB' });
  });
});

describe('nothing is lost or doubled', () => {
  test('what is typed is saved, although another device has changed that field', async () => {
    const user = await editLoan();
    await user.call('PUT', `/loans/${user.id}`, { rate: 5.5, balance: 1_900_000 });
    await type('Interest rate', '4,0');
    expect(await save(user)).toMatchObject([{ rate: 4, balance: 1_900_000 }]);
  });

  test('a saved rate is shown, also when nothing can be fetched after it', async () => {
    const user = await editLoan();
    await type('Interest rate', '3,2');
    await control('fault', { method: 'GET', path: '/overview', status: 503 });
    await save(user);
    await screen.findAllByText('3.20 %');
    expect(screen.queryByText('4.00 %')).toBeNull();
  });

  test('a save that cannot be sent says so and keeps the typing', async () => {
    const user = await editLoan();
    await type('Interest rate', '3,2');
    setOnline(false);
    await press('Save');
    await screen.findByText(/could not be reached/);
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('3,2');
    setOnline(true);
    expect(await save(user)).toMatchObject([{ rate: 3.2 }]);
  });

  test('fresh data fills the untouched fields and leaves the typing, which is still guarded', async () => {
    const user = await editLoan();
    await type('Interest rate', '3,');
    setOnline(false);
    await user.call('PUT', `/loans/${user.id}`, { balance: 1_900_000, rate: 4.2 });
    setOnline(true);
    await screen.findByDisplayValue('1 900 000');
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('3,');

    await press('Close');
    await press('Keep editing');
    expect(await save(user)).toMatchObject([{ balance: 1_900_000, rate: 3 }]);
  });

  test('leaving asks first, but only after typing', async () => {
    await signIn();
    await openApp();
    await press('Add a loan');
    await press('Close');
    await press('Add a loan');
    await type('Balance', '5');
    await press('Close');
    await press('Discard');
    await screen.findByText('No loans yet');
  });
});

describe('months later', () => {
  async function editInJuly(part: number) {
    const { ids } = await signInWithThreeParts();
    const user = await comeBackOn('2027-07-06');
    await openApp(`/loans/${ids[part]}/edit`);
    return user;
  }

  test("it opens on today's figures, and a new name states none of them", async () => {
    const user = await editInJuly(0);
    expect(await screen.findByLabelText('Balance')).toHaveDisplayValue('1 361 000');
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('3.89');
    expect(screen.getByLabelText('Loan number (optional)')).toHaveDisplayValue('');
    await type('Name (optional)', 'Köket');
    const [loan] = await save(user);
    expect(loan).toMatchObject({
      name: 'Köket',
      balance: 1_400_000,
      rateDate: '2027-01-06',
      rateToday: 3.89,
    });
  });

  test('a new discount is counted from the rate that was shown', async () => {
    const user = await editInJuly(0);
    await type('Discount (optional)', '0,2');
    await type("Discount's last day", '20280101');
    const [loan] = await save(user);
    expect(loan).toMatchObject({
      rate: 3.89,
      discount: 0.2,
      discountEnd: '2028-01-01',
      balanceDate: '2027-01-06',
    });
  });

  test('a rate typed after a binding has ended makes the part floating', async () => {
    const user = await editInJuly(1);
    await type('Interest rate', '2,9');
    expect((await save(user))[1]).toMatchObject({ rateToday: 2.9, rateType: 'floating', bindingEnd: null });
  });
});

describe("a bank's loan", () => {
  test("takes none of the bank's figures, but an amortization that can be removed again", async () => {
    const user = await signIn();
    await connectBank(user, [{ number: '1001', monthlyAmortization: 2500 }]);
    const [{ id }] = await user.call('GET', '/loans');
    const loan = () => user.call('GET', `/loans/${id}`);
    await openApp(`/loans/${id}`);

    await press('Edit');
    await type('Amortization a month', '4321');
    expect(screen.queryByLabelText('Balance')).toBeNull();
    expect(screen.queryByLabelText('Interest rate')).toBeNull();
    await save(user);
    await screen.findByText('4 321 kr (your figure)');

    await press('Edit');
    await type('Amortization a month', '');
    await save(user);
    expect(await loan()).toMatchObject({ monthlyAmortization: 2500, amortizationOverridden: false });
  });
});
