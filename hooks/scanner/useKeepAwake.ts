import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/services';
import { logFailure } from '@/services/logging';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices().device;

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate().catch(logFailure('Activating keep-awake'));
      return () => void keepAwake.deactivate().catch(logFailure('Deactivating keep-awake'));
    }, [keepAwake]),
  );
}
