import { formatDecimal, formatWhole, type Household, type Language } from '@mortgage-review/core';

export const amountText = (amount: number | null): string => (amount === null ? '' : formatWhole(amount));

export const rateText = (rate: number | null, language: Language): string =>
  rate === null ? '' : formatDecimal(rate, language, 2, 3);

export const homeText = ({ propertyValue, monthlyIncome }: Household) => ({
  propertyValue: amountText(propertyValue),
  monthlyIncome: amountText(monthlyIncome),
});
