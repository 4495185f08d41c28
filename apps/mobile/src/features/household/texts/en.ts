export const en = {
  title: 'Your household',
  firstIntro:
    'Your loan is saved. With these three answers the score needs no guesses. You can also add them later.',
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
  risk: {
    low: 'You want to know what you will pay, even if that costs a little more.',
    medium: 'You can take some ups and downs in the monthly cost.',
    high: 'You have room for a monthly cost that changes quickly.',
  },
  missing: 'Not given',
  skip: 'Skip',
  saved: 'Household saved',
};
