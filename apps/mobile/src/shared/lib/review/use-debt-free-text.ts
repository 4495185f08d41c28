import { type Day, isTooDistant, type Figures } from '@mortgage-review/core';

import { useReviewTexts } from './texts';

/** Gives a function that words a debt-free year, or why there is none. */
export function useDebtFreeText(today: Day) {
  const t = useReviewTexts();
  return ({ debtFreeYear: year, amortizationUnknown }: Figures): string => {
    if (year === null) return t(amortizationUnknown ? 'debtFree.unknown' : 'debtFree.never');
    return isTooDistant(year, today) ? t('debtFree.tooDistant') : t('debtFree.by', { year });
  };
}
