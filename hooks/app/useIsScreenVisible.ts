import { useIsFocused } from 'expo-router';

import { useIsForeground } from './useIsForeground';

/** Whether the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
