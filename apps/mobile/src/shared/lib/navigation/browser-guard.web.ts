import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

let holdBack: ((event: Event) => void) | undefined;

// On Back the router replaces its whole state and asks no screen, so this must listen before it does.
window.addEventListener('popstate', (event) => holdBack?.(event));

const askBeforeUnload = (event: Event) => event.preventDefault();

export function useBrowserGuard(active: boolean, ask: (proceed: () => void) => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      const { state } = history;
      const { href } = location;
      holdBack = (event) => {
        event.stopImmediatePropagation();
        history.pushState(state, '', href);
        ask(() => history.back());
      };
      window.addEventListener('beforeunload', askBeforeUnload);
      return () => {
        holdBack = undefined;
        window.removeEventListener('beforeunload', askBeforeUnload);
      };
    }, [active, ask]),
  );
}
