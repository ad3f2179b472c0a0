import { Asset } from 'expo-asset';

import type { Haptics, Sound, Tone } from '@/types/device';

const PULSE_DURATION_MS = 80;
const PULSE_GAP_MS = 170;

const TONE_ASSETS: Record<Tone, number> = {
  allow: require('@/assets/sounds/allow.wav'),
  deny: require('@/assets/sounds/deny.wav'),
  error: require('@/assets/sounds/error.wav'),
};

/** Browsers refuse sound and vibration until the user has interacted with the page. */
function isFeedbackAllowed(): boolean {
  return navigator.userActivation.hasBeenActive;
}

export const browserHaptics: Haptics = {
  playPulses(pulseCount) {
    if (!isFeedbackAllowed() || !('vibrate' in navigator)) return;
    const pulses = Array.from({ length: pulseCount }, () => [PULSE_DURATION_MS, PULSE_GAP_MS]);
    navigator.vibrate(pulses.flat());
  },
};

/** One player a tone, as on a phone, so that a long shift does not accumulate players. */
const players = new Map<Tone, HTMLAudioElement>();

export const browserSound: Sound = {
  async playTone(tone) {
    if (!isFeedbackAllowed()) return;
    const player = players.get(tone) ?? new Audio(Asset.fromModule(TONE_ASSETS[tone]).uri);
    players.set(tone, player);
    player.currentTime = 0;
    await player.play();
  },
};
