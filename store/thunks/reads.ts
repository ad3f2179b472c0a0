import { hintShown, type ScanHint } from '../slices/scan';
import type { AppThunk } from '../types';
import { playFeedback } from './feedback';
import { closeResult, verifyToken } from './scan';

/** The camera reads a code on every frame, so a read that cannot be verified now is dropped. */
export function handleCameraFrame(codes: string[]): AppThunk {
  return (dispatch, getState, { duplicateReadFilter }) => {
    const tokens = [...new Set(codes.map((code) => code.trim()))];
    const [newToken] = tokens.filter((token) => !duplicateReadFilter.recordRead(token));
    const { step, hint } = getState().scan;
    if (tokens.length === 0 || step.phase !== 'ready') return;

    if (tokens.length > 1) dispatch(hintShown('multipleCodes'));
    else if (newToken !== undefined) void dispatch(verifyToken(newToken, 'camera'));
    else if (hint !== 'scanAgain') dispatch(hintShown('duplicateRead'));
  };
}

/** A hardware scanner reads a code once, so a read that is not verified is always reported. */
export function handleHardwareRead(text: string): AppThunk {
  return (dispatch, getState, { duplicateReadFilter }) => {
    const token = text.trim();
    // A CR LF suffix submits twice, the second time with no new text.
    if (token === '') return;

    const { step } = getState().scan;
    const isAllowShown = step.phase === 'answered' && step.response.verdict === 'ALLOW';
    const isDuplicate = duplicateReadFilter.recordRead(token);

    if (step.phase !== 'ready' && !isAllowShown) {
      dispatch(reportDroppedRead('scanAgain'));
    } else if (isDuplicate) {
      dispatch(reportDroppedRead('duplicateRead'));
    } else {
      if (isAllowShown) dispatch(closeResult());
      void dispatch(verifyToken(token, 'camera'));
    }
  };
}

function reportDroppedRead(hint: ScanHint): AppThunk {
  return (dispatch) => {
    dispatch(hintShown(hint));
    dispatch(playFeedback('error'));
  };
}
