import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { currentLanguage } from '../i18n';
import { sessionEnded, sessionSlice } from '../session';
import { apiUrl } from './address';
import { isUnreachable } from './failure';
import { offlineChanged, offlineSlice } from './reachability';

/** A slower answer counts as none. An endpoint that waits for a bank sets a `timeout` of its own. */
const TIMEOUT_MS = { query: 6000, mutation: 12_000 };

interface State {
  [sessionSlice.reducerPath]: ReturnType<typeof sessionSlice.reducer>;
  [offlineSlice.reducerPath]: boolean;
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

  // Whoever is signed in now must neither see this answer nor be signed out by it.
  if (state().session.token !== token) return { error: { status: 'CUSTOM_ERROR', error: 'Session changed' } };
  if (call.signal.aborted) return result;

  const offline = isUnreachable(result.error);
  if (offline !== state().offline) call.dispatch(offlineChanged(offline));
  if (token && result.error?.status === 401) call.dispatch(sessionEnded());
  return result;
};
