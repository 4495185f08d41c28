import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { type Answer, useOverview } from '../../lib/api';
import { type ReviewContext, useReviewTexts } from '../../lib/review';
import { Button } from '../components/Button';
import { Blank, Loaded } from '../components/states';

interface Props {
  answer: Answer<ReviewContext | null>;
  children: (context: ReviewContext) => ReactNode;
}

/** Shows its content once there is a review, and otherwise what is in the way. */
export function WithReview({ answer, children }: Props) {
  return <Loaded answer={answer}>{(context) => (context ? children(context) : <NoDebt />)}</Loaded>;
}

function NoDebt() {
  const t = useReviewTexts();
  const { data, offline } = useOverview();
  const checkIn = () => router.push('/check-in');

  if (data?.loans.length) {
    return (
      <Blank icon={CircleCheck} title={t('paidOff.title')} message={t('paidOff.message')}>
        <Button variant="outline" label={t('checkFigures')} onPress={checkIn} />
      </Blank>
    );
  }
  return (
    <Blank icon={House} title={t('noLoans.title')} message={t('noLoans.message')}>
      <Button label={t('noLoans.connect')} disabled={offline} onPress={() => router.push('/connect')} />
      <Button variant="outline" label={t('noLoans.add')} onPress={checkIn} />
    </Blank>
  );
}
