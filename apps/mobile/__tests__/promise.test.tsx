import { pickBenchmark, reviewMortgage } from '@mortgage-review/core';

import { linkWithPlan } from '@/shared/lib/review';

import { openApp, press, screen } from './support';
import { findScore, signInAs } from './support/households';
import { comeBackOn, save } from './support/parts';

/** The household, the day when it opens the app if not at once, and the cards that it follows. */
const PROMISES: [string, string | null, string[]][] = [
  [
    'three steps together, at two lenders',
    null,
    ['rate.negotiate', 'amortization.below-target', 'debt.next-step', 'duration.fix-more', 'together'],
  ],
  [
    'first buyer at 90 %, paying the legal minimum',
    '2028-07-06',
    ['duration.fix-more', 'debt.next-step', 'together'],
  ],
  ['the next step fits in the floating parts', null, ['debt.next-step']],
  ['a binding and a discount end in March', '2027-07-06', ['rate.negotiate', 'amortization.faster']],
  ["pays less than the bank's basis gives", null, ['amortization.below-minimum']],
  ['retired, interest only, on the list rate', null, ['amortization.none']],
];

async function plansOf(user) {
  const overview = await user.call('GET', '/overview');
  const benchmark = pickBenchmark(overview.peerRates, overview.household.propertyValue, overview.market);
  const { advice, together } = reviewMortgage({ ...overview, benchmark });
  const cards = [...advice, { rule: 'together', ...together }].filter(({ plan }) => plan);
  return { total: overview.score.total, cards };
}

test.each(PROMISES.flatMap(([name, day, rules]) => rules.map((rule) => [rule, name, day])))(
  '%s gives exactly its points to "%s"',
  async (rule, name, day) => {
    let user = await signInAs(name);
    if (day) user = { ...user, ...(await comeBackOn(day)) };
    const { total, cards } = await plansOf(user);
    const { plan, points } = cards.find((card) => card.rule === rule);

    await openApp(`/check-in?${new URLSearchParams(linkWithPlan('/check-in', plan).params)}`);
    await screen.findByText('Save once the bank has agreed');
    await screen.findByText(new RegExp(`(to|stays at) ${total + points}\\.$`));
    await save(user);

    await findScore(total + points);
    expect((await user.call('GET', '/overview')).score.total).toBe(total + points);
  },
);

test('the steps together are carried from Advice through What if, and saved', async () => {
  const user = await signInAs('three steps together, at two lenders');
  await openApp('/advice');
  await screen.findByText(/39.*77/);
  await press(/Try them/);
  await press('Enter as my figures');
  await screen.findByText(/your score goes from 39 to 77/);
  await screen.findByText('Rate from 3.30 % to 2.72 %', { exact: false });
  expect(await save(user)).toHaveLength(3);
  await findScore(77);
});
