import type { Plan } from '@mortgage-review/core';
import { router, Stack } from 'expo-router';
import { useState } from 'react';

import { linkWithPlan, useLinkedPlan, useReview } from '@/shared/lib/review';
import { Button, Card, DetailScreen, Text } from '@/shared/ui';
import { Disclaimer, EstimateMark, WithReview } from '@/shared/ui/review';

import { Levers } from './Levers';
import { Comparison, Curves, Summary } from './Results';
import { useWhatIfTexts } from './texts';
import { TrialProvider, useTrial } from './TrialContext';

const NO_PLAN: Plan = {};

// From iOS 26 a swipe anywhere goes back, so a drag that missed a slider would leave the screen.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function CarryButton() {
  const t = useWhatIfTexts();
  const { plan, changesLoans } = useTrial().outcome;
  return (
    <Button
      label={t('carry')}
      disabled={!changesLoans}
      onPress={() => router.push(linkWithPlan('/check-in', plan))}
    />
  );
}

/** Runs on the device alone, and never changes what is stored. It opens on the plan in its address. */
export function WhatIfScreen() {
  const t = useWhatIfTexts();
  const linked = useLinkedPlan();
  const [resets, setResets] = useState(0);
  const answer = useReview();
  const context = answer.data;

  if (!context) {
    return (
      <DetailScreen title={t('title')} leave="close">
        <WithReview answer={answer}>{() => null}</WithReview>
      </DetailScreen>
    );
  }

  return (
    <TrialProvider key={resets} context={context} start={resets === 0 ? linked : NO_PLAN}>
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <DetailScreen title={t('title')} leave="close" pinned={<Summary />}>
        <EstimateMark parts={context.review.parts} scored />
        <Card>
          <Levers />
        </Card>
        <Comparison />
        <Curves />
        <Text variant="caption" centered>
          {t('carryHint')}
        </Text>
        <CarryButton />
        <Button variant="outline" label={t('reset')} onPress={() => setResets(resets + 1)} />
        <Disclaimer />
      </DetailScreen>
    </TrialProvider>
  );
}
