import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_RESEND_COOLDOWN_MS } from '@/constants/timing';
import { useTranslator } from '@/context/translator';
import { getProblemCode, NoAnswerError, ProblemError } from '@/services/api/errors';
import { useAppDispatch } from '@/store/hooks';
import { resendCode, confirmCode } from '@/store/thunks/signIn';
import { CODE_LENGTH, extractCodeDigits } from '@/utils/formSchemas';
import type { Translator } from '@/utils/i18n';

import { getSignInErrorKey } from './signInMessages';
import { useCooldown } from './useCooldown';
import { useServerReachability } from './useServerReachability';

export interface CodeEntry {
  code: string;
  /** Submits on the last digit. */
  changeCode(text: string): void;
  submit(): void;
  resend(): void;
  isSubmitting: boolean;
  /** The code is complete, and the request that sent it got no answer. */
  canSubmitAgain: boolean;
  isResending: boolean;
  isResent: boolean;
  isExpired: boolean;
  isReachable: boolean;
  cooldownSeconds: number;
  errorMessage: string | null;
}

export function useCodeEntry(email: string): CodeEntry {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { isReachable, reportError } = useServerReachability();
  const cooldown = useCooldown(CODE_RESEND_COOLDOWN_MS);
  const [code, setCode] = useState('');

  const submission = useMutation({
    mutationFn: (digits: string) => dispatch(confirmCode(email, digits)),
    onError(error) {
      reportError(error);
      if (!(error instanceof NoAnswerError)) setCode('');
    },
  });

  const resending = useMutation({
    mutationFn: () => dispatch(resendCode()),
    onSuccess() {
      setCode('');
      cooldown.restart(CODE_RESEND_COOLDOWN_MS);
    },
    onError(error) {
      reportError(error);
      if (error instanceof ProblemError && error.problem.code === 'RESEND_COOLDOWN') {
        cooldown.restart((error.retryAfterSeconds ?? 0) * 1000);
      }
    },
  });

  function submitDigits(digits: string): void {
    resending.reset();
    submission.mutate(digits);
  }

  const error = submission.error ?? resending.error;
  return {
    code,
    changeCode(text) {
      const digits = extractCodeDigits(text);
      if (submission.isPending || digits === code) return;
      setCode(digits);
      if (digits.length === CODE_LENGTH) submitDigits(digits);
    },
    submit: () => submitDigits(code),
    resend() {
      submission.reset();
      resending.mutate();
    },
    isSubmitting: submission.isPending,
    canSubmitAgain: code.length === CODE_LENGTH && submission.isError,
    isResending: resending.isPending,
    isResent: resending.isSuccess,
    isExpired: getProblemCode(error) === 'CODE_EXPIRED',
    isReachable,
    cooldownSeconds: cooldown.remainingSeconds,
    errorMessage: formatCodeError(error, translator),
  };
}

function formatCodeError(error: Error | null, { t }: Translator): string | null {
  if (error instanceof ProblemError && error.problem.code === 'WRONG_CODE') {
    return t('code.wrong', { count: error.problem.remainingAttempts ?? 0 });
  }
  // The countdown on the Resend link already says how long to wait.
  if (getProblemCode(error) === 'RESEND_COOLDOWN') return null;
  const errorKey = getSignInErrorKey(error);
  return errorKey && t(errorKey);
}
