import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface KeptAnswer {
  data: unknown;
  receivedAt: number;
  /** The server worked it out from the loans and the household, so it holds only as long as they do. */
  derived?: boolean;
}

export type Answers = Record<string, KeptAnswer>;

/** Room for every loan's page and all else; the oldest answer makes way. */
const MOST_ANSWERS = 100;

export const answerKey = (endpoint: string, arg?: unknown): string =>
  arg === undefined ? endpoint : `${endpoint}:${JSON.stringify(arg)}`;

/** Each query's last answer. RTK Query drops its own copy once no screen shows it, so it cannot serve offline. */
export const answersSlice = createSlice({
  name: 'answers',
  initialState: {} as Answers,
  reducers: {
    answerKept(answers, { payload: { key, ...answer } }: PayloadAction<KeptAnswer & { key: string }>) {
      delete answers[key];
      answers[key] = answer;
      for (const oldest of Object.keys(answers).slice(0, -MOST_ANSWERS)) delete answers[oldest];
    },
    factsChanged: (answers) =>
      Object.fromEntries(Object.entries(answers).filter(([, { derived }]) => !derived)),
  },
});

export const { answerKept, factsChanged } = answersSlice.actions;
