import { openSettings } from 'expo-linking';
import { PixelRatio } from 'react-native';

import type { SystemSettings } from '@/types/device';

export const systemSettings: SystemSettings = {
  open: () => openSettings(),
  getFontScale: () => PixelRatio.getFontScale(),
};
