import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

import { logFailure } from '@/services/logging';
import type { InputMethod } from '@/types/api';
import type { LocalCheck } from '@/types/checks';
import type { ActiveShift } from '@/types/session';
import { findReusableCheck, isVerdictStale } from '@/utils/checks';

import { getServerNowMs, selectShift } from '../selectors';
import { verdictSeen } from '../slices/checks';
import {
  hintShown,
  retryStarted,
  scanEnded,
  verdictShown,
  verificationStarted,
  verificationUnanswered,
} from '../slices/scan';
import type { AppThunk } from '../types';
import { sendCheck } from './checks';
import { playFeedback } from './feedback';

/** Takes one token, read or typed, to its Result. */
export function verifyToken(token: string, inputMethod: InputMethod): AppThunk<Promise<void>> {
  return async (dispatch, getState, { duplicateReadFilter }) => {
    const shift = selectShift(getState());
    if (!shift) return;

    duplicateReadFilter.startWindow(token);
    dispatch(verificationStarted());
    const { step } = getState().scan;
    try {
      const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
      if (getState().scan.step !== step) return;

      const nowMs = getServerNowMs(getState());
      const check =
        findReusableCheck(getState().checks.queue, { shiftId: shift.id, tokenHash }, nowMs) ??
        createCheck(shift, tokenHash, inputMethod, nowMs);
      await dispatch(sendCheckAndShowResult(check));
    } catch (error) {
      logFailure('Verifying a pass')(error);
      dispatch(requestRescan());
    }
  };
}

export function retryVerification(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { step } = getState().scan;
    if (step.phase !== 'unanswered') return;

    dispatch(retryStarted());
    await dispatch(sendCheckAndShowResult(step.check));
  };
}

/** The answer on its way stays unseen, so scanning the pass again shows it and counts it once. */
export function interruptVerification(): AppThunk {
  return (dispatch, getState, { duplicateReadFilter }) => {
    const { phase } = getState().scan.step;
    if (phase !== 'verifying' && phase !== 'retrying') return;

    duplicateReadFilter.clear();
    dispatch(requestRescan());
  };
}

export function closeResult(): AppThunk {
  return (dispatch, _getState, { duplicateReadFilter }) => {
    duplicateReadFilter.restartLastWindow();
    dispatch(scanEnded());
  };
}

function sendCheckAndShowResult(check: LocalCheck): AppThunk<Promise<void>> {
  return async (dispatch, getState, { duplicateReadFilter }) => {
    const { step } = getState().scan;
    const outcome = await dispatch(sendCheck(check));
    // The guard has moved on, so this answer must not open a Result.
    if (getState().scan.step !== step) return;

    if (outcome.kind === 'unanswered') {
      dispatch(verificationUnanswered(check));
      dispatch(playFeedback('error'));
    } else if (outcome.kind === 'rejected') {
      dispatch(requestRescan());
    } else if (
      isVerdictStale(outcome.response.checkedAt, Date.parse(outcome.response.serverTime))
    ) {
      // The guard is about to show this pass again, and that read is no duplicate.
      duplicateReadFilter.clear();
      dispatch(requestRescan());
    } else {
      dispatch(verdictShown(outcome.response));
      dispatch(verdictSeen(check.id));
      dispatch(playFeedback(outcome.response.verdict === 'ALLOW' ? 'allow' : 'deny'));
    }
  };
}

function requestRescan(): AppThunk {
  return (dispatch) => {
    dispatch(scanEnded());
    dispatch(hintShown('scanAgain'));
    dispatch(playFeedback('error'));
  };
}

function createCheck(
  shift: ActiveShift,
  tokenHash: string,
  inputMethod: InputMethod,
  nowMs: number,
): LocalCheck {
  return {
    id: createUuid(),
    shiftId: shift.id,
    eventId: shift.event.id,
    zoneId: shift.zone.id,
    zoneName: shift.zone.name,
    timezone: shift.event.timezone,
    tokenHash,
    inputMethod,
    scannedAt: new Date(nowMs).toISOString(),
  };
}
