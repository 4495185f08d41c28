export const en = {
  title: 'Compare',
  verdict: {
    lowest: 'Your rate is among the lowest of similar households',
    less: 'You pay less than about {{share}} of similar households',
    middle: 'You pay about as much as similar households',
    belowMedian: 'You pay less than most similar households',
    aboveMedian: 'You pay more than most similar households',
    more: 'You pay more than about {{share}} of similar households',
    highest: 'Your rate is among the highest of similar households',
  },
  marker: 'You {{rate}}',
  axis: 'A higher bar means more households at that rate.',
  summary:
    'Rates of {{households}} similar households. Half pay between {{p25}} and {{p75}}. You pay {{rate}}.',
  you: 'You',
  median: 'Median',
  rate: 'Interest rate',
  ltv: 'Loan-to-value',
  amortization: 'Amortization a year',
  unknown: 'Unknown',
  group: {
    note: 'Based on {{households}} households whose homes are worth {{band}}. The median is the household in the middle. Updated {{day}}.',
  },
  basis: {
    unfit: 'These households pay too alike, or too far from the market, to set your score.',
    everyone: 'Your score compares your rate with all households instead.',
    market: 'Your score compares your rate with the market’s averages instead.',
  },
  otherLenders: 'See other lenders',
  noValue: {
    title: 'What is your home worth?',
    message: 'We compare you with households whose homes are worth about as much as yours.',
    action: 'Add your home’s value',
  },
  thin: {
    title: 'Not enough data for your group',
    message:
      'We compare once {{fewest}} other households with homes worth {{band}} use the app, so that no one can be picked out.',
  },
};
