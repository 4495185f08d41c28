import { formatDecimal, formatWhole, LIMITS, parseAmount, parseRate, PLAUSIBLE } from '@mortgage-review/core';
import { useMemo } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import type { FigureRules } from '@/shared/ui/forms/LiveField';

import { useWhatIfTexts } from './texts';
import type { LeverName } from './trial';

export interface LeverSpec extends FigureRules {
  name: LeverName;
  /** The slider's span. A typed figure may lie outside it. */
  min: number;
  max: number;
  step: number;
}

const roundUpTo = (step: number, value: number) => Math.ceil(value / step) * step;

/** The five levers, with spans that suit this household. */
export function useLeverSpecs({ review, facts }: ReviewContext): LeverSpec[] {
  const t = useWhatIfTexts();
  const shared = useReviewTexts();
  const language = useLanguage();

  return useMemo(() => {
    const debt = review.totalDebt;
    const value = facts.household.propertyValue ?? debt * 1.5;
    const dearestRate = Math.max(...facts.loans.map(({ rate }) => rate));
    const kronor = { unit: 'kr', min: 0, lowest: 0, highest: debt, format: formatWhole, parse: parseAmount };
    const percent = { unit: '%', min: 0, lowest: 0, parse: parseRate };

    return [
      {
        ...percent,
        name: 'floatingRate',
        label: t('floatingRate'),
        max: Math.min(LIMITS.rate.max, Math.max(8, Math.ceil(dearestRate) + 2)),
        step: 0.05,
        highest: LIMITS.rate.max,
        format: (rate) => formatDecimal(rate, language, 2, 3),
      },
      {
        ...kronor,
        name: 'amortization',
        label: shared('amortization'),
        max: Math.min(debt, roundUpTo(5000, Math.max(debt / 200, review.monthlyAmortization * 2))),
        step: Math.min(debt, 100),
      },
      {
        ...kronor,
        name: 'oneOffPayment',
        label: t('oneOffPayment'),
        max: debt,
        step: Math.min(debt, debt > 200_000 ? 10_000 : 1000),
      },
      {
        ...percent,
        name: 'fixedShare',
        label: shared('fixedShare'),
        max: 100,
        step: 1,
        highest: 100,
        format: (share) => formatDecimal(share, language, 0, 1),
      },
      {
        ...kronor,
        name: 'propertyValue',
        label: shared('propertyValue'),
        min: roundUpTo(50_000, value * 0.5),
        max: Math.min(LIMITS.propertyValue.max, roundUpTo(50_000, value * 1.5 + 50_000)),
        step: 50_000,
        lowest: PLAUSIBLE.lowestPropertyValue,
        highest: LIMITS.propertyValue.max,
      },
    ];
  }, [review, facts, t, shared, language]);
}
