import { createContext, type Dispatch, type ReactNode, type SetStateAction, use, useState } from 'react';

import type { Reviewed } from '@/shared/lib/review';

import { type Outcome, outcomeOf, type Trial } from './trial';

interface TrialState extends Outcome {
  reviewed: Reviewed;
  trial: Trial;
  setTrial: Dispatch<SetStateAction<Trial>>;
}

const TrialContext = createContext<TrialState | null>(null);

interface Props {
  reviewed: Reviewed;
  start: Trial;
  children: ReactNode;
}

/** Holds the trial above the screen, so that a moving slider redraws only the parts that show figures. */
export function TrialProvider({ reviewed, start, children }: Props) {
  const [trial, setTrial] = useState(start);

  return (
    <TrialContext value={{ reviewed, trial, setTrial, ...outcomeOf(reviewed, trial) }}>
      {children}
    </TrialContext>
  );
}

export function useTrial(): TrialState {
  const state = use(TrialContext);
  if (!state) throw new Error('useTrial needs a TrialProvider');
  return state;
}
