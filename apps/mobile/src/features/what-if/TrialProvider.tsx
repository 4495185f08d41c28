import {
  type ComponentType,
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';

import type { Reviewed } from '@/shared/lib/review';

import type { EditTrial, Trial, TrialProps } from './trial';

/** Drawing them all takes a slow phone more than a frame, so during a drag each move redraws one of them. */
const RESULTS = ['summary', 'table', 'curves'] as const;
const PAUSE_MS = 50;

type Result = (typeof RESULTS)[number];

interface TrialState extends TrialProps {
  edit: EditTrial;
  /** The trial that each result shows. All have the latest once the finger pauses. */
  shown: Record<Result, Trial>;
}

const TrialContext = createContext<TrialState | null>(null);

const settled = (trial: Trial) => ({
  trial,
  shown: { summary: trial, table: trial, curves: trial },
  moves: 0,
});

interface Props {
  reviewed: Reviewed;
  start: Trial;
  children: ReactNode;
}

/** Holds the trial above the screen, so that a moving slider redraws only the parts that show figures. */
export function TrialProvider({ reviewed, start, children }: Props) {
  const [{ trial, shown, moves }, setState] = useState(() => settled(start));

  const edit = useCallback<EditTrial>((change) => {
    setState((state) => {
      const next = change(state.trial);
      const turn = RESULTS[state.moves % RESULTS.length] ?? 'summary';
      return { trial: next, shown: { ...state.shown, [turn]: next }, moves: state.moves + 1 };
    });
  }, []);

  useEffect(() => {
    if (moves === 0) return;
    const pause = setTimeout(() => setState((state) => settled(state.trial)), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [moves]);

  return <TrialContext value={{ reviewed, trial, shown, edit }}>{children}</TrialContext>;
}

export function useTrial(): TrialState {
  const state = use(TrialContext);
  if (!state) throw new Error('useTrial needs a TrialProvider');
  return state;
}

/** `view` must be memoized, so that it rests between its turns. */
export function InTurn({ result, view: View }: { result: Result; view: ComponentType<TrialProps> }) {
  const { reviewed, shown } = useTrial();
  return <View reviewed={reviewed} trial={shown[result]} />;
}
