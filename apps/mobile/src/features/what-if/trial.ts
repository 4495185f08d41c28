import {
  type Change,
  type Mortgage,
  pickBenchmark,
  type Figures,
  standingOf,
  withChange,
} from '@mortgage-review/core';

import type { ReviewContext } from '@/shared/lib/review';

/** What the user is trying: a change to the loans, and perhaps another value for the home. */
export interface Trial extends Change {
  propertyValue?: number;
}

export type EditTrial = (change: (trial: Trial) => Trial) => void;

export interface TrialProps {
  context: ReviewContext;
  trial: Trial;
}

export interface Outcome {
  changed: Mortgage;
  after: Figures;
}

export function outcomeOf({ mortgage, input, overview }: ReviewContext, trial: Trial): Outcome {
  const propertyValue = trial.propertyValue ?? input.household.propertyValue;
  const household = { ...input.household, propertyValue };
  // Another value can put the home in another band, with other households to compare with.
  const benchmark = pickBenchmark(overview.peerRates, propertyValue);
  const changed = withChange({ ...mortgage, input: { ...input, household, benchmark } }, trial);
  return { changed, after: standingOf(changed) };
}
