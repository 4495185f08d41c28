import {
  CATEGORIES,
  formatKronor,
  FULL_POINTS,
  interestSaved,
  isTooDistant,
  subScoreOf,
  type Figures,
} from '@mortgage-review/core';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useDebtFreeText, useReviewTexts } from '@/shared/lib/review';
import { BeforeAfterTable, Card, colors, space, Text } from '@/shared/ui';
import { RepaymentChart, ScoreRing } from '@/shared/ui/charts';
import { PointsTag, Spread } from '@/shared/ui/review';

import { useWhatIfTexts } from './texts';
import { useTrial } from './TrialContext';

/** The score and the two figures that matter most, which stay in view while a slider moves. */
export function Summary() {
  const { context, outcome } = useTrial();
  const t = useWhatIfTexts();
  const after = outcome.figures;
  const debtFreeText = useDebtFreeText(context.facts.today);
  return (
    <Card raised style={styles.summary} testID="what-if-summary">
      <ScoreRing small total={after.score.total} />
      <View style={styles.summaryWords}>
        <PointsTag points={after.score.total - context.review.score.total} />
        <Text variant="label">{t('aMonth', { cost: formatKronor(after.monthlyCost) })}</Text>
        <Text variant="caption">{t('debtFree', { when: debtFreeText(after) })}</Text>
      </View>
    </Card>
  );
}

function useVerdict(): string {
  const { context, outcome } = useTrial();
  const { parts, figures: after, changesLoans, changesValue } = outcome;
  const t = useWhatIfTexts();
  if (!changesLoans && !changesValue) return t('verdict.untouched');

  const saved = interestSaved(context.review.parts, parts);
  const direction = saved > 0 ? 'lessInterest' : 'moreInterest';
  const interest = t(`verdict.${saved === 0 ? 'sameInterest' : direction}`, {
    amount: formatKronor(Math.abs(saved)),
  });

  const [from, to] = [context.review.debtFreeYear, after.debtFreeYear];
  if (from === null || to === null || from === to || isTooDistant(Math.max(from, to), context.facts.today))
    return interest;
  const years = Math.abs(from - to);
  const keys = to < from ? (['yearEarlier', 'earlier'] as const) : (['yearLater', 'later'] as const);
  return `${t(`verdict.${keys[years === 1 ? 0 : 1]}`, { years })} ${interest}`;
}

export function Comparison() {
  const { context, outcome } = useTrial();
  const t = useWhatIfTexts();
  const shared = useReviewTexts();
  const after = outcome.figures;
  const verdict = useVerdict();
  const { review, facts } = context;
  const debtFreeText = useDebtFreeText(facts.today);
  const row = (label: string, textOf: (figures: Figures) => string) => ({
    label,
    before: textOf(review),
    after: textOf(after),
  });

  const subScores = CATEGORIES.map((category) => {
    const name = shared(`category.${category}`);
    const isEstimate = [review, after].some(({ estimated }) => estimated.includes(category));
    return row(
      isEstimate ? shared('estimated', { name }) : name,
      ({ score }) => `${subScoreOf(score, category)}/${FULL_POINTS}`,
    );
  });

  return (
    <>
      <Text centered>{verdict}</Text>
      <BeforeAfterTable
        before={t('today')}
        after={t('title')}
        rows={[
          row(shared('score'), ({ score }) => String(score.total)),
          ...subScores,
          row(shared('monthlyCost'), ({ monthlyCost }) => formatKronor(monthlyCost)),
          row(shared('debtFree.label'), debtFreeText),
        ]}
      />
    </>
  );
}

function CurveKey({ text, line }: { text: string; line: ViewStyle }) {
  return (
    <View style={styles.key}>
      <View style={[styles.keyLine, line]} />
      <Text variant="caption" style={styles.keyWords}>
        {text}
      </Text>
    </View>
  );
}

function Chart() {
  const { context, outcome } = useTrial();
  return (
    <RepaymentChart today={context.facts.today} figures={context.review} alternative={outcome.figures} />
  );
}

export function Curves() {
  const t = useWhatIfTexts();
  return (
    <Card title={t('curves')}>
      <Chart />
      <Spread>
        <CurveKey text={t('today')} line={styles.todayLine} />
        <CurveKey text={t('title')} line={styles.trialLine} />
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.md },
  summaryWords: { flex: 1, gap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  keyWords: { flexShrink: 1 },
  keyLine: { width: 20, borderTopWidth: 3 },
  todayLine: { borderColor: colors.navy },
  trialLine: { borderColor: colors.teal, borderStyle: 'dashed' },
});
