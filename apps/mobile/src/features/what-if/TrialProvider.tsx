import {
  type ComponentType,
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { ReviewContext } from '@/shared/lib/review';

import type { EditTrial, Trial, TrialProps } from './trial';

/** Drawing them all takes a slow phone more than a frame, so during a drag each move redraws one of them. */
const PANELS = ['levers', 'summary', 'table', 'curves'] as const;

/** A turn is followed by a rest this many times as long. That skips no move on a fast device. */
const REST_PER_RENDER = 3;

/** With no move for this long, every panel shows the latest trial. */
export const PAUSE_MS = 50;

type Panel = (typeof PANELS)[number];

interface TrialState {
  context: ReviewContext;
  edit: EditTrial;
  shown: Record<Panel, Trial>;
}

const TrialContext = createContext<TrialState | null>(null);

const settled = (trial: Trial) => ({
  trial,
  shown: { levers: trial, summary: trial, table: trial, curves: trial },
  turns: 0,
});

interface Props {
  context: ReviewContext;
  start: Trial;
  children: ReactNode;
}

/** Holds the trial above the screen, so that a moving slider redraws only the panels. */
export function TrialProvider({ context, start, children }: Props) {
  const [{ trial: latest, shown, turns }, setState] = useState(() => settled(start));
  const clock = useRef({ movedAt: 0, restsUntil: 0 });

  const edit = useCallback<EditTrial>((change) => {
    clock.current.movedAt = performance.now();
    const isResting = clock.current.movedAt < clock.current.restsUntil;
    setState((state) => {
      const trial = change(state.trial);
      if (isResting) return { ...state, trial };
      const panel = PANELS[state.turns % PANELS.length] ?? 'levers';
      return { trial, shown: { ...state.shown, [panel]: trial }, turns: state.turns + 1 };
    });
  }, []);

  useLayoutEffect(() => {
    const now = performance.now();
    clock.current.restsUntil = turns === 0 ? 0 : now + REST_PER_RENDER * (now - clock.current.movedAt);
  }, [turns]);

  useEffect(() => {
    if (PANELS.every((panel) => shown[panel] === latest)) return;
    const pause = setTimeout(() => setState((state) => settled(state.trial)), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [latest, shown]);

  return <TrialContext value={{ context, shown, edit }}>{children}</TrialContext>;
}

/** `view` must be memoized, so that it rests between its turns. */
export function InTurn({
  panel,
  view: View,
}: {
  panel: Panel;
  view: ComponentType<TrialProps & { edit: EditTrial }>;
}) {
  const state = use(TrialContext);
  return state && <View context={state.context} trial={state.shown[panel]} edit={state.edit} />;
}
