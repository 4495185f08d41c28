import { useLocalSearchParams } from 'expo-router';

import { EstimateLink } from '@/features/advice';
import { useReview } from '@/shared/lib/review';
import { DetailScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { Levers } from './Levers';
import { Comparison, Curves, ResetButton, Summary } from './Results';
import { useWhatIfTexts } from './texts';
import { TrialProvider } from './TrialProvider';

/** Runs on the device alone, and never changes what is stored. `?card=` opens it at that card's change. */
export function WhatIfScreen() {
  const title = useWhatIfTexts()('title');
  const { card } = useLocalSearchParams();
  const answer = useReview();
  const reviewed = answer.data;

  if (!reviewed) {
    return (
      <DetailScreen title={title} leave="close">
        <WithReview answer={answer}>{() => null}</WithReview>
      </DetailScreen>
    );
  }

  const { review } = reviewed;
  const start = review.advice.find(({ rule }) => rule === card)?.change ?? {};
  return (
    <TrialProvider key={JSON.stringify(start)} reviewed={reviewed} start={start}>
      <DetailScreen title={title} leave="close" pinned={<Summary />}>
        <Levers />
        <Comparison />
        {review.estimated.slice(0, 1).map((category) => (
          <EstimateLink key={category} review={review} category={category} />
        ))}
        <Curves />
        <ResetButton />
        <Disclaimer />
      </DetailScreen>
    </TrialProvider>
  );
}
