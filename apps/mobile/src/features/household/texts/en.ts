export const en = {
  title: 'Your household',
  propertyValue: {
    short: "Home's value",
    label: 'Value of the home or homes these loans are on',
    hint: 'A recent valuation, or what similar homes sell for.',
  },
  monthlyIncome: {
    short: 'Household income',
    label: 'Household income a month, before tax',
    hint: 'For everyone who pays the loans.',
    value: '{{amount}} a month, before tax',
  },
  borrowers: {
    short: 'Borrowers',
    label: 'How many of you are on the loans?',
    hint: 'Tax relief is lower above a yearly limit for each person, so this changes your cost after tax.',
    '1': 'One',
    '2': 'Two',
  },
  basis: {
    title: "The bank's basis",
    intro:
      'Your bank sets the amortization requirement from the figures in its amorteringsunderlag, which you get from your online bank or on request. They do not change your score. Each home has its own requirement, so enter them only if all your loans are on one home.',
    summary: 'Value {{value}}, debt {{debt}}',
    basisValue: { label: 'Value at the last valuation', hint: 'Called amorteringsgrundande värde.' },
    basisDebt: { label: 'Highest debt since then', hint: 'Called amorteringsgrundande skuld.' },
    basisDate: {
      label: 'Day of the valuation (optional)',
      hint: 'Tells when the bank may value the home again.',
    },
    clear: 'Empty the fields',
  },
  risk: {
    low: 'You want to know what you will pay, even if that costs a little more.',
    medium: 'You can take some ups and downs in the monthly cost.',
    high: 'You have room for a monthly cost that changes quickly.',
  },
  missing: 'Not given',
  saved: 'Household saved',
};
