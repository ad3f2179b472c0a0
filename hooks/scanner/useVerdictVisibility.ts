import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/app/useIsForeground';
import { useAndroidBack } from '@/hooks/ui/useAndroidBack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsResultOpen, selectIsVerifying } from '@/store/selectors';
import { interruptVerification } from '@/store/thunks/scan';

/** Makes sure that a Result opens only where the guard can see it. */
export function useVerdictVisibility(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isResultOpen = useAppSelector(selectIsResultOpen);

  // Back would leave the app before the verdict shows.
  useAndroidBack(null, useAppSelector(selectIsVerifying));

  useEffect(() => {
    if (!isForeground) dispatch(interruptVerification());
  }, [isForeground, dispatch]);

  // A link, or a press that began before the read, can put another screen over the Scanner.
  useEffect(() => {
    if (isResultOpen && !isFocused) router.dismissTo('/');
  }, [isResultOpen, isFocused]);
}
