import { useEffect } from 'react';

import { useServerNow } from '@/hooks/app/useServerNow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { expireSession } from '@/store/thunks/session';

/** Returns to Sign-in when the token expires, before a request can fail. */
export function useSessionExpiry(): void {
  const dispatch = useAppDispatch();
  const expiresAtMs = useAppSelector((state) => state.session.current?.expiresAtMs ?? Infinity);
  const isExpired = useServerNow((nowMs) => nowMs >= expiresAtMs);

  useEffect(() => {
    if (isExpired) dispatch(expireSession());
  }, [isExpired, dispatch]);
}
