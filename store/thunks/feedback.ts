import { logFailure } from '@/services/logging';
import type { Tone } from '@/types/device';

import type { AppThunk } from '../types';

const PULSE_COUNTS: Record<Tone, number> = { allow: 1, error: 2, deny: 3 };

export function playFeedback(tone: Tone): AppThunk {
  return (_dispatch, getState, { device }) => {
    device.haptics.playPulses(PULSE_COUNTS[tone]);
    if (getState().preferences.isSoundEnabled) {
      device.sound.playTone(tone).catch(logFailure(`Playing the ${tone} tone`));
    }
  };
}
