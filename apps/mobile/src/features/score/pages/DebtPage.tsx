import {
  explainDebt,
  formatDecimal,
  formatKronor,
  formatLtv,
  formatPercent,
  SCORE_RULES,
  UNKNOWN_POINTS,
} from '@mortgage-review/core';
import { router } from 'expo-router';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Button, Card, Rows, Text, ValueRow } from '@/shared/ui';

import { Explanation } from '../Explanation';
import { ButtonsOf, Cards } from '../page-advice';
import { Scale } from '../Scale';
import { usePointsText, useScoreTexts } from '../texts';

export function DebtPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const pointsText = usePointsText();
  const language = useLanguage();
  const { review, facts } = context;
  const { propertyValue } = facts.household;
  const { marks, timesIncome, againstValue } = explainDebt(review, facts);
  const percent = (value: number) => formatPercent(value, language);
  const you = againstValue
    ? { value: againstValue.ltv, label: formatLtv(againstValue.ltv, language) }
    : undefined;
  const { fullPoints, noPoints } = SCORE_RULES.ltv;

  return (
    <>
      <Explanation
        category="debt"
        context={context}
        verdict={
          againstValue
            ? t(`debt.verdict.${againstValue.branch}`)
            : t('debt.noValue', { points: UNKNOWN_POINTS })
        }
        working={{
          about: t('debt.about', { best: percent(fullPoints), worst: percent(noPoints) }),
          figures: [
            [shared('totalDebt'), formatKronor(review.totalDebt)],
            propertyValue !== null && [shared('propertyValue'), formatKronor(propertyValue)],
            you !== undefined && [t('debt.ltv'), you.label],
          ],
          sum: againstValue?.sum ?? null,
          toFull: againstValue ? t('debt.toFull', { gap: formatKronor(againstValue.gap) }) : undefined,
          notes: [againstValue ? t('debt.source') : t('debt.noValue', { points: UNKNOWN_POINTS })],
        }}
      >
        <Scale
          marks={marks}
          format={percent}
          you={you && { ...you, label: t('debt.you', { share: you.label }) }}
        />
        <ButtonsOf rules={['debt.value-missing']} context={context} />
      </Explanation>
      <Cards rules={['debt.check-value', 'debt.next-step']} context={context} />
      {againstValue && (
        <Card title={t('debt.ifFall')}>
          <Rows>
            {againstValue.ifPricesFall.map((fall) => (
              <ValueRow
                key={fall.percent}
                label={t('debt.fallBy', { percent: percent(fall.percent) })}
                value={`${formatLtv(fall.ltv, language)} (${pointsText(fall.points)})`}
              />
            ))}
          </Rows>
        </Card>
      )}
      <AgainstIncome times={timesIncome} />
    </>
  );
}

function AgainstIncome({ times }: { times: number | null }) {
  const t = useScoreTexts();
  const language = useLanguage();
  const limit = SCORE_RULES.incomePoint.aboveYearlyIncomes;
  return (
    <Card title={t('debt.againstIncome')}>
      {times === null ? (
        <>
          <Text>{t('debt.noIncome')}</Text>
          <Button
            variant="outline"
            label={t('debt.addIncome')}
            onPress={() => router.push('/household?focus=monthlyIncome')}
          />
        </>
      ) : (
        <>
          <Text>{t('debt.timesIncome', { times: formatDecimal(times, language, 1, 2) })}</Text>
          <Text variant="caption">
            {t(times > limit ? 'debt.overLimit' : 'debt.withinLimit', {
              limit: formatDecimal(limit, language, 1),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
