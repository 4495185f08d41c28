import {
  choose,
  control,
  currentPath,
  fireEvent,
  openApp,
  paste,
  press,
  screen,
  setOnline,
  signIn,
  type,
  waitFor,
} from './support';
import { connectBank } from './support/bank';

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

async function save(user) {
  await press('Save');
  await waitFor(() => expect(currentPath()).not.toMatch(/new|edit/));
  return user.call('GET', '/loans');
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
    await press('Skip');

    await press(/Fixed until 7 March 2027/);
    await press('Edit');
    expect(await screen.findByLabelText('Interest rate')).toHaveDisplayValue('3.125');
    expect(screen.getByLabelText('Binding ends')).toHaveDisplayValue('2027-03-07');
    expect(await save(user)).toMatchObject([{ rate: 3.125, bindingEnd: '2027-03-07' }]);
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
    await type("Lender's name (optional)", 'Nordea Hypotek');
    expect(await save(user)).toMatchObject([{ lender: 'Nordea Hypotek' }]);
  });

  test("a repeated loan number shows the server's refusal", async () => {
    const user = await fillNewLoan();
    await user.addLoan({ lender: 'Swedbank', loanNumber: '77' });
    await choose('Lender', 'Swedbank');
    await paste('Loan number', '77');
    await press('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/number/);
    expect(await user.call('GET', '/loans')).toHaveLength(1);
  });
});

describe('nothing is lost or doubled', () => {
  test('a double tap adds one loan', async () => {
    const user = await fillNewLoan();
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Your household');
    expect(await user.call('GET', '/loans')).toHaveLength(1);
  });

  test('a retry after a lost answer adds one loan, with the figures as last typed', async () => {
    const user = await fillNewLoan();
    await control('fault', { method: 'POST', path: '/loans', afterHandling: true, drop: true, times: 1 });
    await press('Save');
    await screen.findByText(/could not be reached/);
    await type('Interest rate', '3,5');
    expect(await save(user)).toMatchObject([{ rate: 3.5 }]);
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

describe("a bank's loan", () => {
  test('takes only an amortization, which can be removed again', async () => {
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
