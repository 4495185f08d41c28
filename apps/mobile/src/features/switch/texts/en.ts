export const en = {
  title: 'Switch Lender',
  intro:
    'These are the lenders’ published average floating rates, not promises. Savings are estimates, before tax relief.',
  fee: {
    title: 'A fee may apply',
    text: 'Moving a fixed part early can cost a fee, which the savings leave out. Your bank can tell you how much.',
    part: '{{balance}} is fixed until {{day}}.',
  },
  average: 'Average in {{month}}',
  saving: 'Estimated saving',
  perYear: '{{amount}} a year',
  request: 'Request offer',
  who: 'A request does not go to the lender. It is stored here and, if this service has a team, mailed to them with your email address and the figures.',
  none: {
    title: 'No lender would save you money',
    message: 'None of the published averages from the last twelve months is below what you pay.',
  },
  noLoans: {
    title: 'No loans to move',
    message: 'Add your mortgage to see what other lenders charge.',
    action: 'Add a loan',
  },
  requests: {
    title: 'Earlier requests',
    line: 'Requested {{day}}, at the average of {{rate}} in {{month}}.',
    mailed: 'Our team gets your request by mail. It has not gone to {{lender}}.',
    stored: 'The request is only saved here: no one has been told. Contact {{lender}} yourself for an offer.',
    decide: 'Your answer is only noted here. Give it to {{lender}} yourself.',
    expiry: 'An untouched request expires after 30 days.',
  },
  status: {
    sent: 'Sent',
    saved: 'Saved',
    offer_received: 'Offer received',
    accepted: 'Accepted',
    declined: 'Declined',
    expired: 'Expired',
  },
  step: { offer_received: 'I got an offer', accepted: 'Accept', declined: 'Decline' },
};
