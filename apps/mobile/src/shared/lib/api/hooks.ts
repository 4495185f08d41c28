import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import { useFirstPaintDone } from '../first-paint';
import { answerKey, type Answers } from './answers';
import { api } from './api';
import type { request } from './request';

export interface Answer<Data> {
  /** The newest answer: this run's, or else the one kept on the device. */
  data: Data | undefined;
  /** When `data` arrived, in milliseconds. */
  receivedAt: number | undefined;
  /** There is nothing to show yet, and no failure either. */
  isLoading: boolean;
  isFetching: boolean;
  /** The latest attempt's failure. `data` is kept. */
  error: unknown;
  offline: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryEndpoint<Data, Arg> {
  name: string;
  useQuery: TypedUseQuery<Data, Arg, typeof request>;
  Types: { ResultType: Data; QueryArg: Arg };
}

const useKept = (key: string) => useSelector(({ answers }: { answers: Answers }) => answers[key]);

export const useOffline = (): boolean => useSelector(({ offline }: { offline: boolean }) => offline);

/** A query that also works offline and straight after launch. */
export function useAnswer<Data, Arg>(endpoint: QueryEndpoint<Data, Arg>, arg?: Arg): Answer<Data> {
  const kept = useKept(answerKey(endpoint.name, arg));
  // Starting a request renders the screen again, so at launch the kept answer is painted first.
  const skip = !useFirstPaintDone() && kept !== undefined;
  const { currentData, isFetching, error, refetch } = endpoint.useQuery(arg as Arg, { skip });
  const offline = useOffline();
  const data = currentData ?? (kept?.data as Data | undefined);
  const isLoading = data === undefined && !error;
  return { data, receivedAt: kept?.receivedAt, isLoading, isFetching, error, offline, refetch };
}

export const useOverview = () => useAnswer(api.endpoints.getOverview);
export const useProfile = () => useAnswer(api.endpoints.getProfile);
export const useServerInfo = () => useAnswer(api.endpoints.getInfo);

export const useLastUpdated = (): number | undefined => useKept(api.endpoints.getOverview.name)?.receivedAt;
