import { forecastMortgage, formatMonth, formatRate, isFixed } from '@mortgage-review/core';
import { useMemo } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Notice } from '@/shared/ui';
import { WithReview } from '@/shared/ui/review';

import { Events } from './Events';
import { Outlook } from './Outlook';
import { RateRises } from './RateRises';
import { useOverTimeTexts } from './texts';

function FiveYears({ context }: { context: ReviewContext }) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const { facts, review, marketDates } = context;
  const forecast = useMemo(() => forecastMortgage(facts), [facts]);
  if (!forecast) return null;

  const assumptions = [
    t('assumes.nothingChanges'),
    review.parts.some(isFixed) &&
      t('assumes.bindings', {
        rate: formatRate(facts.market.floating, language),
        month: formatMonth(marketDates.floating, language),
      }),
    t(review.amortizationUnknown ? 'assumes.costWithUnknown' : 'assumes.cost'),
  ];

  return (
    <>
      <Outlook forecast={forecast} review={review} income={facts.household.monthlyIncome} />
      <Events forecast={forecast} facts={facts} />
      <RateRises forecast={forecast} income={facts.household.monthlyIncome} />
      <Notice title={t('assumes.title')} text={assumptions.filter(Boolean).join(' ')} />
    </>
  );
}

export function Ahead() {
  return <WithReview answer={useReview()}>{(context) => <FiveYears context={context} />}</WithReview>;
}
