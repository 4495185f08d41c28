import { control, openApp, openTab, paste, press, screen, setClock, signIn, type, within } from './support';
import { comeBackOn, signInWithThreeParts } from './support/parts';

const keyFigures = async () => within(await screen.findByTestId('key-figures'));

describe('acceptance', () => {
  test('1. a new user sees the empty state with Connect and Add', async () => {
    await signIn();
    await openApp();
    await screen.findByText('No loans yet');
    expect(screen.getByRole('button', { name: 'Connect bank' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Add a loan' })).toBeEnabled();
  });

  test('2. three typed figures give a score, the debt and the debt-free year', async () => {
    const user = await signIn();
    await openApp();
    await press('Add a loan');
    await type('Balance', '2000000');
    await type('Interest rate', '4,0');
    await type('Amortization a month', '3000');
    await press('Save');

    const figures = await keyFigures();
    expect(screen.getAllByText('2 000 000 kr')).toHaveLength(2);
    expect(figures.getByText('in 56 years')).toBeOnTheScreen();
    const { score, loans } = await user.call('GET', '/overview');
    expect(screen.getByLabelText(new RegExp(`${score.total} .*100`))).toBeOnTheScreen();
    await screen.findByText('Part 1');
    expect(screen.queryByText(loans[0].loanNumber)).toBeNull();
  });

  test('3. a rate of 20 % is blocked with the range', async () => {
    const user = await signIn();
    await openApp('/loans/new');
    await paste('Balance', '2000000');
    await type('Interest rate', '20');
    await paste('Amortization a month', '3000');
    await press('Save');

    await screen.findByText('The rate must be between 0 and 15 %.');
    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('20');
    expect(await user.call('GET', '/loans')).toEqual([]);
  });

  test('4. a million at 3 % and a million at 5 % weigh in at 4.00 %', async () => {
    const user = await signIn();
    await user.addLoan({ balance: 1_000_000, rate: 3 });
    await openApp();
    await press('Add a loan');
    await paste('Balance', '1 000 000');
    await type('Interest rate', '5');
    await type('Amortization a month', '0');
    await press('Save');
    await (await keyFigures()).findByText('4.00 %');
  });

  test("5. with no home's value the debt scores 12, and a card asks for it", async () => {
    await (await signIn()).addLoan();
    await openApp();
    expect(await screen.findByTestId('sub-score-debt')).toHaveTextContent(/12 \/ 25$/);
    await openTab('Advice');
    await screen.findByRole('heading', { name: /home.*(worth|value)/i });
  });
});

describe('Overview', () => {
  test('follows a changed amortization', async () => {
    await (await signIn()).addLoan();
    await openApp();
    await screen.findByText('9 667 kr');
    await press('4471 0001');
    await press('Edit');
    await type('Amortization a month', '5000');
    await press('Save');
    await screen.findByText('5 000 kr');
    await press('Back');

    const figures = await keyFigures();
    expect(screen.getByText('11 667 kr')).toBeOnTheScreen();
    expect(figures.getByText('in 34 years')).toBeOnTheScreen();
    expect(figures.getByLabelText(/2061/)).toBeOnTheScreen();
  });

  test('says "More than 100 years" for 50 million at 1 kr a month', async () => {
    await (await signIn()).addLoan({ balance: 50_000_000, monthlyAmortization: 1 });
    await openApp();
    await (await keyFigures()).findByText('More than 100 years');
  });

  test('shows a loan at 0 % with no NaN', async () => {
    await (await signIn()).addLoan({ balance: 600_000, rate: 0 });
    await openApp();
    expect(await screen.findByTestId('sub-score-rate')).toHaveTextContent(/25 \/ 25$/);
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });
});

describe('Loan Detail', () => {
  test("is listed with today's figures and a marked rate, and has the stated ones", async () => {
    await signInWithThreeParts();
    await comeBackOn('2027-07-06');
    await openApp();
    await screen.findByText('1 361 000 kr');
    expect(screen.getAllByRole('button', { name: '3.89 %, estimated' })).toHaveLength(2);
    await press('Part 1');
    await screen.findByText(/^Stated 3.14 % on 6 January 2027/);
    expect(screen.getByText('Balance on 6 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('1 400 000 kr')).toBeOnTheScreen();
  });

  test('says that a part is paid off, and offers no edit', async () => {
    const user = await signIn();
    await user.addLoan({ balance: 10_000 });
    await user.addLoan();
    await comeBackOn('2027-07-06');
    await openApp();
    await press('Paid off');
    await screen.findByText(/your payments have paid this part off/);
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('lists the rate history', async () => {
    const user = await signIn();
    const { id } = await user.addLoan();
    await setClock('2027-01-20T23:30:00Z');
    await user.call('PUT', `/loans/${id}`, { rate: 3.8 });
    await openApp(`/loans/${id}`);
    await screen.findByText('4.00 %');
    expect(screen.getByText('6 January 2027')).toBeOnTheScreen();
    expect(screen.getAllByText('21 January 2027')).not.toHaveLength(0);
  });

  test('deletes after a question, and says when it could not', async () => {
    const user = await signIn();
    const { id } = await user.addLoan();
    await openApp(`/loans/${id}`);
    await press('Delete loan');
    await control('fault', { method: 'DELETE', status: 503, times: 1 });
    await press('Delete');
    await screen.findByText('Scripted failure 503');
    expect(await user.call('GET', '/loans')).toHaveLength(1);

    await press('Delete');
    await screen.findByText('No loans yet');
    expect(await user.call('GET', '/loans')).toEqual([]);
  });

  test('the editor deletes with no question about typing, and names the payment that goes', async () => {
    const user = await signIn();
    const { id } = await user.addLoan();
    await user.addLoan({ balance: 700_000 });
    await openApp(`/loans/${id}/edit`);
    await type('Interest rate', '3');
    await press('Delete loan');
    await screen.findByText(/amortization of 3 000 kr a month goes with it/);
    await press('Delete');
    await screen.findByText('Total debt');
    expect(await user.call('GET', '/loans')).toMatchObject([{ balance: 700_000 }]);
  });

  test('a link to a loan that is gone says so', async () => {
    await signIn();
    await openApp('/loans/no-such-loan');
    await screen.findByText('This loan is no longer here');
    await press('Go to Overview');
    await screen.findByText('No loans yet');
  });
});
