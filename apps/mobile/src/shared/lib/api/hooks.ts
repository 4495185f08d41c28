import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import { useFirstPaintDone } from '../first-paint';
import { answerKey, type Answers } from './answers';
import { api } from './api';
import { isTemporary } from './failure';
import type { request } from './request';
import { useReportStale } from './staleness';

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

function useKeptQuery<Data, Arg>(endpoint: QueryEndpoint<Data, Arg>, arg?: Arg): Answer<Data> {
  const kept = useKept(answerKey(endpoint.name, arg));
  // Starting a request renders the screen again, so at launch the kept answer is painted first.
  const skip = !useFirstPaintDone() && kept !== undefined;
  const { currentData, isFetching, error, refetch } = endpoint.useQuery(arg as Arg, { skip });
  const offline = useOffline();
  // An answer that is no longer kept was worked out from other facts, though RTK Query may still hold it.
  const data = kept && (currentData ?? (kept.data as Data));
  const isLoading = data === undefined && !error;
  return { data, receivedAt: kept?.receivedAt, isLoading, isFetching, error, offline, refetch };
}

/** A query that also works offline and straight after launch. The screen's banner says when it is old. */
export function useAnswer<Data, Arg>(endpoint: QueryEndpoint<Data, Arg>, arg?: Arg): Answer<Data> {
  const answer = useKeptQuery(endpoint, arg);
  useReportStale(answer.offline || isTemporary(answer.error) ? answer.receivedAt : undefined);
  return answer;
}

export const useOverview = () => useAnswer(api.endpoints.getOverview);
export const useProfile = () => useAnswer(api.endpoints.getProfile);
export const useServerInfo = () => useKeptQuery(api.endpoints.getInfo);

/** Fetches again all that is on screen. */
export const refetchShown = api.internalActions.onOnline;
