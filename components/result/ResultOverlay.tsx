import type { ReactElement } from 'react';

import { useRaisedBrightness } from '@/hooks/scanner/useRaisedBrightness';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { closeResult, retryVerification } from '@/store/thunks/scan';

import { AllowResult } from './AllowResult';
import { DenyResult } from './DenyResult';
import { UnverifiedResult } from './UnverifiedResult';

export function ResultOverlay({ timezone }: { timezone: string }): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector((state) => state.scan.step);
  const close = (): void => dispatch(closeResult());
  useRaisedBrightness();

  if (step.phase !== 'answered') {
    return (
      <UnverifiedResult
        isRetrying={step.phase === 'retrying'}
        onRetry={() => void dispatch(retryVerification())}
        onClose={close}
      />
    );
  }

  const { response } = step;
  const Result = response.verdict === 'ALLOW' ? AllowResult : DenyResult;
  return <Result key={response.checkId} response={response} timezone={timezone} onClose={close} />;
}
