import { type Day, isTooDistant, type Figures } from '@mortgage-review/core';

import { useReviewTexts } from './texts';

/** Gives a function that words a debt-free year, or why there is none. */
export function useDebtFreeText(today: Day) {
  const t = useReviewTexts();
  return ({ debtFreeYear: year, amortizationUnknown }: Figures): string => {
    if (year !== null && !isTooDistant(year, today)) return t('debtFree.by', { year });
    if (amortizationUnknown) return t('debtFree.unknown');
    return t(year === null ? 'debtFree.never' : 'debtFree.tooDistant');
  };
}
