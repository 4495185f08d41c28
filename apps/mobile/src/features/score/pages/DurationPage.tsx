import {
  explainDuration,
  formatFixedShare,
  formatKronor,
  formatPercent,
  formatShareRange,
  FULL_POINTS,
  SCORE_RULES,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Card } from '@/shared/ui';
import { SavedRiskSelect } from '@/shared/ui/forms/SavedRiskSelect';

import { Explanation } from '../Explanation';
import { Cards } from '../page-advice';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';
import { BindingTimeline } from './BindingTimeline';

export function DurationPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const { review, facts } = context;
  const { branch, sum, marks, share, range, gap } = explainDuration(review, facts);
  const shareText = formatFixedShare(review, language);

  return (
    <>
      <Explanation
        category="duration"
        context={context}
        verdict={t(`duration.verdict.${review.score.durationScore === FULL_POINTS ? 'within' : branch}`)}
        working={{
          about: t('duration.about'),
          figures: [
            [t('duration.fixed'), formatKronor(review.fixedDebt)],
            [shared('totalDebt'), formatKronor(review.totalDebt)],
            [shared('fixedShare'), shareText],
            [t('duration.range'), formatShareRange(range)],
          ],
          sum,
          toFull: t(branch === 'under' ? 'duration.fixMore' : 'duration.floatMore', {
            amount: formatKronor(gap),
          }),
          notes: [t('duration.rule', { full: FULL_POINTS, outside: SCORE_RULES.noDurationPointsOutside })],
        }}
      >
        <Scale
          marks={marks}
          format={(value) => formatPercent(value, language)}
          you={{ value: share, label: t('duration.you', { share: shareText }) }}
        />
      </Explanation>
      <Cards
        rules={['duration.binding-ends', 'duration.fix-more', 'duration.float-more']}
        context={context}
      />
      <BindingTimeline parts={review.parts} today={facts.today} />
      <Card>
        <SavedRiskSelect hint={t('duration.toleranceHint')} />
      </Card>
    </>
  );
}
