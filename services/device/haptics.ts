import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';

import type { Haptics } from '@/types/device';

const PULSE_DURATION_MS = 120;
const PULSE_INTERVAL_MS = 250;

function createPulse(index: number): HapticEvent {
  return {
    time: index * PULSE_INTERVAL_MS,
    type: 'continuous',
    duration: PULSE_DURATION_MS,
    intensity: 1,
    sharpness: 0.6,
  };
}

export const haptics: Haptics = {
  playPulses(pulseCount) {
    // The presets differ by platform: `notificationSuccess` is two pulses on iOS.
    const pulses = Array.from({ length: pulseCount }, (_, index) => createPulse(index));
    triggerPattern(pulses, { enableVibrateFallback: true, ignoreAndroidSystemSettings: true });
  },
};
