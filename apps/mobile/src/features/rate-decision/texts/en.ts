export const en = {
  title: 'Rate Decision',
  kicker: 'Fixed or floating',
  term: { floating: 'Floating (3 months)', '1y': '1\u00a0year', '3y': '3\u00a0years', '5y': '5\u00a0years' },
  outcome: {
    fixed: 'Fixed for {{term}} comes out ahead',
    floating: 'Floating comes out ahead',
    neutral: 'Too close to call',
  },
  verdict: {
    fixed: 'At your risk tolerance, the certainty of {{term}} fixed is worth its price.',
    floating:
      'Even the best binding, {{term}}, costs more than its certainty is worth at your risk tolerance.',
    neutral: 'Floating and {{term}} fixed come out about even at your risk tolerance.',
  },
  confidence: { low: 'Low confidence', medium: 'Medium confidence', high: 'High confidence' },
  toleranceHint: 'The less you can bear a higher monthly cost, the more certainty is worth.',
  stake: {
    now: 'Up for decision',
    later: 'Up for decision later',
    it: 'It',
    floats: '{{what}} floats at {{rate}}.',
    floatsOnAverage: '{{what}} floats, at {{rate}} on average.',
    fixed: '{{what}} is fixed at {{rate}} until {{day}}.',
    interest: 'Its interest today is {{amount}} a month.',
    farOff: 'There is nothing to choose until the binding ends, and the rates below will have moved by then.',
  },
  margin: {
    under:
      'For you, fixing is worth it below {{limit}}. The cheapest binding, {{term}} at {{rate}}, is {{gap}} percentage points under that.',
    over: 'For you, fixing is worth it below {{limit}}. The cheapest binding, {{term}} at {{rate}}, is {{gap}} percentage points over that.',
    at: 'For you, fixing is worth it below {{limit}}. The cheapest binding, {{term}}, costs exactly that.',
  },
  doubt: {
    'close-call': 'Under 0.1 is too little to point either way.',
    'short-history': 'The trend rests on fewer than three months of rates.',
    'old-rates': 'The averages are from {{month}}, more than three months ago.',
    'rests-on-trend': 'Without the recent trend, the result would be different.',
  },
  rates: {
    title: 'What each term costs',
    hint: 'Has your bank made an offer? Type its rates over the averages, the floating one too.',
    field: 'Rate: {{term}}',
    average: 'Average in {{month}}',
    offered: 'Your offer. The average is {{average}}',
    aMonth: '{{amount}} a month',
    more: '{{amount}} more than floating',
    less: '{{amount}} less than floating',
    reset: 'Back to the averages',
    source:
      'Interest only, before tax relief. The averages are for new and renegotiated loans, from Statistics Sweden for the Riksbank.',
  },
  outlasts:
    'The rest of your mortgage is free to move after {{day}}. Fixing for {{term}} or more runs past that and would delay a move, since the parts change lender only together.',
  why: 'How the limit is worked out',
  drift: 'Trend since {{month}}',
  cappedDrift: 'Trend since {{month}}, capped from {{trend}}',
  premium: 'What certainty is worth to you',
  breakEven: 'Worth fixing below',
  unavailable: 'There are no market rates to compare yet.',
};
