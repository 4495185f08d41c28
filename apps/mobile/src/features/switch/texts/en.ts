export const en = {
  title: 'Switch Lender',
  intro:
    'These are the lenders’ published average floating rates, not promises. Savings are before tax relief.',
  average: 'Average in {{month}}',
  oldAverage: 'Average in {{month}}. It may have moved since.',
  highDebt: 'With a debt of {{ltv}} of your home’s value, another lender may say no.',
  saving: {
    none: 'No change',
    free: 'On {{debt}}, free to move',
    beforeFee: 'On {{debt}}, before the fee',
    floating: '{{debt}} floating, free to move',
    fixed: '{{debt}} fixed',
    less: '{{amount}} less a year',
    more: '{{amount}} more a year',
  },
  fixed: {
    title: 'When fixed parts are free to move',
    part: '{{balance}} at {{rate}}: after {{day}}',
    pays: 'Moving it sooner pays only if the bank’s fee is under {{fee}}.',
    neverPays:
      'Moving it sooner does not pay: fixing for the time that is left costs no less today. Floating may cost less now, but can rise.',
    fee: 'The parts on one home move only together. Leaving a binding early can cost a fee, which your bank must tell you if you ask.',
  },
  request: 'Request offer',
  requestAgain: 'Request a new offer',
  who: {
    team: 'A request does not go to the lender. It is mailed to the team behind this service, with your email address and the figures.',
    noOne: 'A request is only saved here, to help you keep track. You contact the lender yourself.',
    unknown: 'A request does not go to the lender.',
  },
  none: {
    'no-rates': {
      title: 'No current rates to compare with',
      message:
        'We have no other lender’s average from the last twelve months, so we cannot tell whether a move would pay. Each lender publishes its own on its website.',
    },
    'none-cheaper': {
      title: 'No saving at the lenders we have rates for',
      message:
        'Moving your loans would not lower your interest at the published floating average of any of these: {{lenders}}.',
    },
    'cheap-binding': {
      title: 'Ask your own bank first',
      message:
        'You pay {{rate}} on the {{debt}} that floats. {{lender}} averaged {{average}} in {{month}}, which would be {{saving}} less a year. But moving would lose you more than that on what is fixed.',
    },
    action: 'See your rate against the market',
  },
  requests: {
    title: 'Earlier requests',
    line: 'Requested {{day}}, at the average of {{rate}} in {{month}}.',
    expiry: 'An untouched request expires after {{days}} days.',
  },
  status: {
    sent: 'Sent',
    saved: 'Saved',
    offer_received: 'Offer received',
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Expired',
  },
  next: {
    sent: 'Our team gets your request by mail. It has not gone to {{lender}}.',
    saved: 'The request is only saved here: no one has been told. Contact {{lender}} yourself for an offer.',
    offer_received: 'Show the offer to your own bank, which may match it. Then note your answer here.',
    accepted:
      'Give your answer to {{lender}} and sign there. Once the loans have moved, bring your figures up to date.',
    declined: 'Nothing changes. If {{lender}} is waiting for an answer, tell them yourself.',
    expired: 'Nothing was noted for {{days}} days, so the request was closed.',
  },
  step: { offer_received: 'I got an offer', accepted: 'Accept', declined: 'Decline' },
  confirm: {
    accepted: 'Accept the offer from {{lender}}?',
    declined: 'Decline {{lender}}?',
    message: 'This closes the request and cannot be undone. It is only noted here: {{lender}} is not told.',
  },
};
