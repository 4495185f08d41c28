import { type Category, FULL_POINTS, strengthOf, subScoreOf } from '@mortgage-review/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Card, Sheet, Tag, Text } from '@/shared/ui';
import { SmallLink, Spread } from '@/shared/ui/review';

import { useScoreTexts } from './texts';
import { Working, type WorkingProps } from './Working';

const MOOD = { strong: 'good', middling: 'neutral', weak: 'warning' } as const;

interface Props {
  category: Category;
  context: ReviewContext;
  verdict: string;
  /** Lies one tap away. */
  working: WorkingProps;
  /** The scale, and what belongs with it. */
  children: ReactNode;
}

/** The card that each sub-score's page begins with. */
export function Explanation({ category, context: { review }, verdict, working, children }: Props) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const [showsWorking, setShowsWorking] = useState(false);
  const points = subScoreOf(review.score, category);
  const strength = strengthOf(points);

  return (
    <Card raised>
      <Spread>
        <Text variant="display">
          {points} <Text tone="secondary">{t('ofFull', { full: FULL_POINTS })}</Text>
        </Text>
        <View>
          {review.estimated.includes(category) ? (
            <Tag label={shared('estimate')} mood="warning" />
          ) : (
            <Tag
              label={t(points === FULL_POINTS ? 'fullPoints' : `strength.${strength}`)}
              mood={MOOD[strength]}
            />
          )}
        </View>
      </Spread>
      <Text>{verdict}</Text>
      {children}
      <SmallLink icon={ChevronRight} label={t('workedOut')} onPress={() => setShowsWorking(true)} />
      <Sheet visible={showsWorking} title={t('workedOut')} onClose={() => setShowsWorking(false)}>
        <Working {...working} points={points} />
      </Sheet>
    </Card>
  );
}
