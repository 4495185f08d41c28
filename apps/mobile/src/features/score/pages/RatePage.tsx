import {
  explainRate,
  formatDay,
  formatDecimal,
  formatKronor,
  formatMeanRate,
  formatMonth,
  fromThousandths,
  SCORE_RULES,
  TERMS,
} from '@mortgage-review/core';

import { SwitchLenderLink } from '@/features/advice';
import { useLanguage } from '@/shared/lib/i18n';
import { benchmarkDate, type ReviewContext, useBandText, useReviewTexts } from '@/shared/lib/review';
import { Text } from '@/shared/ui';
import { EstimateMark, LinksCard } from '@/shared/ui/review';

import { Explanation } from '../Explanation';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';
import { RateParts } from './RateParts';

export function RatePage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const { review, facts, marketDates } = context;
  const band = useBandText(facts.household.propertyValue ?? 0);
  const explanation = explainRate(review, facts);
  const { marks, sum, verdict, gap } = explanation;
  const { basis, p25, p75 } = review.benchmark;

  const percent = (rate: number) => formatMeanRate(rate, language);
  const month = [...new Set(TERMS.map((term) => formatMonth(marketDates[term], language)))].join(', ');
  const middle = t(basis === 'market' ? 'rate.average' : 'rate.median');
  const spread = formatDecimal(fromThousandths(SCORE_RULES.marketSpread), language, 2);

  return (
    <>
      <Explanation
        category="rate"
        context={context}
        verdict={t(`rate.verdict.${basis}.${verdict}`)}
        working={{
          about: t('rate.about'),
          figures: [
            [shared('weightedRate'), percent(review.weightedRate)],
            [t('rate.best'), percent(p25)],
            [t('rate.worst'), percent(p75)],
          ],
          sum,
          toFull: t('rate.toFull', {
            gap: formatDecimal(gap.percentagePoints, language, 2, 3),
            perYear: formatKronor(gap.perYear),
          }),
          notes: [basis === 'market' ? t('rate.spread', { spread }) : t('rate.quartiles'), t('rate.source')],
        }}
      >
        <Scale
          marks={marks.map((mark, at) => (at === 1 ? { ...mark, note: middle } : mark))}
          format={percent}
          you={{ value: review.weightedRate, label: percent(review.weightedRate) }}
        />
        <Text variant="caption">
          {t(`rate.basis.${basis}`, { band, month, day: formatDay(benchmarkDate(context), language) })}
        </Text>
        <EstimateMark scored parts={review.parts} />
      </Explanation>
      <RateParts explanation={explanation} context={context} />
      <LinksCard>
        <SwitchLenderLink />
      </LinksCard>
    </>
  );
}
