import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from '@/types/device';

import { createSerialQueue } from './serialQueue';

const MAX_BRIGHTNESS = 1;

type RestoreBrightness = () => Promise<void>;

/** Android overrides the brightness of one window. iOS changes the system value itself. */
async function saveBrightness(): Promise<RestoreBrightness> {
  if (Platform.OS === 'android') {
    return restoreSystemBrightnessAsync;
  }
  const savedBrightness = await getBrightnessAsync();
  return () => setBrightnessAsync(savedBrightness);
}

export function createBrightness(): Brightness {
  const enqueue = createSerialQueue();
  let restoreBrightness: RestoreBrightness | null = null;

  return {
    raise: () =>
      enqueue(async () => {
        restoreBrightness ??= await saveBrightness();
        await setBrightnessAsync(MAX_BRIGHTNESS);
      }),
    restore: () =>
      enqueue(async () => {
        await restoreBrightness?.();
        restoreBrightness = null;
      }),
  };
}
