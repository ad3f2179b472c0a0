import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A keyboard-wedge scanner can change Android's `navigation` configuration each time it connects.
 * Unless the activity declares that change, Android recreates it, which closes an open Result.
 */
const withHardwareScannerSupport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(activity.$['android:configChanges']?.split('|'));
    activity.$['android:configChanges'] = [...configChanges.add('navigation')].join('|');
    return manifestConfig;
  });

export default withHardwareScannerSupport;
