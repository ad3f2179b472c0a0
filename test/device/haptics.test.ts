import { NativeModules } from 'react-native';
import type { HapticEvent, HapticOptions } from 'react-native-haptic-feedback';

import { haptics } from '@/services/device/haptics';

jest.mock('react-native-haptic-feedback', () => {
  jest.requireActual('react-native').NativeModules.RNHapticFeedback = { triggerPattern: jest.fn() };
  return jest.requireActual('react-native-haptic-feedback');
});

const triggerPattern: jest.Mock<void, [HapticEvent[], HapticOptions]> =
  NativeModules.RNHapticFeedback.triggerPattern;

function getPulseTimes() {
  return triggerPattern.mock.lastCall?.[0].map((event) => event.time);
}

it('plays one pulse as a single event', () => {
  haptics.playPulses(1);

  expect(getPulseTimes()).toEqual([0]);
});

it('plays three pulses 250 ms apart', () => {
  haptics.playPulses(3);

  expect(getPulseTimes()).toEqual([0, 250, 500]);
});

it('vibrates while an Android phone is silenced', () => {
  haptics.playPulses(1);

  expect(triggerPattern.mock.lastCall?.[1].ignoreAndroidSystemSettings).toBe(true);
});
