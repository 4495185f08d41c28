import {
  CATEGORIES,
  type Category,
  formatFixedShare,
  formatKronor,
  formatLtv,
  formatMeanRate,
  FULL_POINTS,
  type Review,
  subScoreOf,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';
import { colors, PRESSED, scalable, space, Text, TOUCH_SIZE } from '@/shared/ui';
import { colorOfPoints, Meter } from '@/shared/ui/charts';

import { useOverviewTexts } from './texts';

function useSummaries(review: Review): Record<Category, string> {
  const t = useOverviewTexts();
  const language = useLanguage();
  const marked = (category: Category, summary: string) =>
    review.estimated.includes(category) ? t('summary.estimated', { summary }) : summary;
  return {
    rate: marked('rate', formatMeanRate(review.weightedRate, language)),
    duration: t('summary.fixed', { share: formatFixedShare(review, language) }),
    debt:
      review.ltv === null
        ? t('summary.noValue')
        : t('summary.ltv', { share: formatLtv(review.ltv, language) }),
    amortization: review.amortizationUnknown
      ? t('summary.unknown')
      : t('summary.payment', { amount: formatKronor(review.monthlyAmortization) }),
  };
}

export function SubScores({ review }: { review: Review }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const summaries = useSummaries(review);

  return (
    <View>
      {CATEGORIES.map((category) => {
        const points = subScoreOf(review.score, category);
        const isEstimate = review.estimated.includes(category);
        return (
          <Pressable
            key={category}
            role="button"
            testID={`sub-score-${category}`}
            onPress={() => router.push(`/score/${category}`)}
            style={({ pressed }) => [styles.row, pressed && PRESSED]}
          >
            <View style={styles.line}>
              <Text variant="strong" style={styles.name}>
                {`${shared(`category.${category}`)}\u2002`}
                <Text variant="caption">{summaries[category]}</Text>
              </Text>
              <View style={styles.points}>
                <Text variant="strong" tone={isEstimate ? 'warning' : 'navy'}>
                  {`${isEstimate ? '≈\u00a0' : ''}${points} `}
                  <Text variant="caption">{t('outOf', { full: FULL_POINTS })}</Text>
                </Text>
                <ChevronRight size={14} color={colors.secondary} />
              </View>
            </View>
            <Meter share={points / FULL_POINTS} color={colorOfPoints(points)} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, minHeight: TOUCH_SIZE, paddingVertical: space.xs },
  // Large text puts the points on a line of their own.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(130) },
  points: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
