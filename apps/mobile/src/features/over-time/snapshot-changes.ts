import {
  formatFixedShare,
  formatKronor,
  formatMeanRate,
  type ScoreSnapshot,
  type SnapshotFigures,
  subScoreMoves,
  subScoreOf,
} from '@mortgage-review/core';

import { useCommonTexts, useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';

import { useOverTimeTexts } from './texts';

type Shown = [name: () => string, textOf: (figures: SnapshotFigures) => string];

/** A line for each sub-score that moved between two snapshots, and for each figure behind them. */
export function useSnapshotChanges(before: ScoreSnapshot | undefined, after: ScoreSnapshot) {
  const t = useOverTimeTexts();
  const shared = useReviewTexts();
  const common = useCommonTexts();
  const language = useLanguage();
  if (!before) return { scores: [], figures: [] };

  const kronor = (amount: number | null) => (amount === null ? t('missing') : formatKronor(amount));
  const rate = (percent: number) => formatMeanRate(percent, language);
  const isEstimate = ({ estimated }: SnapshotFigures) => estimated.includes('rate');
  const shown: Shown[] = [
    [
      () => shared('weightedRate'),
      (all) =>
        isEstimate(all) ? shared('mark.about', { value: rate(all.weightedRate) }) : rate(all.weightedRate),
    ],
    [() => t('comparedWith'), ({ benchmark }) => shared(`basis.${benchmark.basis}`)],
    [() => t('fullPointsAt'), ({ benchmark }) => rate(benchmark.p25)],
    [() => t('noPointsAt'), ({ benchmark }) => rate(benchmark.p75)],
    [() => shared('fixedShare'), (all) => formatFixedShare(all, language)],
    [() => common('risk.label'), ({ riskTolerance }) => common(`risk.${riskTolerance}`)],
    [() => shared('totalDebt'), ({ totalDebt }) => kronor(totalDebt)],
    [() => shared('propertyValue'), ({ propertyValue }) => kronor(propertyValue)],
    [() => t('income'), ({ monthlyIncome }) => kronor(monthlyIncome)],
    [() => shared('amortization'), ({ monthlyAmortization }) => kronor(monthlyAmortization)],
    [() => t('target'), ({ amortizationTarget }) => kronor(amortizationTarget)],
  ];
  const line = (name: string, from: string | number, to: string | number) => `${name}: ${from} → ${to}`;

  return {
    scores: subScoreMoves(before, after).map(({ category }) => {
      const name = shared(`category.${category}`);
      return line(
        after.figures.estimated.includes(category) ? shared('estimated', { name }) : name,
        subScoreOf(before, category),
        subScoreOf(after, category),
      );
    }),
    figures: shown.flatMap(([name, textOf]) => {
      const [from, to] = [textOf(before.figures), textOf(after.figures)];
      return from === to ? [] : line(name(), from, to);
    }),
  };
}
