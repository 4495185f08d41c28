import { formatPercent, shareOfIncome } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';

import { useOverTimeTexts } from './texts';

/** Gives a function that words a monthly cost as `24 % of income`, or null with no income. */
export function useIncomeShare(income: number | null): (cost: number) => string | null {
  const t = useOverTimeTexts();
  const language = useLanguage();
  return (cost) =>
    income === null
      ? null
      : t('ofIncome', { share: formatPercent(shareOfIncome(cost, income), language, 0, 0) });
}
