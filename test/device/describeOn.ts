import { Platform } from 'react-native';

/** Defines a suite only on the preset of `platform`. */
export function describeOn(platform: 'ios' | 'android', defineSuite: () => void) {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineSuite);
  }
}
