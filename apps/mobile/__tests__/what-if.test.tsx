import { describePoints, reviewMortgage } from '@mortgage-review/core';
import { router } from 'expo-router';

import { linkWithPlan } from '@/shared/lib/review';

import {
  act,
  control,
  currentPath,
  fireEvent,
  openApp,
  paste,
  press,
  restartApp,
  screen,
  setOnline,
  signIn,
  waitFor,
  within,
} from './support';
import { findScore, signInAs } from './support/households';

/** The score of 'three parts, one dear', among peers whose quartiles are rounded. */
const TODAY = 74;

const summary = () => within(screen.getByTestId('what-if-summary'));

const expectCost = (cost: string) => screen.findByText(`${cost} kr a month`);

test.each([
  'three parts, one dear',
  'cheap binding ends in 60 days',
  'first buyer at 90 %, paying the legal minimum',
  'three steps together, at two lenders',
])('it opens on each card’s plan, and on all together, with the promised points for %s', async (name) => {
  const user = await signInAs(name);
  const overview = await user.call('GET', '/overview');
  const { score, advice, together } = reviewMortgage({
    ...overview,
    benchmark: overview.benchmark.basis === 'market' ? null : overview.benchmark,
  });
  const promises = [...advice, together].filter((promise) => promise?.plan);
  expect(promises.length).toBeGreaterThan(1);
  await openApp();
  for (const { plan, points } of promises) {
    act(() => router.push(linkWithPlan('/what-if', plan)));
    await screen.findByTestId('what-if-summary');
    expect(
      summary().getByRole('img', { name: new RegExp(`^Score ${score.total + points} of`) }),
    ).toBeOnTheScreen();
    expect(summary().getByText(describePoints(points, 'en'))).toBeOnTheScreen();
    await press('Close');
  }
});

test('what is tried is carried into Check your figures, and nothing is until a loan changes', async () => {
  await signInAs('three steps together, at two lenders');
  await openApp('/what-if');
  await paste("Home's value", '9 000 000');
  expect(screen.getByRole('button', { name: 'Enter as my figures' })).toBeDisabled();
  await paste('One-off payment', '100 000');
  await paste('Share fixed', '25');
  await press('Enter as my figures');
  await waitFor(() => expect(currentPath()).toMatch(/^\/check-in\?.*fix=625000.*pay=100000/));
});

test('fixing protects: the floating rate applies only to what still floats', async () => {
  await (await signIn()).addLoan({ balance: 2_500_000, rate: 3.14, monthlyAmortization: 2050 });
  await openApp('/what-if');
  await paste('Floating rate', '5');
  await expectCost('12 467');
  await paste('Share fixed', '100');
  expect(await expectCost('9 258')).toBeOnTheScreen();
});

describe('text that is no usable figure leaves the figure from before the typing', () => {
  const key = (label: string, text: string) =>
    act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

  async function keyIn(label: string, text: string) {
    for (let length = 1; length <= text.length; length++) await key(label, text.slice(0, length));
  }

  beforeEach(async () => {
    await signInAs('three parts, one dear');
    await openApp('/what-if');
    await expectCost('8 813');
  });

  test('a rate of 16 is not tried as 1', async () => {
    await paste('Floating rate', '2,6');
    await keyIn('Floating rate', '16');
    await screen.findByText('Enter a figure from 0 to 15 %.');
    await expectCost('8 229');
    expect(screen.getByLabelText('Floating rate')).toHaveDisplayValue('16');
  });

  test('a payment above the debt is not tried as a tenth of it', async () => {
    await keyIn('One-off payment', '3000000');
    await screen.findByText('Enter a figure from 0 to 2 500 000 kr.');
    expect(await expectCost('8 813')).toBeOnTheScreen();
  });

  test('a value that is deleted digit by digit comes back', async () => {
    for (let length = 7; length >= 0; length--) await key("Home's value", '4000000'.slice(0, length));
    await findScore(TODAY);
    fireEvent(screen.getByLabelText("Home's value"), 'blur');
    expect(await screen.findByDisplayValue('4 000 000')).toBeOnTheScreen();
  });

  test('no error flashes while a figure is typed, and unreadable text gets one on leaving', async () => {
    for (let length = 1; length <= 9; length++) {
      await key("Home's value", '3 500 000'.slice(0, length));
      expect(screen.queryByText(/^Enter a figure/)).toBeNull();
    }
    await paste('Share fixed', 'half');
    await screen.findByText('Enter a figure from 0 to 100 %.');
    fireEvent(screen.getByLabelText('Share fixed, slider'), 'valueChange', 40);
    await waitFor(() => expect(screen.getByLabelText('Share fixed')).toHaveDisplayValue('40'));
    expect(screen.queryByText(/^Enter a figure/)).toBeNull();
  });
});

test('on iOS only a swipe from the edge goes back, so a missed drag stays on the screen', async () => {
  await signInAs('three parts, one dear');
  await openApp('/what-if');
  let view = await screen.findByTestId('what-if-summary');
  while (view.type !== 'RNSScreen') view = view.parent;
  expect(String(view.props.fullScreenSwipeEnabled)).toBe('false');
});

test('sliders and typed figures move the result offline, and nothing is stored', async () => {
  const user = await signInAs('three parts, one dear');
  await openApp();
  await findScore(TODAY);
  setOnline(false);
  await restartApp('/what-if');

  await paste('Floating rate', '2,6');
  fireEvent(screen.getByLabelText('Amortization a month, slider'), 'valueChange', 4500.0002);
  await findScore(88);
  await screen.findByDisplayValue('4 500');
  await summary().findByText('9 729 kr a month');
  await screen.findByText('Debt-free 23 years earlier. 7 000 kr less interest a year.');
  await screen.findByRole('img', { name: /by 2097.*by 2074/ });

  await press('Reset');
  await findScore(TODAY);
  expect(await user.call('GET', '/loans')).toEqual(user.loans);
});

test('a value in another band is scored against that band, as it would be once saved', async () => {
  await control('peers', {
    rates: [3.4, 3.5, 3.6].flatMap((rate) => Array(12).fill(rate)),
    propertyValue: 7_000_000,
  });
  const user = await signInAs('three parts, one dear');
  await openApp('/what-if');
  await paste("Home's value", '7 000 000');
  await findScore(100);

  await user.setProfile({ propertyValue: 7_000_000 });
  expect((await user.call('GET', '/overview')).score.total).toBe(100);
});
