import { bandOf, VALUE_BANDS } from '@mortgage-review/core';

import { useReviewTexts } from './texts';

const MILLION = 1_000_000;

/** `4 to 6 million kr` */
export function useBandText(propertyValue: number): string {
  const t = useReviewTexts();
  const [from = 0, to] = VALUE_BANDS.slice(bandOf(propertyValue)).map((edge) => edge / MILLION);
  if (to === undefined) return t('band.from', { from });
  return t(from === 0 ? 'band.under' : 'band.between', { from, to });
}
