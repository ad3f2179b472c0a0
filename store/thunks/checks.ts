import { getProblemCode, isApiError } from '@/services/api/errors';
import { queryKeys } from '@/services/api/queryKeys';
import type { ProblemCode, VerdictResponse } from '@/types/api';
import type { LocalCheck } from '@/types/checks';
import { createConfirmedCheck } from '@/utils/checks';

import { checkAnswered, checkRejected, checkSent, checkUnanswered } from '../slices/checks';
import { serverTimeReceived } from '../slices/clock';
import { totalsReceived } from '../slices/shift';
import type { AppThunk } from '../types';
import { handleShiftAccessLoss } from './shift';

/** Sending the same check again cannot change these answers. */
const FINAL_REJECTION_CODES: ProblemCode[] = [
  'VALIDATION_FAILED',
  'OUT_OF_SCOPE',
  'CHECK_CONFLICT',
];

type SendOutcome =
  { kind: 'answered'; response: VerdictResponse } | { kind: 'unanswered' } | { kind: 'rejected' };

/** Queues a check, sends it and records the answer. The first attempt and every resend use this. */
export function sendCheck(check: LocalCheck): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState, { api }) => {
    const session = getState().session.current;
    dispatch(checkSent(check));

    const answer = await api
      .verifyPass({
        checkId: check.id,
        shiftId: check.shiftId,
        eventId: check.eventId,
        zoneId: check.zoneId,
        tokenHash: check.tokenHash,
        inputMethod: check.inputMethod,
        scannedAt: check.scannedAt,
      })
      .catch((error: unknown) => {
        if (isApiError(error)) return error;
        throw error;
      });

    // After the session has ended, the check waits in its own guard's stored queue.
    if (!session || getState().session.current !== session) return { kind: 'unanswered' };
    if (isApiError(answer)) return dispatch(recordFailure(check, answer));

    dispatch(recordVerdict(session.user.id, check, answer));
    return { kind: 'answered', response: answer };
  };
}

/** Stops at the first check that gets no answer, and resolves to whether none did. */
export function resendPendingChecks(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    for (const { id } of getState().checks.queue.pending) {
      // A scan or a Retry may have taken the check over since the loop began.
      const check = getState().checks.queue.pending.find((candidate) => candidate.id === id);
      if (!check || check.syncState === 'sent') continue;

      const outcome = await dispatch(sendCheck(check));
      if (outcome.kind === 'unanswered') return false;
    }
    return true;
  };
}

function recordVerdict(userId: string, check: LocalCheck, response: VerdictResponse): AppThunk {
  return (dispatch, _getState, { history, queryClient }) => {
    history.save(userId, createConfirmedCheck(check, response), check.timezone);
    dispatch(serverTimeReceived(Date.parse(response.serverTime)));
    dispatch(totalsReceived(response.totals));
    dispatch(checkAnswered(response));
    void queryClient.invalidateQueries({ queryKey: queryKeys.localChecks });
  };
}

function recordFailure(check: LocalCheck, error: Error): AppThunk<SendOutcome> {
  return (dispatch) => {
    const code = getProblemCode(error);
    if (!code || !FINAL_REJECTION_CODES.includes(code)) {
      dispatch(checkUnanswered(check.id));
      return { kind: 'unanswered' };
    }
    dispatch(checkRejected(check.id));
    if (code === 'OUT_OF_SCOPE') dispatch(handleShiftAccessLoss(check.shiftId));
    return { kind: 'rejected' };
  };
}
