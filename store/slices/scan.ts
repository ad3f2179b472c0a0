import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { VerdictResponse } from '@/types/api';
import type { LocalCheck } from '@/types/checks';

import { sessionEnded } from './session';
import { shiftStarted, zoneAccessLost } from './shift';

/**
 * The states of a scan. `store/thunks/scan.ts` makes the transitions:
 *
 *   ready       → verifying                      a pass is read or typed
 *   verifying   → answered, unanswered or ready  a verdict, no answer, or no usable verdict
 *   unanswered  → retrying                       Retry
 *   retrying    → answered, unanswered or ready  as from verifying
 *   any Result  → ready                          the Result closes
 *
 * A change of session or shift resets the scan to ready.
 */
type ScanStep =
  | { phase: 'ready' }
  | { phase: 'verifying' }
  | { phase: 'answered'; response: VerdictResponse }
  | { phase: 'unanswered'; check: LocalCheck }
  | { phase: 'retrying' };

/** Tells the guard why a read gave no verdict. */
export type ScanHint = 'duplicateRead' | 'multipleCodes' | 'scanAgain';

interface ScanState {
  step: ScanStep;
  hint: ScanHint | null;
}

const initialState: ScanState = { step: { phase: 'ready' }, hint: null };

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    verificationStarted(state) {
      state.step = { phase: 'verifying' };
      state.hint = null;
    },
    retryStarted(state) {
      state.step = { phase: 'retrying' };
    },
    verdictShown(state, { payload: response }: PayloadAction<VerdictResponse>) {
      state.step = { phase: 'answered', response };
    },
    verificationUnanswered(state, { payload: check }: PayloadAction<LocalCheck>) {
      state.step = { phase: 'unanswered', check };
    },
    scanEnded(state) {
      state.step = { phase: 'ready' };
    },
    hintShown(state, { payload: hint }: PayloadAction<ScanHint>) {
      state.hint = hint;
    },
    hintExpired(state) {
      state.hint = null;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionEnded, shiftStarted, zoneAccessLost), () => initialState),
});

export const {
  verificationStarted,
  retryStarted,
  verdictShown,
  verificationUnanswered,
  scanEnded,
  hintShown,
  hintExpired,
} = scanSlice.actions;
