import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { ALL_TAGS, api, offlineChanged } from '../api';
import { onLanguageChange } from '../i18n';
import type { Store } from './open';

const RETRY_MS = 4000;

/** Fetches again when the network, the server or the user comes back. Returns a function that stops it. */
export function keepFresh({ dispatch, getState, subscribe }: Store): () => void {
  function retry() {
    const { offline, session } = getState();
    if (!offline || AppState.currentState === 'background') return;
    dispatch(api.util.prefetch(session.token ? 'getOverview' : 'getInfo', undefined, { force: true }));
  }

  let wasOffline = getState().offline;
  const stopWatching = subscribe(() => {
    const isBack = wasOffline && !getState().offline;
    wasOffline = getState().offline;
    if (isBack) dispatch(api.internalActions.onOnline());
  });

  const timer = setInterval(retry, RETRY_MS);
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) dispatch(offlineChanged(true));
    else retry();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(api.internalActions.onFocus());
  });
  // The server words its messages and alerts in the language of the request.
  const stopListening = onLanguageChange(() => dispatch(api.util.invalidateTags([...ALL_TAGS])));

  return () => {
    stopWatching();
    clearInterval(timer);
    network.remove();
    foreground.remove();
    stopListening();
  };
}
