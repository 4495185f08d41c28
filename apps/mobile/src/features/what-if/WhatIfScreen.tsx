import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EstimateLink } from '@/features/advice';
import { useReview } from '@/shared/lib/review';
import { Button, DetailScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { Levers } from './Levers';
import { Comparison, Curves, Summary } from './Results';
import { useWhatIfTexts } from './texts';
import { InTurn, TrialProvider } from './TrialProvider';

/** Runs on the device alone, and never changes what is stored. `?card=` opens it at that card's change. */
export function WhatIfScreen() {
  const t = useWhatIfTexts();
  const title = t('title');
  const [resets, setResets] = useState(0);
  const { card } = useLocalSearchParams();
  const answer = useReview();
  const context = answer.data;

  if (!context) {
    return (
      <DetailScreen title={title} leave="close">
        <WithReview answer={answer}>{() => null}</WithReview>
      </DetailScreen>
    );
  }

  const { review } = context;
  const start = (resets === 0 && review.advice.find(({ rule }) => rule === card)?.change) || {};
  return (
    <TrialProvider key={`${resets}${JSON.stringify(start)}`} context={context} start={start}>
      <DetailScreen title={title} leave="close" pinned={<InTurn panel="summary" view={Summary} />}>
        <InTurn panel="levers" view={Levers} />
        <InTurn panel="table" view={Comparison} />
        {review.estimated.slice(0, 1).map((category) => (
          <EstimateLink key={category} review={review} category={category} />
        ))}
        <InTurn panel="curves" view={Curves} />
        <Button variant="outline" label={t('reset')} onPress={() => setResets(resets + 1)} />
        <Disclaimer />
      </DetailScreen>
    </TrialProvider>
  );
}
