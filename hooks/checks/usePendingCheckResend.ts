import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { resendPendingChecks } from '@/store/thunks/checks';

const MIN_RESEND_DELAY_MS = 2000;
const MAX_RESEND_DELAY_MS = 30_000;

/** Resends the queue on sign-in, foreground and reconnect, and on a backoff timer. */
export function usePendingCheckResend(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isSocketConnected = useAppSelector((state) => state.realtime.isConnected);
  const hasPendingChecks = useAppSelector((state) => state.checks.queue.pending.length > 0);
  const delayMsRef = useRef(MIN_RESEND_DELAY_MS);

  const {
    mutate: resend,
    submittedAt,
    isPending,
  } = useMutation({
    mutationFn: () => dispatch(resendPendingChecks()),
    onSettled(isAnswered) {
      delayMsRef.current = isAnswered
        ? MIN_RESEND_DELAY_MS
        : Math.min(delayMsRef.current * 2, MAX_RESEND_DELAY_MS);
    },
  });

  useEffect(() => {
    if (isOnline && isForeground) resend();
  }, [isOnline, isForeground, resend]);

  useEffect(() => {
    if (isSocketConnected) resend();
  }, [isSocketConnected, resend]);

  useEffect(() => {
    if (!hasPendingChecks) delayMsRef.current = MIN_RESEND_DELAY_MS;
    if (!hasPendingChecks || isPending) return;
    const timer = setTimeout(() => resend(), delayMsRef.current);
    return () => clearTimeout(timer);
    // A resend can start and settle between two renders, which only `submittedAt` shows.
  }, [hasPendingChecks, isPending, submittedAt, resend]);
}
