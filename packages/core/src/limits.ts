export const LIMITS = {
  balance: { min: 1, max: 50_000_000 },
  rate: { min: 0, max: 15 },
  propertyValue: { min: 1, max: 500_000_000 },
  monthlyIncome: { min: 1, max: 10_000_000 },
  year: { min: 1900, max: 2199 },
  lenderLength: 60,
  loanNumberLength: 30,
  emailLength: 254,
  feedbackLength: 2000,
  openLoans: 50,
} as const;
