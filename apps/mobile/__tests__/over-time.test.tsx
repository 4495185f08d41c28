import { PAGE_SIZE } from '@mortgage-review/core';
import { FlatList } from 'react-native';

import { roundScale } from '@/shared/ui/charts';

import {
  control,
  currentPath,
  openApp,
  press,
  restartApp,
  screen,
  setClock,
  setOnline,
  signIn,
  waitFor,
  within,
} from './support';
import { signInAs } from './support/households';
import { comeBackOn, signInWithThreeParts } from './support/parts';

const expectRows = (testID: string, patterns: RegExp[]) => {
  const rows = screen.getAllByTestId(testID);
  expect(rows).toHaveLength(patterns.length);
  patterns.forEach((pattern, at) => expect(rows[at]).toHaveTextContent(pattern));
};

const findEntries = async () => (await screen.findAllByTestId('history-entry')).map((entry) => within(entry));

describe('Ahead', () => {
  test('shows what endings will cost, and counts them when rates rise', async () => {
    await signInWithThreeParts();
    await openApp('/over-time');
    await screen.findByText('19 039 kr a month, and score 57');
    expect(screen.getByText('If you do nothing, in April 2027 you pay')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Monthly cost: 15\s519\skr today/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Score: 74 today.*lowest 47/ })).toBeOnTheScreen();
    expectRows('forecast-event', [
      /1 March 2027\+1 896 krA binding endsscore 571 300 000 kr goes from 1.39 % to about 3.14 %\sPoints: Interest rate −16$/,
      /31 March 2027\+1 679 krA discount ends/,
      /1 November 2028\+40 kr.*score 47/,
      /May 2030Debt down to 70 % of the value/,
    ]);
    expectRows('stressed-cost', [
      /No rise18 850 kr21 % of income/,
      /\+1 percentage point21 035 kr24 % of income/,
      /23 220 kr26 %/,
      /25 405 kr29 %/,
      /at 6 %26 000 kr30 % of income/,
    ]);
    expect(screen.queryByText('Estimated rate')).toBeNull();
  });

  test('moves on offline, and marks the rates that have become estimates', async () => {
    await signInWithThreeParts();
    await openApp('/over-time');
    await screen.findByTestId('outlook');
    setOnline(false);
    await setClock('2027-04-06T09:00:00Z');
    await restartApp('/over-time');
    await screen.findByText(/Today you pay 19 039 kr and score 57/);
    expect(screen.getByRole('button', { name: 'Estimated rate' })).toBeOnTheScreen();
    expectRows('forecast-event', [/1 November 2028/, /May 2030/]);
  });

  test('says so when a rise changes nothing, and asks for a missing income', async () => {
    const user = await signIn();
    await user.addLoan({ rateType: 'fixed', bindingEnd: '2035-01-01' });
    await openApp('/over-time');
    await screen.findByText(/^Nothing floats in January 2028/);
    expect(screen.getByText(/^No binding or discount ends/)).toBeOnTheScreen();
    await press(/^Add your income/);
    await waitFor(() => expect(currentPath()).toBe('/household?focus=monthlyIncome'));
  });

  test('ends with the last payment of a small loan', async () => {
    const user = await signIn();
    await user.addLoan({ balance: 9000 });
    await openApp('/over-time');
    await screen.findByText('paid off in April 2027');
    expectRows('stressed-cost', [/at 6 %3 045 kr$/]);
  });
});

describe('So far', () => {
  test('opens from the old address, and tells an edit, a moved benchmark and an ended binding apart', async () => {
    const user = await signInAs('no peers, 730 days left');
    await user.call('PUT', `/loans/${user.loans[0].id}`, { bindingEnd: '2027-01-20', rate: 2.72 });
    await control('peers', { rates: [2.8, 3, 3.2].flatMap((rate) => Array(12).fill(rate)) });
    await control('jobs');
    await setClock('2027-01-21T09:00:00Z');
    await control('jobs');
    await openApp('/history');

    const [ended, benchmark, edit, first] = await findEntries();
    expect(ended.getByText('A binding ended')).toBeOnTheScreen();
    expect(ended.getByText(/Duration: 25 → 0/)).toBeOnTheScreen();
    expect(benchmark.getByText('The rates you are compared with moved')).toBeOnTheScreen();
    expect(benchmark.getByText(/Compared with: The market → Similar households/)).toBeOnTheScreen();
    expect(edit.getByText(/Weighted rate: 3.10 % → 2.72 %/)).toBeOnTheScreen();
    expect(first.getByText('Your first score')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /first 88, last 70, lowest 70, highest 95/ })).toBeOnTheScreen();
    expect(screen.queryByText(/earlier rules/)).toBeNull();
  });

  test('says what a confirmed estimate changed', async () => {
    const [{ id }] = (await signInAs('one loan, nothing else known')).loans;
    const user = await comeBackOn('2027-06-06');
    await user.call('PUT', `/loans/${id}`, { rate: 4 });
    await openApp('/over-time');
    await press('So far', 'radio');
    const [latest] = await findEntries();
    expect(
      latest.getByText(/Total debt: 2 000 000 kr → 1 985 000 kr|about 4.00 % → 4.00 %/),
    ).toBeOnTheScreen();
  });

  test('notes where the rules changed', async () => {
    const user = await signInAs('one loan, nothing else known');
    const [first] = await user.call('GET', '/scores');
    const body = [
      { ...first, id: 'later', cause: 'rules' },
      { ...first, rules: first.rules - 1 },
    ];
    await control('fault', { path: '/scores', status: 200, body });
    await openApp('/over-time?view=so-far');
    const [later, earlier] = await findEntries();
    expect(later.getByText('The score’s rules changed')).toBeOnTheScreen();
    expect(later.getByText(/earlier rules/)).toBeOnTheScreen();
    expect(earlier.queryByText(/earlier rules/)).toBeNull();
  });

  test('draws few of a long history, and loads older pages down to the first score', async () => {
    const user = await signInAs('one loan, nothing else known');
    for (let edit = 1; edit <= PAGE_SIZE; edit++) await user.setProfile({ monthlyIncome: 50_000 + edit });
    await openApp('/over-time?view=so-far');
    expect((await findEntries()).length).toBeLessThan(20);
    const listed = () => screen.UNSAFE_getByType(FlatList).props.data;
    expect(listed()).toHaveLength(PAGE_SIZE - 1);

    await press('Show more');
    await waitFor(() => expect(listed()).toHaveLength(PAGE_SIZE + 1));
    expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
  });
});

test.each([
  [[15_519, 19_039], 100, Infinity, [20_000, 17_500, 15_000]],
  [[3000, 3000], 100, Infinity, [3200, 3100, 3000]],
  [[0, 0], 100, Infinity, [200, 100, 0]],
  [[100, 100], 10, 100, [100, 90, 80]],
  [[12, 97], 10, 100, [100, 50, 0]],
])('a chart of %j has round marks', (values, step, ceiling, marks) =>
  expect(roundScale(values, step, ceiling).marks).toEqual(marks),
);
