import { createSlice, isFulfilled, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';

export type Answers = Record<string, { data: unknown; receivedAt: number }>;

/** Room for every loan's page and all else; the oldest answer makes way. */
const MOST_ANSWERS = 100;

export const answerKey = (endpoint: string, arg?: unknown): string =>
  arg === undefined ? endpoint : `${endpoint}:${JSON.stringify(arg)}`;

type QueryFulfilled = PayloadAction<
  unknown,
  string,
  { arg: { endpointName: string; originalArgs: unknown }; fulfilledTimeStamp: number }
>;

const isQueryFulfilled = (action: UnknownAction): action is QueryFulfilled =>
  isFulfilled(action) && action.type.startsWith(`${api.reducerPath}/executeQuery/`);

/** Each query's last answer. RTK Query drops its own copy once no screen shows it, so it cannot serve offline. */
export const answersSlice = createSlice({
  name: 'answers',
  initialState: {} as Answers,
  reducers: {
    answerForgotten(answers, { payload: key }: PayloadAction<string>) {
      delete answers[key];
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isQueryFulfilled, (answers, { payload, meta }) => {
      const key = answerKey(meta.arg.endpointName, meta.arg.originalArgs);
      delete answers[key];
      answers[key] = { data: payload, receivedAt: meta.fulfilledTimeStamp };
      for (const oldest of Object.keys(answers).slice(0, -MOST_ANSWERS)) delete answers[oldest];
    }),
});

export const { answerForgotten } = answersSlice.actions;
