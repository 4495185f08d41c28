import { formatKronor } from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Card, scalable, space } from '@/shared/ui';
import { ScoreRing } from '@/shared/ui/charts';
import { EstimateMark, SmallLink } from '@/shared/ui/review';

import { Figure } from './Figure';
import { SubScores } from './SubScores';
import { useOverviewTexts } from './texts';

export function ScoreCard({ context: { review, facts } }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  return (
    <Card raised testID="score-card" style={styles.card}>
      <View style={styles.head}>
        <View style={styles.ring}>
          <ScoreRing total={review.score.total} />
        </View>
        <View style={styles.figures}>
          <Figure label={shared('totalDebt')} value={formatKronor(review.totalDebt)} />
          <Figure
            label={review.amortizationUnknown ? t('atLeast') : shared('monthlyCost')}
            value={formatKronor(review.monthlyCost)}
            note={t('afterTax', { cost: formatKronor(review.monthlyCostAfterTax) })}
          />
          {review.borrowersMatter && facts.household.borrowers === null && (
            <SmallLink
              icon={ChevronRight}
              label={t('borrowers')}
              onPress={() => router.push('/household?focus=borrowers')}
            />
          )}
          <EstimateMark scored parts={review.parts} />
        </View>
      </View>
      <SubScores review={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  ring: { flexGrow: 1 },
  // Large text takes the whole width, below the ring.
  figures: { flexGrow: 3, flexShrink: 1, flexBasis: scalable(140), gap: space.xs },
});
