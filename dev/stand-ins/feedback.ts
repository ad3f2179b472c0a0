import { Asset } from 'expo-asset';

import type { Haptics, Sound, Tone } from '@/types/device';

const PULSE_DURATION_MS = 80;
const PULSE_GAP_MS = 170;

function createPlayer(assetId: number): HTMLAudioElement {
  return new Audio(Asset.fromModule(assetId).uri);
}

/** Loaded at start, because the error tone plays when the network is down. */
const players: Record<Tone, HTMLAudioElement> = {
  allow: createPlayer(require('@/assets/sounds/allow.wav')),
  deny: createPlayer(require('@/assets/sounds/deny.wav')),
  error: createPlayer(require('@/assets/sounds/error.wav')),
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

export const browserSound: Sound = {
  async playTone(tone) {
    if (!isFeedbackAllowed()) return;
    players[tone].currentTime = 0;
    await players[tone].play();
  },
};
