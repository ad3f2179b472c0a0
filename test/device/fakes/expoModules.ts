/**
 * Fake native halves of the Expo modules, so that the libraries' own JavaScript runs in the tests.
 * A library looks up its native module when it loads: import this file before the adapter.
 */
import type { SecureStoreOptions } from 'expo-secure-store';
import { Platform } from 'react-native';

export const SYSTEM_BRIGHTNESS = 0.4;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function createPhoneState() {
  return {
    brightness: SYSTEM_BRIGHTNESS,
    hasBrightnessOverride: false,
    isCaptureBlocked: false,
    isScreenKeptOn: false,
    keepAwakeTags: new Set<string>(),
    keychain: new Map<string, { value: string; accessibility?: number }>(),
  };
}

export const phone = createPhoneState();

export const nativeBrightness = {
  getBrightnessAsync: jest.fn(async () => phone.brightness),
  setBrightnessAsync: jest.fn(async (brightness: number) => {
    Object.assign(phone, { brightness, hasBrightnessOverride: true });
  }),
  restoreSystemBrightnessAsync: async () => {
    Object.assign(phone, { brightness: SYSTEM_BRIGHTNESS, hasBrightnessOverride: false });
  },
};

export const enableAppSwitcherProtection = jest.fn(async (_blurIntensity: number) => undefined);

export const nativeScreenCapture = {
  preventScreenCapture: jest.fn(async () => {
    phone.isCaptureBlocked = true;
  }),
  ...(Platform.OS === 'ios' && { enableAppSwitcherProtection }),
};

/** Both platforms change the screen flag only for the first tag and for the last one. */
const nativeKeepAwake = {
  activate: async (tag: string) => {
    phone.isScreenKeptOn ||= phone.keepAwakeTags.size === 0;
    phone.keepAwakeTags.add(tag);
  },
  deactivate: async (tag: string) => {
    phone.keepAwakeTags.delete(tag);
    phone.isScreenKeptOn &&= phone.keepAwakeTags.size > 0;
  },
};

export const nativeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getValueWithKeyAsync: jest.fn(async (key: string) => phone.keychain.get(key)?.value ?? null),
  setValueWithKeyAsync: async (value: string, key: string, options: SecureStoreOptions) => {
    phone.keychain.set(key, { value, accessibility: options.keychainAccessible });
  },
  deleteValueWithKeyAsync: async (key: string) => {
    phone.keychain.delete(key);
  },
};

/** Android gives a recreated activity a window with default flags. */
export function recreateWindow() {
  Object.assign(phone, { isCaptureBlocked: false, isScreenKeptOn: false });
}

Object.assign(globalThis.expo.modules, {
  ExpoBrightness: nativeBrightness,
  ExpoKeepAwake: nativeKeepAwake,
  ExpoScreenCapture: nativeScreenCapture,
  ExpoSecureStore: nativeSecureStore,
});

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(phone, createPhoneState());
});
