import {
  CATEGORIES,
  type Category,
  fixedShareGap,
  formatFixedShare,
  formatKronor,
  formatLtv,
  formatMeanRate,
  formatMonth,
  formatShareRange,
  FULL_POINTS,
  subScoreOf,
  SCORE_RULES,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Percent from 'lucide-react-native/icons/percent';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { Pressable, StyleSheet, View } from 'react-native';

import { EstimateLink } from '@/features/advice';
import { useLanguage } from '@/shared/lib/i18n';
import { benchmarkDate, type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Card, colors, IconTile, PRESSED, scalable, space, Text } from '@/shared/ui';
import { colorOfPoints, Meter } from '@/shared/ui/charts';
import { Spread } from '@/shared/ui/review';

import { useOverviewTexts } from './texts';

const ICONS = { rate: Percent, duration: Clock, debt: House, amortization: TrendingDown };

function useSummaries(context: ReviewContext): Record<Category, string> {
  const t = useOverviewTexts();
  const language = useLanguage();
  const { review, mortgage, input } = context;
  const { under, over } = fixedShareGap(mortgage);
  const payment = t(review.amortizationTarget ? 'summary.target' : 'summary.noTarget', {
    amount: formatKronor(review.monthlyAmortization),
    target: formatKronor(review.amortizationTarget ?? 0),
  });
  return {
    rate: t(`summary.${review.benchmark.basis}`, {
      rate: formatMeanRate(review.weightedRate, language),
      median: formatMeanRate(review.benchmark.p50, language),
      month: formatMonth(benchmarkDate(context), language),
    }),
    duration: t(under > 0 || over > 0 ? 'summary.mixOff' : 'summary.mixSuits', {
      share: formatFixedShare(review, language),
      range: formatShareRange(SCORE_RULES.fixedShareRange[input.household.riskTolerance]),
    }),
    debt:
      review.ltv === null
        ? t('summary.noValue')
        : t('summary.ltv', { share: formatLtv(review.ltv, language) }),
    amortization: review.amortizationUnknown ? t('summary.unknown') : payment,
  };
}

export function SubScores({ context }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const summaries = useSummaries(context);

  return (
    <Card raised>
      {CATEGORIES.map((category) => {
        const name = shared(`category.${category}`);
        const points = subScoreOf(context.review.score, category);
        return (
          <View key={category} testID={`sub-score-${category}`}>
            <Pressable
              role="button"
              aria-label={t('spokenSubScore', { name, points, summary: summaries[category] })}
              onPress={() => router.push(`/score/${category}`)}
              style={({ pressed }) => [styles.row, pressed && PRESSED]}
            >
              <IconTile icon={ICONS[category]} />
              <View style={styles.beside}>
                <View style={styles.figures}>
                  <Spread>
                    <Text variant="strong">{name}</Text>
                    <Text variant="strong" tone="navy">
                      {points} <Text variant="caption">{t('outOf')}</Text>
                    </Text>
                  </Spread>
                  <Meter share={points / FULL_POINTS} color={colorOfPoints(points)} />
                  <Text variant="caption">{summaries[category]}</Text>
                </View>
                <ChevronRight size={18} color={colors.secondary} />
              </View>
            </Pressable>
            <View style={styles.estimate}>
              <EstimateLink review={context.review} category={category} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  // Large text takes the whole width, below the icon.
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(150),
  },
  figures: { flex: 1, gap: space.xs },
  estimate: { paddingLeft: 52 },
});
