import { NavigationRouteContext } from 'expo-router/react-navigation';
import { use, useEffect, useSyncExternalStore } from 'react';

/** When each answer arrived that a screen shows but could not renew. */
const stale = new Set<{ screen: string | undefined; receivedAt: number }>();
const listeners = new Set<() => void>();

const notify = () => listeners.forEach((listener) => listener());

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const useScreen = () => use(NavigationRouteContext)?.key;

export function useReportStale(receivedAt: number | undefined): void {
  const screen = useScreen();
  useEffect(() => {
    if (receivedAt === undefined) return;
    const answer = { screen, receivedAt };
    stale.add(answer);
    notify();
    return () => {
      stale.delete(answer);
      notify();
    };
  }, [screen, receivedAt]);
}

/** When the oldest answer arrived that this screen could not renew, if there is one. */
export function useStaleSince(): number | undefined {
  const screen = useScreen();
  return useSyncExternalStore(subscribe, () => {
    const times = [...stale].filter((answer) => answer.screen === screen).map(({ receivedAt }) => receivedAt);
    return times.length > 0 ? Math.min(...times) : undefined;
  });
}
