import { act } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  type AppStateStatus,
} from 'react-native';

import { registerCleanup } from './cleanup';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Puts the mocked operating system in the state of a launch. */
export function resetSystem() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockImplementation((text) => AccessibilityInfo.announceForAccessibility(text));
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => {
    AppState.currentState = status;
    for (const listener of [...appStateListeners]) listener(status);
  });
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Call it before the app renders. */
export function setWindowSize(size: { width: number; height: number }) {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, ...size } });
  registerCleanup(() => Dimensions.set({ window }));
}

/** What the screen reader was asked to speak since the launch, oldest first. */
export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
