import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { hintExpired, hintShown, type ScanHint } from './slices/scan';

const HINT_DURATIONS_MS: Record<ScanHint, number> = {
  duplicateRead: 1500,
  multipleCodes: 1500,
  scanAgain: 6000,
};

/** Clears a scan hint once it has not been shown again for its duration. */
export function createHintExpiryMiddleware(): Middleware {
  const listenerMiddleware = createListenerMiddleware();
  listenerMiddleware.startListening({
    actionCreator: hintShown,
    async effect({ payload: hint }, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(HINT_DURATIONS_MS[hint]);
      dispatch(hintExpired());
    },
  });
  return listenerMiddleware.middleware;
}
