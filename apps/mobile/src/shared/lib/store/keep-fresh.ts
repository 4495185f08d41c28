import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { ALL_TAGS, api, isTemporary, offlineChanged, refetchShown } from '../api';
import { onLanguageChange } from '../i18n';
import type { Store } from './open';
import type { StoreState } from './reducer';

const PAUSE_MS = { first: 2000, longest: 30_000 };

/** A query keeps its error until it succeeds, or until it is dropped because no screen shows it. */
const isInTrouble = ({ offline, api: { queries } }: StoreState) =>
  offline || Object.values(queries).some((query) => isTemporary(query?.error));

/** Tries again, with pauses that double, for as long as anything fails. */
function retryWhileInTrouble({ dispatch, getState, subscribe }: Store): () => void {
  let pause = PAUSE_MS.first;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retry() {
    timer = undefined;
    pause = Math.min(2 * pause, PAUSE_MS.longest);
    if (AppState.currentState !== 'background') dispatch(refetchShown());
  }

  const unsubscribe = subscribe(() => {
    if (isInTrouble(getState())) {
      timer ??= setTimeout(retry, pause);
    } else {
      clearTimeout(timer);
      timer = undefined;
      pause = PAUSE_MS.first;
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Fetches again when the network, the server or the user comes back. Returns a function that stops it. */
export function keepFresh(store: Store): () => void {
  const { dispatch, getState } = store;
  const stopRetrying = retryWhileInTrouble(store);
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) dispatch(offlineChanged(true));
    else if (isInTrouble(getState())) dispatch(refetchShown());
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') dispatch(api.internalActions.onFocus());
  });
  // The server words its messages and alerts in the language of the request.
  const stopListening = onLanguageChange(() => dispatch(api.util.invalidateTags([...ALL_TAGS])));

  return () => {
    stopRetrying();
    network.remove();
    foreground.remove();
    stopListening();
  };
}
