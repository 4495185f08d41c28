import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { answerKept } from '../api/answers';

/** By then the server has deleted the account, if the request ever reached it. */
const SETTLED_MS = 120_000;

/** When the answer to deleting the account was lost. If the session then ends, the deletion went through. */
export const lostDeletionSlice = createSlice({
  name: 'lostDeletion',
  initialState: null as number | null,
  reducers: { deletionUnanswered: (_, { payload: lostAt }: PayloadAction<number>) => lostAt },
  extraReducers: (builder) =>
    builder.addCase(answerKept, (lostAt, { payload: { key, receivedAt } }) =>
      lostAt !== null && key === 'getOverview' && receivedAt > lostAt + SETTLED_MS ? null : lostAt,
    ),
});

export const { deletionUnanswered } = lostDeletionSlice.actions;
