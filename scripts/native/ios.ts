import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getIosLibraryNames } from './autolinking';
import { findDifferences, ML_KIT_PACKAGE, type CheckResult } from './project';

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
];

export function checkIosProject(projectDirectory: string): CheckResult[] {
  const sourceDirectory = path.join(projectDirectory, 'ios/Gatepost');
  const infoPlist = readFileSync(path.join(sourceDirectory, 'Info.plist'), 'utf8');
  const appDelegate = readFileSync(path.join(sourceDirectory, 'AppDelegate.swift'), 'utf8');

  return [
    {
      description: 'Info.plist has only the expected permissions and no background mode',
      violations: findDifferences(
        infoPlist.match(/\w+UsageDescription|UIBackgroundModes/g) ?? [],
        EXPECTED_PERMISSION_KEYS,
      ),
    },
    {
      description: 'App Transport Security is on',
      violations: infoPlist.match(/<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/g) ?? [],
    },
    {
      description: 'The iOS app excludes its stored data from backups',
      violations: appDelegate.includes('isExcludedFromBackup = true')
        ? []
        : ['AppDelegate.swift does not set isExcludedFromBackup'],
    },
    {
      description: 'iOS autolinking excludes ML Kit',
      violations: getIosLibraryNames().filter((name) => name === ML_KIT_PACKAGE),
    },
  ];
}
