import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Session {
  token: string | null;
  /** A sign-in with nothing to score goes on to Connect Bank. */
  isNewcomer: boolean;
  /** Kept here and not in the page's address, which browsers and proxies record. */
  codeSentTo?: string;
}

const signedOut: Session = { token: null, isNewcomer: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOut,
  reducers: {
    codeSent(session, { payload: email }: PayloadAction<string>) {
      session.codeSentTo = email;
    },
    sessionStarted: (_, { payload }: PayloadAction<{ token: string; isNewcomer: boolean }>) => payload,
    sessionEnded: () => signedOut,
    newcomerGuided(session) {
      session.isNewcomer = false;
    },
  },
});

export const { codeSent, sessionStarted, sessionEnded, newcomerGuided } = sessionSlice.actions;
