import type { Plan } from '@mortgage-review/core';
import { createContext, type ReactNode, use, useCallback, useMemo, useState } from 'react';

import type { ReviewContext } from '@/shared/lib/review';

import { type LeverName, type Outcome, outcomeOf, type Trial } from './trial';

/** With no figure, the lever goes back to where the screen opened. */
export type MoveLever = (name: LeverName, figure: number | undefined) => void;

interface Trying {
  context: ReviewContext;
  moved: Trial['moved'];
  outcome: Outcome;
  move: MoveLever;
}

const TrialContext = createContext<Trying | null>(null);

interface Props {
  context: ReviewContext;
  start: Plan;
  children: ReactNode;
}

/** Holds the one trial that every panel shows. It sits above the screen, so that a move redraws only the panels. */
export function TrialProvider({ context, start, children }: Props) {
  const [moved, setMoved] = useState<Trial['moved']>({});
  const move = useCallback<MoveLever>((name, figure) => setMoved((all) => ({ ...all, [name]: figure })), []);
  const trying = useMemo(
    () => ({ context, moved, move, outcome: outcomeOf(context, { start, moved }) }),
    [context, start, moved, move],
  );
  return <TrialContext value={trying}>{children}</TrialContext>;
}

export function useTrial(): Trying {
  const trying = use(TrialContext);
  if (!trying) throw new Error('useTrial needs a TrialProvider');
  return trying;
}
