import type { User } from '@/types/api';
import type { Preferences } from '@/types/preferences';
import type { ActiveShift } from '@/types/session';

import type { RootState } from './rootReducer';

export const selectUser = (state: RootState): User | undefined => state.session.current?.user;

export const selectShift = (state: RootState): ActiveShift | null => state.shift.current;

export const selectPreferences = (state: RootState): Preferences => state.preferences;

export const selectIsVerifying = ({ scan }: RootState): boolean => scan.step.phase === 'verifying';

export const selectIsResultOpen = ({ scan }: RootState): boolean =>
  scan.step.phase !== 'ready' && scan.step.phase !== 'verifying';

/** Queued checks that the server is not known to have, without the one being verified now. */
export const selectUnsentCheckCount = ({ checks, scan }: RootState): number => {
  const unsentChecks = checks.queue.pending.filter((check) => check.syncState !== 'confirmed');
  const isVerifyingLastCheck =
    scan.step.phase === 'verifying' && checks.queue.pending.at(-1)?.syncState === 'sent';
  return unsentChecks.length - (isVerifyingLastCheck ? 1 : 0);
};

/** The current time by the server's clock, since the phone's may be wrong. */
export const getServerNowMs = (state: RootState): number => Date.now() + state.clock.offsetMs;
