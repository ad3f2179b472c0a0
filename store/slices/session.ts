import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/types/session';

/** Why the guard was sent back to Sign-in. */
export type SignInNotice = 'sessionExpired' | 'tooManyCodeAttempts';

interface SessionState {
  current: Session | null;
  /** The email of a sign-in that waits for its one-time code. */
  challengeEmail: string | null;
  signInNotice: SignInNotice | null;
}

const initialState: SessionState = { current: null, challengeEmail: null, signInNotice: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signInSubmitted: () => initialState,
    codeRequested(state, { payload: email }: PayloadAction<string>) {
      state.challengeEmail = email;
    },
    codeAttemptsExhausted: () => ({
      ...initialState,
      signInNotice: 'tooManyCodeAttempts' as const,
    }),
    sessionStarted: (_state, { payload: session }: PayloadAction<Session>) => ({
      ...initialState,
      current: session,
    }),
    sessionEnded: (_state, { payload: signInNotice }: PayloadAction<SignInNotice | null>) => ({
      ...initialState,
      signInNotice,
    }),
  },
});

export const {
  signInSubmitted,
  codeRequested,
  codeAttemptsExhausted,
  sessionStarted,
  sessionEnded,
} = sessionSlice.actions;
