import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Session {
  token: string | null;
  /** A sign-in with nothing to score goes on to Connect Bank. */
  isNewcomer: boolean;
}

const signedOut: Session = { token: null, isNewcomer: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOut,
  reducers: {
    sessionStarted: (_, { payload }: PayloadAction<{ token: string; isNewcomer: boolean }>) => payload,
    sessionEnded: () => signedOut,
    newcomerGuided(session) {
      session.isNewcomer = false;
    },
  },
});

export const { sessionStarted, sessionEnded, newcomerGuided } = sessionSlice.actions;
