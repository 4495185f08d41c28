import { formatDecimal, formatWhole, LIMITS, withFixedShare } from '@mortgage-review/core';
import { propertyValueField, rateField, typedAmount, typedRate } from '@mortgage-review/core/schemas';
import { useMemo } from 'react';
import * as z from 'zod';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';

import { useWhatIfTexts } from './texts';
import type { EditTrial, Trial } from './trial';

export interface LeverSpec {
  label: string;
  unit: string;
  /** The slider's span. A typed figure may lie outside it, up to `ceiling`. */
  min: number;
  max: number;
  step: number;
  ceiling: number;
  format: (value: number) => string;
  schema: z.ZodType<number | null, string>;
  set: (value: number) => void;
}

const roundUpTo = (step: number, value: number) => Math.ceil(value / step) * step;

/** The five levers, with spans that suit this household. They keep their identity while a slider moves. */
export function useLeverSpecs({ review, mortgage, input }: ReviewContext, edit: EditTrial) {
  const t = useWhatIfTexts();
  const shared = useReviewTexts();
  const language = useLanguage();

  return useMemo(() => {
    const debt = review.totalDebt;
    const value = input.household.propertyValue ?? debt * 1.5;
    const dearestRate = Math.max(...input.loans.map(({ rate }) => rate));
    const setter = (field: keyof Trial) => (figure: number) =>
      edit((trial) => ({ ...trial, [field]: figure }));
    const kronor = {
      unit: 'kr',
      min: 0,
      ceiling: debt,
      format: formatWhole,
      schema: typedAmount(z.number()),
    };

    return {
      floatingRate: {
        label: t('floatingRate'),
        unit: '%',
        min: 0,
        max: Math.min(LIMITS.rate.max, Math.max(8, Math.ceil(dearestRate) + 2)),
        step: 0.05,
        ceiling: LIMITS.rate.max,
        format: (rate) => formatDecimal(rate, language, 2, 3),
        schema: typedRate(rateField),
        set: setter('floatingRate'),
      },
      amortization: {
        ...kronor,
        label: shared('amortization'),
        max: Math.min(debt, roundUpTo(5000, Math.max(debt / 200, review.monthlyAmortization * 2))),
        step: Math.min(debt, 100),
        set: setter('amortization'),
      },
      oneOffPayment: {
        ...kronor,
        label: t('oneOffPayment'),
        max: debt,
        step: Math.min(debt, debt > 200_000 ? 10_000 : 1000),
        set: setter('oneOffPayment'),
      },
      fixedShare: {
        label: shared('fixedShare'),
        unit: '%',
        min: 0,
        max: 100,
        step: 1,
        ceiling: 100,
        format: (share) => formatDecimal(share, language, 0, 1),
        // Unreadable text gets the range's message, since the parser's own speaks of a rate.
        schema: typedRate(z.number()).catch(Infinity),
        set: (share) => edit((trial) => withFixedShare(mortgage, trial, share)),
      },
      propertyValue: {
        ...kronor,
        label: shared('propertyValue'),
        min: roundUpTo(50_000, value * 0.5),
        max: Math.min(LIMITS.propertyValue.max, roundUpTo(50_000, value * 1.5 + 50_000)),
        step: 50_000,
        ceiling: LIMITS.propertyValue.max,
        schema: typedAmount(propertyValueField),
        set: setter('propertyValue'),
      },
    } satisfies Record<string, LeverSpec>;
  }, [review, mortgage, input, edit, t, shared, language]);
}
