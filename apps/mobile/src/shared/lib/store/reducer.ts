import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { answersSlice, api, offlineSlice } from '../api';
import { awaitedCodeSlice, lostDeletionSlice, sessionEnded, sessionSlice } from '../session';
import { signingSlice } from './signing';

/** Kept on the device between launches, until the session ends. */
export const KEPT_SLICES = [answersSlice, signingSlice, awaitedCodeSlice, lostDeletionSlice] as const;

const slices = combineSlices(api, sessionSlice, offlineSlice, ...KEPT_SLICES);

export type StoreState = ReturnType<typeof slices>;

export const rootReducer = (state: StoreState | undefined, action: UnknownAction): StoreState =>
  slices(sessionEnded.match(action) && state ? { api: state.api } : state, action);
