import type { Overview, User } from '@mortgage-review/core';
import {
  type Dispatch,
  isFulfilled,
  type Middleware,
  type PayloadAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import { answerKept, answerKey, type Answers, factsChanged } from './answers';
import { api } from './api';
import { DERIVED_TAGS } from './tags';

interface State {
  answers: Answers;
  api: ReturnType<typeof api.reducer>;
}

type QueryFulfilled = PayloadAction<
  unknown,
  string,
  {
    arg: { endpointName: string; originalArgs: unknown; queryCacheKey: QueryCacheKey };
    fulfilledTimeStamp: number;
  }
>;

const isQueryFulfilled = (action: unknown): action is QueryFulfilled =>
  isFulfilled(action) && action.type.startsWith(`${api.reducerPath}/executeQuery/`);

/** The pages of an infinite query, which would fill the disk. */
const isPaged = (data: unknown) => data instanceof Object && 'pageParams' in data;

const keptOverview = ({ answers }: State) => answers.getOverview?.data as Overview | undefined;

/** Makes a change, and drops what was worked out from the loans and the household if it altered them. */
function droppingDerived(dispatch: Dispatch, getState: () => State, change: () => void): boolean {
  const before = keptOverview(getState());
  change();
  const after = keptOverview(getState());
  const factsOf = ({ loans, household }: Overview) => JSON.stringify([loans, household]);
  const differ = Boolean(before && after && before !== after && factsOf(before) !== factsOf(after));
  if (differ) dispatch(factsChanged());
  return differ;
}

/** Keeps each query's answer on the device, and never an old one beside new facts. */
export const keepAnswers: Middleware<object, State> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (!isQueryFulfilled(action) || isPaged(action.payload)) return result;

    const { arg, fulfilledTimeStamp: receivedAt } = action.meta;
    const tags = getState().api.provided.keys[arg.queryCacheKey];
    const key = answerKey(arg.endpointName, arg.originalArgs);
    const derived = DERIVED_TAGS.some((tag) => tags?.some(({ type }) => type === tag));
    const keep = () => dispatch(answerKept({ key, data: action.payload, receivedAt, derived }));
    if (droppingDerived(dispatch, getState, keep)) dispatch(api.util.invalidateTags([...DERIVED_TAGS]));
    return result;
  };

interface Amendable {
  getOverview: Overview;
  getProfile: User;
}

type AnyDispatch = ThunkDispatch<Pick<State, 'api'>, unknown, UnknownAction>;

/** Lays what the server has just confirmed over an answer, which keeps its age. */
export const amendAnswer =
  <Key extends keyof Amendable>(key: Key, amend: (data: Amendable[Key]) => Amendable[Key]) =>
  (dispatch: AnyDispatch, getState: () => unknown) => {
    const state = getState as () => State;
    const kept = state().answers[key];
    if (!kept) return;
    const data = amend(kept.data as Amendable[Key]);
    dispatch(
      api.util.patchQueryData<keyof Amendable>(key, undefined, [{ op: 'replace', path: [], value: data }]),
    );
    droppingDerived(dispatch, state, () => dispatch(answerKept({ ...kept, key, data })));
  };

type Facts = Pick<Overview, 'loans' | 'household'>;

export const amendOverview = (amend: (overview: Overview) => Partial<Facts>) =>
  amendAnswer('getOverview', (overview) => ({ ...overview, ...amend(overview) }));

/** For a mutation's `onQueryStarted`: what was saved shows at once, and stays if the next fetch fails. */
export const showAsSaved =
  <Arg, Result>(amend: (overview: Overview, saved: Result, sent: Arg) => Partial<Facts>) =>
  (sent: Arg, call: { dispatch: AnyDispatch; queryFulfilled: Promise<{ data: Result }> }): Promise<void> =>
    call.queryFulfilled.then(
      ({ data }) => call.dispatch(amendOverview((overview) => amend(overview, data, sent))),
      // The screen that saves shows the failure.
      () => undefined,
    );
