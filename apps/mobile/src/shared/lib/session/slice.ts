import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * Why a session ended, when Welcome must say so. `interrupted` is `expired` met by a save or a deletion, which was
 * then not made.
 */
export type Farewell = 'expired' | 'interrupted' | 'signedOutEverywhere' | 'deleted' | 'probablyDeleted';

interface Session {
  token: string | null;
  /** A sign-in with nothing to score goes on to Connect Bank. */
  isNewcomer: boolean;
  farewell?: Farewell;
}

const signedOut: Session = { token: null, isNewcomer: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOut,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<{ token: string; isNewcomer: boolean }>) => payload,
    sessionEnded: (_, { payload: farewell }: PayloadAction<Farewell | undefined>) => ({
      ...signedOut,
      farewell,
    }),
    newcomerGuided(session) {
      session.isNewcomer = false;
    },
  },
});

export const { sessionStarted, sessionEnded, newcomerGuided } = sessionSlice.actions;
