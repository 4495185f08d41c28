export const en = {
  title: 'What if',
  today: 'Today',
  aMonth: '{{cost}} a month',
  debtFree: 'Debt-free: {{when}}',
  floatingRate: 'Floating rate',
  oneOffPayment: 'One-off payment',
  slider: '{{name}}, slider',
  note: {
    matched: 'What you pay above the market’s average is lowered to it: {{rate}} in {{month}}.',
    nothingFloats: 'Nothing floats, so this has no effect until less is fixed.',
    amortizationUnknown: 'A part’s amortization is missing. Set the whole amount here.',
    belowRequirement: 'The bank’s own figures give a requirement of {{amount}}.',
    lowered: 'The bank may require more than this.',
    paysFloating: 'It comes off the dearest floating part first.',
    paysFixed:
      'That is more than what floats. Paying a fixed part early may carry a fee, which is not counted.',
    fixMore:
      '{{amount}} is fixed for a year, which moves its rate by {{gap}} percentage points (averages for {{month}}).',
    floatMore:
      '{{amount}} floats instead, at the average of {{rate}}. Before a binding ends that may carry a fee, which is not counted.',
  },
  carry: 'Enter as my figures',
  verdict: {
    untouched: 'Move a slider to see what would change. Nothing is saved.',
    earlier: 'Debt-free {{years}} years earlier.',
    yearEarlier: 'Debt-free a year earlier.',
    later: 'Debt-free {{years}} years later.',
    yearLater: 'Debt-free a year later.',
    lessInterest: '{{amount}} less interest a year.',
    moreInterest: '{{amount}} more interest a year.',
    sameInterest: 'The same interest a year.',
  },
  curves: 'Debt over time',
  carryHint: 'Once the bank has agreed, this fills in Check your figures for you to save.',
  reset: 'Reset',
};
