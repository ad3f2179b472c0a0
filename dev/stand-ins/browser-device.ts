import type { Connectivity, Device, SystemSettings } from '@/types/device';

import { browserCamera } from './camera/browser-camera';
import { browserHaptics, browserSound } from './feedback';
import { browserStorage } from './storage';

const DEFAULT_FONT_SIZE_PX = 16;

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const systemSettings: SystemSettings = {
  async open() {
    window.alert("Allow the camera in your browser's settings for this site.");
  },
  getFontScale: () =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX,
};

/** For the capabilities that a web page cannot control, or that a preview does not need. */
const resolveWithoutEffect = (): Promise<void> => Promise.resolve();

export const browserDevice: Device = {
  camera: browserCamera,
  openStorage: async () => browserStorage,
  haptics: browserHaptics,
  sound: browserSound,
  brightness: { raise: resolveWithoutEffect, restore: resolveWithoutEffect },
  captureProtection: { enable: resolveWithoutEffect },
  keepAwake: { activate: resolveWithoutEffect, deactivate: resolveWithoutEffect },
  connectivity,
  systemSettings,
};
