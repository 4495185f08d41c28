import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import type { Answer } from '../../lib/api';
import { type ReviewContext, useReviewTexts } from '../../lib/review';
import { Button } from '../components/Button';
import { Blank, Loaded } from '../components/states';

interface Props {
  answer: Answer<ReviewContext | null>;
  children: (context: ReviewContext) => ReactNode;
}

/** Shows its content once there is a review, and otherwise what is in the way. */
export function WithReview({ answer, children }: Props) {
  const t = useReviewTexts();
  return (
    <Loaded answer={answer}>
      {(context) =>
        context ? (
          children(context)
        ) : (
          <Blank icon={House} title={t('noLoans.title')} message={t('noLoans.message')}>
            <Button label={t('noLoans.action')} onPress={() => router.push('/loans/new')} />
          </Blank>
        )
      }
    </Loaded>
  );
}
