import { formatDay, formatDecimal, formatRate, type Part } from '@mortgage-review/core';

import { useLanguage } from '../i18n';
import { useReviewTexts } from './texts';

/** Gives a function that says what was stated about a part's rate and when, and why it is now an estimate. */
export function useEstimateText() {
  const t = useReviewTexts();
  const language = useLanguage();
  return ({ loan, estimate }: Part): string => {
    const stated = t('mark.stated', {
      rate: formatRate(loan.rate, language),
      day: formatDay(loan.rateDate, language),
    });
    if (!estimate) return stated;
    const ended = estimate === 'binding-ended' ? loan.bindingEnd : loan.discountEnd;
    const reason = t(`mark.${estimate}`, {
      day: ended ? formatDay(ended, language) : '',
      points: formatDecimal(loan.discount ?? 0, language, 2, 3),
    });
    return `${stated} ${reason}`;
  };
}
