import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { logFailure } from '@/services/logging';

/** Raises the brightness while the component is mounted and the app is in the foreground. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices().device;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    brightness.raise().catch(logFailure('Raising the brightness'));
    return () => void brightness.restore().catch(logFailure('Restoring the brightness'));
  }, [brightness, isForeground]);
}
