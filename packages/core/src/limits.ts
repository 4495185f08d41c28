export const LIMITS = {
  balance: { min: 1, max: 50_000_000 },
  rate: { min: 0, max: 15 },
  discount: { max: 5 },
  propertyValue: { min: 1, max: 500_000_000 },
  monthlyIncome: { min: 1, max: 10_000_000 },
  year: { min: 1900, max: 2199 },
  lenderLength: 60,
  loanNumberLength: 30,
  nameLength: 30,
  codeLength: { min: 6, max: 12 },
  emailLength: 254,
  feedbackLength: 2000,
  openLoans: 50,
} as const;

/** Beyond these a typed figure is taken for a slip. Only forms refuse it: the API and what is stored may hold it. */
export const PLAUSIBLE = {
  lowestPropertyValue: 50_000,
  lowestMonthlyIncome: 1000,
  mostYearsAhead: 15,
} as const;

/** Rows in one answer of a paged list. */
export const PAGE_SIZE = 100;
