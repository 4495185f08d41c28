import {
  formatDay,
  formatKronor,
  formatRate,
  fromThousandths,
  type Part,
  type Statement,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';

import type { Planned, PlannedField } from './opening';
import { useCheckInTexts } from './texts';

/** Words a part that shows no fields, and what a plan has changed in one. */
export function usePartLines() {
  const t = useCheckInTexts();
  const review = useReviewTexts();
  const language = useLanguage();
  const terms = (fixedUntil: string | null) =>
    fixedUntil ? t('part.fixed', { day: formatDay(fixedUntil, language) }) : t('part.floating');

  function summary(part: Part): string {
    const rate = formatRate(fromThousandths(part.rate), language);
    const figures = t('part.summary', {
      balance: formatKronor(part.balance),
      rate: part.estimate ? review('mark.about', { value: rate }) : rate,
      terms: terms(part.fixedUntil),
    });
    return part.payment > 0
      ? `${figures} ${t('part.payment', { amount: formatKronor(part.payment) })}`
      : figures;
  }

  const figure: Record<PlannedField, (statement: Statement) => string> = {
    balance: ({ balance }) => formatKronor(balance),
    rate: ({ rate }) => formatRate(rate, language),
    bindingEnd: ({ bindingEnd }) => terms(bindingEnd),
    monthlyAmortization: ({ monthlyAmortization }) => formatKronor(monthlyAmortization ?? 0),
  };

  function change(planned: Planned, splitFrom = ''): string {
    if (planned.kind !== 'changed') return t(`plan.${planned.kind}`, { from: splitFrom });
    const { fields, before, after } = planned;
    return fields
      .map((field) =>
        t(`plan.field.${field}`, { before: figure[field](before), after: figure[field](after) }),
      )
      .join('\n');
  }

  return { summary, change };
}
