import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import type { SystemSettings } from '@/types/device';

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useSystemFontScale(systemSettings: SystemSettings): number {
  return useSyncExternalStore(subscribeToDimensions, () => systemSettings.getFontScale());
}
