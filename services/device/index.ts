import type { Device } from '@/types/device';

import { createBrightness } from './brightness';
import { camera } from './camera';
import { createCaptureProtection } from './captureProtection';
import { createConnectivity } from './connectivity';
import { haptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createSound } from './sound';
import { openStorage } from './storage';
import { systemSettings } from './systemSettings';

export function createNativeDevice(): Device {
  return {
    camera,
    openStorage,
    haptics,
    sound: createSound(),
    brightness: createBrightness(),
    captureProtection: createCaptureProtection(),
    keepAwake: createKeepAwake(),
    connectivity: createConnectivity(),
    systemSettings,
  };
}
