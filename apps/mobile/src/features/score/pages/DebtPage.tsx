import {
  debtGap,
  debtPoints,
  debtToIncome,
  formatDecimal,
  formatKronor,
  formatLtv,
  formatPercent,
  ifPricesFall,
  isTooDistant,
  nextDebtStep,
  SCORE_RULES,
  yearOf,
  yearRepaid,
} from '@mortgage-review/core';
import { router } from 'expo-router';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useDebtFreeText, useReviewTexts } from '@/shared/lib/review';
import { Button, Card, Rows, Text, ValueRow } from '@/shared/ui';

import { Explanation } from '../Explanation';
import { Scale } from '../Scale';
import { usePointsText, useScoreTexts } from '../texts';

const { fullPoints, noPoints } = SCORE_RULES.ltv;
const THRESHOLDS = [fullPoints, SCORE_RULES.amortizationTiers[0].aboveLtv, noPoints];
const PRICE_FALLS = [10, 20];

export function DebtPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const { totalDebt, ltv } = context.review;
  const { propertyValue, monthlyIncome } = context.input.household;

  const ticks = THRESHOLDS.map((value) => ({
    value,
    label: formatPercent(value, language),
    points: debtPoints(value, 100),
  }));
  const debtRow = <ValueRow key="debt" label={shared('totalDebt')} value={formatKronor(totalDebt)} />;
  const income = <AgainstIncome debt={totalDebt} monthlyIncome={monthlyIncome} />;

  if (propertyValue === null || ltv === null) {
    return (
      <Explanation
        category="debt"
        context={context}
        verdict={t('debt.noValue')}
        scale={<Scale ticks={ticks} />}
        figures={[debtRow]}
        sum={t('debt.noSum')}
        notes={[]}
        toFull={undefined}
      >
        {income}
      </Explanation>
    );
  }

  const share = formatLtv(ltv, language);
  const exact = formatDecimal(ltv, language, 0, 3);
  const between = `25 × (${noPoints} − ${exact}) / (${noPoints} − ${fullPoints})`;
  const aboveFull = ltv >= noPoints ? `${exact} ≥ ${noPoints}` : between;
  const gap = debtGap(totalDebt, propertyValue, fullPoints);

  return (
    <Explanation
      category="debt"
      context={context}
      verdict={t('debt.verdict', { share })}
      scale={<Scale ticks={ticks} you={{ value: ltv, label: share }} />}
      figures={[
        debtRow,
        <ValueRow key="value" label={shared('propertyValue')} value={formatKronor(propertyValue)} />,
        <ValueRow key="ltv" label={t('debt.ltv')} value={share} tone="navy" />,
      ]}
      sum={ltv <= fullPoints ? `${exact} ≤ ${fullPoints}` : aboveFull}
      notes={[t('debt.source')]}
      toFull={t('debt.toFull', { debt: formatKronor(totalDebt - gap), gap: formatKronor(gap) })}
    >
      <NextStep context={context} propertyValue={propertyValue} />
      <IfPricesFall debt={totalDebt} propertyValue={propertyValue} />
      {income}
    </Explanation>
  );
}

function NextStep({
  context: { review, input },
  propertyValue,
}: {
  context: ReviewContext;
  propertyValue: number;
}) {
  const t = useScoreTexts();
  const language = useLanguage();
  const yearText = useDebtFreeText(input.today);
  const step = nextDebtStep(review.totalDebt, propertyValue);
  if (!step) return null;

  const year = yearRepaid(step.amount, review.monthlyAmortization, input.today);
  const years = year === null || isTooDistant(year, input.today) ? 0 : year - yearOf(input.today);
  const when = yearText({ ...review, debtFreeYear: year });

  return (
    <Card title={t('debt.nextStep')}>
      <Rows>
        <ValueRow
          label={t('debt.toStep', { step: formatPercent(step.ltv, language) })}
          value={formatKronor(step.amount)}
        />
        <ValueRow
          label={t('debt.atYourPace')}
          value={years > 1 ? t('debt.reached', { when, years }) : when}
        />
      </Rows>
    </Card>
  );
}

function IfPricesFall({ debt, propertyValue }: { debt: number; propertyValue: number }) {
  const t = useScoreTexts();
  const pointsText = usePointsText();
  const language = useLanguage();
  return (
    <Card title={t('debt.ifFall')}>
      <Rows>
        {PRICE_FALLS.map((fall) => {
          const { ltv, points } = ifPricesFall(debt, propertyValue, fall);
          return (
            <ValueRow
              key={fall}
              label={t('debt.fallBy', { percent: formatPercent(fall, language) })}
              value={`${formatLtv(ltv, language)} (${pointsText(points)})`}
            />
          );
        })}
      </Rows>
    </Card>
  );
}

function AgainstIncome({ debt, monthlyIncome }: { debt: number; monthlyIncome: number | null }) {
  const t = useScoreTexts();
  const language = useLanguage();
  return (
    <Card title={t('debt.againstIncome')}>
      {monthlyIncome === null ? (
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
          <ValueRow
            label={t('debt.timesIncome')}
            value={formatDecimal(debtToIncome(debt, monthlyIncome), language, 1, 2)}
          />
          <Text variant="caption">{t('debt.incomeNote')}</Text>
        </>
      )}
    </Card>
  );
}
