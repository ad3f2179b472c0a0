import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/constants/typography';
import { enableCaptureProtection } from '@/services/captureProtectionRetry';
import { createAppRuntime, type AppRuntime } from '@/store';
import type { Device } from '@/types/device';

import { useErrorBoundary } from './useErrorBoundary';

/** Returns null, behind the splash screen, until the app is protected and ready to show data. */
export function useAppStartup(device: Device, apiUrl: string): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const throwToErrorBoundary = useErrorBoundary();

  useEffect(() => {
    Promise.all([
      createAppRuntime(device, apiUrl),
      enableCaptureProtection(device.captureProtection),
      loadFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font }),
    ]).then(([createdRuntime]) => setRuntime(createdRuntime), throwToErrorBoundary);
  }, [device, apiUrl, throwToErrorBoundary]);

  useEffect(() => {
    if (!runtime) return;
    hideSplashScreen();
    return runtime.stopPersisting;
  }, [runtime]);

  return runtime;
}
