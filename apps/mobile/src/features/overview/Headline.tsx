import { CATEGORIES, FULL_POINTS, gradeOf, subScoreOf, type Review } from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useReviewTexts } from '@/shared/lib/review';
import { space, Text } from '@/shared/ui';
import { ScoreRing } from '@/shared/ui/charts';

import { useOverviewTexts } from './texts';

export function Headline({ review: { score, estimated } }: { review: Review }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const weakest = CATEGORIES.reduce((low, next) =>
    subScoreOf(score, next) < subScoreOf(score, low) ? next : low,
  );
  const focus = subScoreOf(score, weakest) === FULL_POINTS ? t('fullMarks') : t(`gainMost.${weakest}`);

  return (
    <View style={styles.headline}>
      <ScoreRing total={score.total} />
      <Text variant="figure" centered style={styles.words}>
        {shared(`grade.${gradeOf(score.total)}`)}
      </Text>
      <Text tone="secondary" centered style={styles.words}>
        {estimated.length > 0 ? t('partlyEstimated') : focus}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: space.xs },
  words: { width: '100%' },
});
