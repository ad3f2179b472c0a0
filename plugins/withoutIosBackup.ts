import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_MMKV_DIRECTORY = `    do {
      var mmkvDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: mmkvDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try mmkvDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the MMKV directory from backups: %@", error.localizedDescription)
    }`;

/** Keeps MMKV's default directory out of backups. iOS has no manifest setting for this. */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUDE_MMKV_DIRECTORY,
      tag: 'gatepost-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });

export default withoutIosBackup;
