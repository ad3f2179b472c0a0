import type { Device, Tone } from '@/types/device';

import { createFakeCamera } from './fakeCamera';
import { createFakeStorage } from './fakeStorage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** `adapters` goes to the app. The other members let a test control and observe the phone. */
export function createFakeDevice() {
  const camera = createFakeCamera();
  const storage = createFakeStorage();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const pulseCounts: number[] = [];
  const tones: Tone[] = [];
  const state = { isConnected: true, isBrightnessRaised: false, isKeptAwake: false, fontScale: 1 };

  const adapters = {
    camera: camera.adapter,
    openStorage: jest.fn(async () => storage.openStorage()),
    haptics: { playPulses: (pulseCount) => void pulseCounts.push(pulseCount) },
    sound: { playTone: jest.fn(async (tone: Tone) => void tones.push(tone)) },
    brightness: {
      raise: async () => void (state.isBrightnessRaised = true),
      restore: async () => void (state.isBrightnessRaised = false),
    },
    captureProtection: { enable: jest.fn(async () => {}) },
    keepAwake: {
      activate: async () => void (state.isKeptAwake = true),
      deactivate: async () => void (state.isKeptAwake = false),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(state.isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },
    systemSettings: { open: jest.fn(async () => {}), getFontScale: () => state.fontScale },
  } satisfies Device;

  return {
    adapters,
    camera,
    storage,
    state,
    pulseCounts,
    tones,
    setConnected(isConnected: boolean) {
      state.isConnected = isConnected;
      for (const listener of connectivityListeners) listener(isConnected);
    },
  };
}
