import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { useIsScreenVisible } from '@/hooks/app/useIsScreenVisible';
import { logFailure } from '@/services/logging';

/** Raises the brightness while the component is mounted on the visible screen. */
export function useRaisedBrightness(): void {
  const { brightness } = useServices().device;
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    brightness.raise().catch(logFailure('Raising the brightness'));
    return () => void brightness.restore().catch(logFailure('Restoring the brightness'));
  }, [brightness, isVisible]);
}
