import type { Bank, Signing, SigningStatus } from '@mortgage-review/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface BankSigning extends Signing, SigningStatus {
  bank: Bank;
}

/** Kept on the device, since the system may end the app while the user is away in BankID. */
export const signingSlice = createSlice({
  name: 'signing',
  initialState: null as BankSigning | null,
  reducers: {
    signingStarted: (_, { payload }: PayloadAction<BankSigning>) => payload,
    signingAnswered: (signing, { payload }: PayloadAction<SigningStatus & { id: string }>) =>
      signing?.id === payload.id && signing.status === 'pending'
        ? { ...signing, message: undefined, ...payload }
        : signing,
    signingForgotten: () => null,
  },
});

export const { signingStarted, signingAnswered, signingForgotten } = signingSlice.actions;
