import { useMutation } from '@tanstack/react-query';

import { logFailure } from '@/services/logging';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentCheckCount } from '@/store/selectors';
import { resendPendingChecks } from '@/store/thunks/checks';
import { signOut } from '@/store/thunks/session';

interface SignOut {
  /** Tries to send the pending checks, then asks for confirmation. */
  request(): void;
  confirm(): void;
  cancel(): void;
  isSending: boolean;
  isConfirming: boolean;
  unsentCheckCount: number;
}

export function useSignOut(): SignOut {
  const dispatch = useAppDispatch();
  const resending = useMutation({ mutationFn: () => dispatch(resendPendingChecks()) });

  return {
    request: () => resending.mutate(),
    confirm() {
      dispatch(signOut()).catch(logFailure('Signing out'));
    },
    cancel: resending.reset,
    isSending: resending.isPending,
    isConfirming: resending.isSuccess || resending.isError,
    unsentCheckCount: useAppSelector(selectUnsentCheckCount),
  };
}
