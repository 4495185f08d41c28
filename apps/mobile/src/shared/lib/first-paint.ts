import { type ReactNode, useSyncExternalStore } from 'react';

let painted = false;
const waiting = new Set<() => void>();

function subscribe(listener: () => void) {
  waiting.add(listener);
  return () => waiting.delete(listener);
}

function release() {
  painted = true;
  waiting.forEach((listener) => listener());
}

/** Called once the first screen has been rendered. A timer set in a frame fires after that frame's paint. */
export function awaitFirstPaint(): void {
  requestAnimationFrame(() => setTimeout(release));
  // A hidden tab gets no frames.
  setTimeout(release, 1000);
}

export const useFirstPaintDone = (): boolean => useSyncExternalStore(subscribe, () => painted);

/** Holds back, for the launch's first frame only, what the first screen can do without. */
export const AfterFirstPaint = ({ children }: { children: ReactNode }): ReactNode =>
  useFirstPaintDone() ? children : null;
