import {
  formatFixedShare,
  formatKronor,
  formatMeanRate,
  subScoreOf,
  type ScoreSnapshot,
  type SnapshotFigures,
  subScoreMoves,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { formatMoment, useCommonTexts, useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';
import { Card, space, Text } from '@/shared/ui';
import { PointsTag, Spread } from '@/shared/ui/review';

import { useHistoryTexts } from './texts';

interface Props {
  snapshot: ScoreSnapshot;
  /** Missing for the first score. */
  previous: ScoreSnapshot | undefined;
}

/** Each figure behind a score, by name and as it is shown. */
function useFigureTexts(): (figures: SnapshotFigures) => [name: string, text: string][] {
  const t = useHistoryTexts();
  const shared = useReviewTexts();
  const common = useCommonTexts();
  const language = useLanguage();
  const kronor = (amount: number | null) => (amount === null ? t('missing') : formatKronor(amount));

  return ({ benchmark, ...figures }) => [
    [shared('weightedRate'), formatMeanRate(figures.weightedRate, language)],
    [t('comparedWith'), shared(`basis.${benchmark.basis}`)],
    [t('fullPointsAt'), formatMeanRate(benchmark.p25, language)],
    [t('noPointsAt'), formatMeanRate(benchmark.p75, language)],
    [shared('fixedShare'), formatFixedShare(figures, language)],
    [common('risk.label'), common(`risk.${figures.riskTolerance}`)],
    [shared('totalDebt'), kronor(figures.totalDebt)],
    [shared('propertyValue'), kronor(figures.propertyValue)],
    [t('income'), kronor(figures.monthlyIncome)],
    [shared('amortization'), kronor(figures.monthlyAmortization)],
    [t('target'), kronor(figures.amortizationTarget)],
  ];
}

export function HistoryEntry({ snapshot, previous }: Props) {
  const t = useHistoryTexts();
  const language = useLanguage();
  return (
    <Card testID="history-entry">
      <View style={styles.lines}>
        <Spread>
          <Text variant="capitals">{formatMoment(snapshot.computedAt, language)}</Text>
          {previous && <PointsTag points={snapshot.total - previous.total} />}
        </Spread>
        <Spread>
          <Text variant="cardTitle" heading={2}>
            {previous ? t(`cause.${snapshot.cause}`) : t('first')}
          </Text>
          <Text variant="figure">{snapshot.total}</Text>
        </Spread>
        {previous && <WhatMoved before={previous} after={snapshot} />}
      </View>
    </Card>
  );
}

function WhatMoved({ before, after }: Record<'before' | 'after', ScoreSnapshot>) {
  const t = useHistoryTexts();
  const shared = useReviewTexts();
  const figureTexts = useFigureTexts();
  const earlier = new Map(figureTexts(before.figures));

  return (
    <>
      {subScoreMoves(before, after).map(({ category }) => {
        const name = shared(`category.${category}`);
        return (
          <Text key={category} variant="strong">
            {t('change', {
              name: after.figures.estimated.includes(category) ? shared('estimated', { name }) : name,
              before: subScoreOf(before, category),
              after: subScoreOf(after, category),
            })}
          </Text>
        );
      })}
      {figureTexts(after.figures)
        .filter(([name, text]) => earlier.get(name) !== text)
        .map(([name, text]) => (
          <Text key={name} variant="caption">
            {t('change', { name, before: earlier.get(name) ?? '', after: text })}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
