import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { currentLanguage } from '../i18n';
import { lostDeletionSlice, sessionEnded, sessionSlice } from '../session';
import { apiUrl } from './address';
import { isUnreachable } from './failure';
import { offlineChanged, offlineSlice } from './reachability';

/** A slower answer counts as none. An endpoint that waits for a bank sets a `timeout` of its own. */
const TIMEOUT_MS = { query: 6000, mutation: 12_000 };

interface State {
  [sessionSlice.reducerPath]: ReturnType<typeof sessionSlice.reducer>;
  [offlineSlice.reducerPath]: boolean;
  [lostDeletionSlice.reducerPath]: number | null;
}

/** A gateway's error on any other route may be that route's alone. */
const VITAL_ENDPOINTS = ['getOverview', 'getInfo'];

/** Undefined when the answer tells nothing of the server as a whole. */
function meansOffline(error: FetchBaseQueryError | undefined, endpoint: string): boolean | undefined {
  if (!isUnreachable(error)) return false;
  const isSilence = error?.status === 'FETCH_ERROR' || error?.status === 'TIMEOUT_ERROR';
  return isSilence || VITAL_ENDPOINTS.includes(endpoint) || undefined;
}

export const request: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = async (args, call) => {
  const state = () => call.getState() as State;
  const { token } = state().session;

  const send = fetchBaseQuery({
    baseUrl: apiUrl(),
    timeout: TIMEOUT_MS[call.type],
    prepareHeaders(headers) {
      headers.set('Accept-Language', currentLanguage());
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  });
  const result = await send(args, call, {});

  const { session, offline, lostDeletion } = state();
  const isChange = call.type === 'mutation';
  const isRefused = token && result.error?.status === 401;

  if (session.token !== token) {
    // Another call found the session ended first, and the user has yet to hear what became of this one.
    if (isChange && session.farewell === 'expired') {
      if (isRefused) call.dispatch(sessionEnded('interrupted'));
      return result;
    }
    // Whoever is signed in now must neither see this answer nor be signed out by it.
    return { error: { status: 'CUSTOM_ERROR', error: 'Session changed' } };
  }
  if (call.signal.aborted) return result;

  const isOffline = meansOffline(result.error, call.endpoint) ?? offline;
  if (isOffline !== offline) call.dispatch(offlineChanged(isOffline));
  if (isRefused)
    call.dispatch(sessionEnded(lostDeletion ? 'probablyDeleted' : isChange ? 'interrupted' : 'expired'));
  return result;
};
