import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useBrowserGuard(active: boolean, ask: (proceed: () => void) => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!active) return;
      const { state } = history;
      const { href } = location;

      // On Back the router replaces its whole state and asks no screen, so it must not hear of it yet.
      function holdBack(event: Event) {
        event.stopImmediatePropagation();
        history.pushState(state, '', href);
        ask(() => history.back());
      }

      const listening = new AbortController();
      const options = { capture: true, signal: listening.signal };
      window.addEventListener('popstate', holdBack, options);
      window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
      return () => listening.abort();
    }, [active, ask]),
  );
}
