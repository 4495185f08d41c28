import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted } from './slice';

export interface AwaitedCode {
  /** Kept here and not in the page's address, which browsers and proxies record. */
  email: string;
  sentAt: number;
}

const VALID_MS = 10 * 60_000;

export const hasLapsed = ({ sentAt }: AwaitedCode): boolean => Date.now() - sentAt > VALID_MS;

/** Kept on the device, since the system may end the app while the user reads the mail. */
export const awaitedCodeSlice = createSlice({
  name: 'awaitedCode',
  initialState: null as AwaitedCode | null,
  reducers: {
    codeSent: (_, { payload }: PayloadAction<AwaitedCode>) => payload,
  },
  extraReducers: (builder) => builder.addCase(sessionStarted, () => null),
});

export const { codeSent } = awaitedCodeSlice.actions;
