import type { Plan } from '@mortgage-review/core';
import { router, Stack } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { linkWithPlan, type ReviewContext, useLinkedPlan, useReview } from '@/shared/lib/review';
import { Button, Card, DetailScreen, Text } from '@/shared/ui';
import { Disclaimer, EstimateMark, WithReview } from '@/shared/ui/review';

import { Lever, type MoveLever } from './Lever';
import { useLeverNotes } from './lever-notes';
import { useLeverSpecs } from './lever-specs';
import { Comparison, Curves, Summary } from './Results';
import { useWhatIfTexts } from './texts';
import { outcomeOf, type Trial } from './trial';

interface Props {
  context: ReviewContext;
  start: Plan;
  onReset: () => void;
}

// From iOS 26 a swipe anywhere goes back, so a drag that missed a slider would leave the screen.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

function Trying({ context, start, onReset }: Props) {
  const t = useWhatIfTexts();
  const [moved, setMoved] = useState<Trial['moved']>({});
  const move = useCallback<MoveLever>((name, figure) => setMoved((all) => ({ ...all, [name]: figure })), []);
  const shown = useDeferredValue(moved);
  const outcome = useMemo(() => outcomeOf(context, { start, moved: shown }), [context, start, shown]);
  const specs = useLeverSpecs(context);
  const notes = useLeverNotes(context, outcome);

  return (
    <DetailScreen title={t('title')} leave="close" pinned={<Summary context={context} outcome={outcome} />}>
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      <EstimateMark parts={context.review.parts} scored />
      <Card>
        {specs.map((spec) => (
          <Lever
            key={spec.name}
            spec={spec}
            moved={moved[spec.name]}
            shown={outcome.positions[spec.name]}
            note={notes[spec.name]}
            onMove={move}
          />
        ))}
      </Card>
      <Comparison context={context} outcome={outcome} />
      <Curves context={context} outcome={outcome} />
      <Text variant="caption" centered>
        {t('carryHint')}
      </Text>
      <Button
        label={t('carry')}
        disabled={!outcome.changesLoans}
        onPress={() => router.push(linkWithPlan('/check-in', outcome.plan))}
      />
      <Button variant="outline" label={t('reset')} onPress={onReset} />
      <Disclaimer />
    </DetailScreen>
  );
}

const NO_PLAN: Plan = {};

/** Runs on the device alone, and never changes what is stored. */
export function WhatIfScreen() {
  const t = useWhatIfTexts();
  const linked = useLinkedPlan();
  const [resets, setResets] = useState(0);
  const answer = useReview();

  if (!answer.data) {
    return (
      <DetailScreen title={t('title')} leave="close">
        <WithReview answer={answer}>{() => null}</WithReview>
      </DetailScreen>
    );
  }
  const start = resets === 0 ? linked : NO_PLAN;
  return <Trying key={resets} context={answer.data} start={start} onReset={() => setResets(resets + 1)} />;
}
