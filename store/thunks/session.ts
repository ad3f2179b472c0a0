import { isApiError } from '@/services/api/errors';
import { logFailure } from '@/services/logging';
import type { User } from '@/types/api';
import { decodeSessionToken, type SessionToken } from '@/utils/sessionToken';

import { getServerNowMs, selectUser } from '../selectors';
import { queueLoaded } from '../slices/checks';
import { serverTimeReceived } from '../slices/clock';
import { sessionEnded, sessionStarted, type SignInNotice } from '../slices/session';
import { shiftStarted } from '../slices/shift';
import type { AppThunk } from '../types';

/** Starts the session that the server has just issued, at the Event picker. */
export function startSession(token: string, user: User): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials, records }) => {
    // Records that outlived their token must not be restored with this one.
    records.user.save(null);
    records.shift.save(null);
    await credentials.saveSessionToken(token);
    const sessionToken = decodeSessionToken(token);
    dispatch(serverTimeReceived(sessionToken.issuedAtMs));
    dispatch(activateSession(sessionToken, user));
  };
}

/** Returns to the session and the shift of the last run. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials, records, history }) => {
    history.prune(getServerNowMs(getState()));

    const sessionToken = await credentials.getSessionToken();
    const user = records.user.load();
    if (!sessionToken || !user) return;

    const shift = records.shift.load();
    dispatch(activateSession(sessionToken, user));
    if (shift) dispatch(shiftStarted(shift));
    if (sessionToken.expiresAtMs <= getServerNowMs(getState())) dispatch(expireSession());
  };
}

/** Returns to Sign-in. The guard's pending checks and history stay stored. */
export function expireSession(): AppThunk {
  return endSession('sessionExpired');
}

/** Deletes everything of the guard's from the phone except the trust token. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, records, history }) => {
    const user = selectUser(getState());
    if (!user) return;

    // The request reads the session token now, and the phone signs out without waiting for it.
    const logoutRequest = api.logOut();
    dispatch(endSession(null));
    records.getCheckQueue(user.id).save(null);
    history.clear(user.id);

    await logoutRequest.catch((error: unknown) => {
      // Offline, the server's session lasts until it expires, but its token is deleted.
      if (!isApiError(error)) throw error;
    });
  };
}

function activateSession({ token, expiresAtMs }: SessionToken, user: User): AppThunk {
  return (dispatch, _getState, { records }) => {
    const queue = records.getCheckQueue(user.id).load();
    if (queue) dispatch(queueLoaded(queue));
    dispatch(sessionStarted({ token, user, expiresAtMs }));
  };
}

function endSession(notice: SignInNotice | null): AppThunk {
  return (dispatch, getState, { credentials, queryClient, duplicateReadFilter }) => {
    if (!getState().session.current) return;
    dispatch(sessionEnded(notice));
    queryClient.clear();
    duplicateReadFilter.clear();
    credentials.removeSessionToken().catch(logFailure('Removing the session token'));
  };
}
