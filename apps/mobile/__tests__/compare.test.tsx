import { layOutHistogram } from '@/features/compare/histogram-layout';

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
} from './support';

async function openCompare({ peers = 30, rate = 2.7, propertyValue = 3_500_000 } = {}) {
  const user = await signIn();
  await control('peers', { count: peers });
  await user.addLoan({ rate });
  await user.setProfile({ propertyValue });
  await openApp('/compare');
}

test('acceptance 11: a group of fewer than 30 other households says so', async () => {
  await openCompare({ peers: 29 });
  await screen.findByText('Not enough data for your group');
  expect(screen.getByText(/30 other households with homes worth 3 to 4 million kr/)).toBeOnTheScreen();
  expect(screen.getByText(/compares your rate with the market’s averages/)).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('30 households give the percentile in words, a spoken histogram and the medians', async () => {
  await openCompare();
  await screen.findByText('You pay more than about 70 % of similar households');
  expect(
    screen.getByRole('img', { name: /30 similar households.* 2\.55 % and 2\.70 %\. You pay 2\.70 %/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Loan-to-value\. Median: .* You: 57\.1 %/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Amortization a year\. Median: .* You: 1\.8 %/)).toBeOnTheScreen();
});

test.each([
  [0, 'Your rate is among the lowest of similar households'],
  [2.555, 'You pay less than about 80 % of similar households'],
  [15, 'Your rate is among the highest of similar households'],
])('a rate of %s reads "%s"', async (rate, verdict) => {
  await openCompare({ rate });
  expect(await screen.findByText(verdict)).toBeOnTheScreen();
});

test('a rate that has moved offline is not given the percentile of the old one', async () => {
  const user = await signIn();
  await control('peers', { count: 30 });
  await user.addLoan({ rate: 1.5, rateType: 'fixed', bindingEnd: '2027-01-20' });
  await user.setProfile({ propertyValue: 3_500_000 });
  await openApp('/compare');
  await screen.findByText(/among the lowest/);

  setOnline(false);
  await setClock('2027-01-21T09:00:00Z');
  await restartApp('/compare');
  await screen.findByText('You pay more than most similar households');
  expect(screen.getByRole('button', { name: 'Estimated rate' })).toBeOnTheScreen();
});

test('a group that does not set the score says what does', async () => {
  const user = await signIn();
  await control('peers', { rates: Array(30).fill(5) });
  await user.addLoan({});
  await user.setProfile({ propertyValue: 3_500_000 });
  await openApp('/compare');
  expect(
    await screen.findByText(/to set your score. Your score compares your rate with the market/),
  ).toBeOnTheScreen();
});

test('with no property value it asks for one', async () => {
  await openCompare({ propertyValue: null });
  await press('Add your home’s value');
  await waitFor(() => expect(currentPath()).toBe('/household?focus=propertyValue'));
});

describe('the histogram', () => {
  const histogram = [
    { from: null, to: 2.6, count: 10 },
    { from: 2.6, to: 2.7, count: 10 },
    { from: 2.7, to: 3.1, count: 10 },
    { from: 3.1, to: null, count: 5 },
  ];

  test('draws a merged bin wider and lower', () => {
    const { bars } = layOutHistogram({ histogram, p50: 2.7 }, 2.7);
    expect(bars.map(({ height }) => height.toFixed(2))).toEqual(['0.50', '1.00', '0.25', '0.25']);
  });

  test.each([0, 2.59, 2.6, 2.7, 3.1, 15])('keeps the marker for %s on its own bar', (rate) => {
    for (const bins of [histogram, [{ from: null, to: null, count: 30 }]]) {
      const { bars, marker } = layOutHistogram({ histogram: bins, p50: 2.7 }, rate);
      const { left, width } = bars.find(({ isOwn }) => isOwn);
      expect(marker).toBeGreaterThanOrEqual(left);
      expect(marker).toBeLessThan(left + width);
    }
  });
});
