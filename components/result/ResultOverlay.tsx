import type { ReactElement } from 'react';

import { FontScaleLimit } from '@/context/fontScale';
import { useRaisedBrightness } from '@/hooks/scanner/useRaisedBrightness';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { closeResult, retryVerification } from '@/store/thunks/scan';

import { AllowResult } from './AllowResult';
import { DenyResult } from './DenyResult';
import { UnverifiedResult } from './UnverifiedResult';

/** A Result cannot scroll, so on a compact screen its text has no room to grow. */
export function ResultOverlay({ timezone }: { timezone: string }): ReactElement {
  const { isCompact } = useLayoutSize();
  useRaisedBrightness();
  return (
    <FontScaleLimit maxScale={isCompact ? 1 : Infinity}>
      <CurrentResult timezone={timezone} />
    </FontScaleLimit>
  );
}

function CurrentResult({ timezone }: { timezone: string }): ReactElement {
  const dispatch = useAppDispatch();
  const step = useAppSelector((state) => state.scan.step);
  const close = (): void => dispatch(closeResult());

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
