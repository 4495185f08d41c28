import {
  durationPoints,
  fixedShareGap,
  fixedShareOf,
  formatDecimal,
  formatFixedShare,
  formatKronor,
  formatPercent,
  formatShareRange,
  SCORE_RULES,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { ValueRow } from '@/shared/ui';
import { SavedRiskSelect } from '@/shared/ui/forms/SavedRiskSelect';

import { Explanation } from '../Explanation';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';
import { BindingTimeline } from './BindingTimeline';

export function DurationPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const { review, mortgage, input } = context;
  const { riskTolerance } = input.household;

  const range = SCORE_RULES.fixedShareRange[riskTolerance];
  const { under, over } = fixedShareGap(mortgage);
  const outside = under > 0 ? 'under' : 'over';
  const place = under > 0 || over > 0 ? outside : 'within';
  const share = formatDecimal(fixedShareOf(review), language, 0, 2);
  const sums = {
    under: `25 − (${range.from} − ${share}) / 2`,
    over: `25 − (${share} − ${range.to}) / 2`,
    within: `${range.from} ≤ ${share} ≤ ${range.to}`,
  };
  const ticks = [...new Set([0, range.from, range.to, 100])].map((value) => ({
    value,
    label: formatPercent(value, language),
    points: durationPoints(value, 100, riskTolerance),
  }));

  return (
    <Explanation
      category="duration"
      context={context}
      verdict={t(`duration.verdict.${place}`)}
      scale={
        <>
          <Scale
            ticks={ticks}
            you={{ value: fixedShareOf(review), label: formatFixedShare(review, language) }}
          />
          <SavedRiskSelect hint={t('duration.toleranceHint')} />
        </>
      }
      figures={[
        <ValueRow key="fixed" label={t('duration.fixed')} value={formatKronor(review.fixedDebt)} />,
        <ValueRow
          key="rest"
          label={t('duration.notFixed')}
          value={formatKronor(review.totalDebt - review.fixedDebt)}
        />,
        <ValueRow
          key="share"
          label={shared('fixedShare')}
          value={formatFixedShare(review, language)}
          tone="navy"
        />,
        <ValueRow key="range" label={t('duration.range')} value={formatShareRange(range)} />,
      ]}
      sum={sums[place]}
      notes={[t('duration.rule')]}
      toFull={t(under > 0 ? 'duration.fixMore' : 'duration.floatMore', {
        amount: formatKronor(Math.max(under, over)),
      })}
    >
      <BindingTimeline parts={mortgage.parts} today={input.today} />
    </Explanation>
  );
}
