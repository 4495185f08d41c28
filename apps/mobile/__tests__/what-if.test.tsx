import { reviewMortgage } from '@mortgage-review/core';

import scoreCases from '../../../packages/core/test/cases/score.json';
import { control, fireEvent, openApp, paste, press, restartApp, screen, setOnline, within } from './support';
import { findScore, signInAs } from './support/households';

const summary = () => within(screen.getByTestId('what-if-summary'));

test.each([
  'three parts, one dear',
  'cheap binding ends in 60 days',
  'first buyer at 90 %, paying the legal minimum',
])('"Try it" shows the points of each card for %s', async (name) => {
  const { score, advice } = reviewMortgage(scoreCases.find((entry) => entry.name === name).input);
  await signInAs(name);
  await openApp('/advice');
  for (const { rule, points } of advice.filter((card) => card.points !== null)) {
    const card = within(await screen.findByTestId(`advice-${rule}`));
    const promised = card.getByText(/^([+−]\d+ points?|Same score)$/).props.children;
    fireEvent.press(card.getByRole('button', { name: /^Try it/ }));
    await findScore(score.total + points);
    expect(summary().getByText(promised)).toBeOnTheScreen();
    await press('Close');
  }
});

test('sliders and typed figures move the result offline, and nothing is stored', async () => {
  const user = await signInAs('three parts, one dear');
  await openApp();
  await findScore(75);
  setOnline(false);
  await restartApp('/what-if');

  await paste('Floating rate', '2,6');
  fireEvent(screen.getByLabelText('Amortization a month, slider'), 'valueChange', 4500.0002);
  await findScore(89);
  await screen.findByDisplayValue('4 500');
  await summary().findByText('9 729 kr a month');
  await screen.findByText('Debt-free 23 years earlier. 7 000 kr less interest a year.');
  await screen.findByRole('img', { name: /by 2097.*by 2074/ });

  await press('Reset');
  await findScore(75);
  expect(await user.call('GET', '/loans')).toEqual(user.loans);
});

test('a figure that cannot be used is kept, with the reason, and changes nothing', async () => {
  await signInAs('three parts, one dear');
  await openApp('/what-if');
  await paste('Floating rate', '20');
  await paste('One-off payment', '3 mkr');
  await paste('Share fixed', 'half');

  await screen.findByText('The rate must be between 0 and 15 %.');
  expect(screen.getByText('Enter a figure from 0 to 2 500 000 kr.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a figure from 0 to 100 %.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floating rate')).toHaveDisplayValue('20');
  await findScore(75);
});

test('a value in another band is scored against that band, as it would be once saved', async () => {
  await control('peers', { rates: Array(30).fill(3.5), propertyValue: 7_000_000 });
  const user = await signInAs('three parts, one dear');
  await openApp('/what-if');
  await paste("Home's value", '7 000 000');
  await findScore(100);

  await user.setProfile({ propertyValue: 7_000_000 });
  expect((await user.call('GET', '/overview')).score.total).toBe(100);
});
