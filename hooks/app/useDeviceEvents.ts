import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { enableCaptureProtection } from '@/services/captureProtectionRetry';
import type { Device } from '@/types/device';

import { useErrorBoundary } from './useErrorBoundary';
import { useIsForeground } from './useIsForeground';

/** Passes connectivity and focus to React Query, and keeps capture protection on. */
export function useDeviceEvents({ connectivity, captureProtection }: Device): void {
  const isForeground = useIsForeground();
  const throwToErrorBoundary = useErrorBoundary();

  useEffect(
    () => connectivity.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    // Android may have recreated the activity, whose new window is unprotected.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        enableCaptureProtection(captureProtection).catch(throwToErrorBoundary);
    });
    return () => subscription.remove();
  }, [captureProtection, throwToErrorBoundary]);
}
