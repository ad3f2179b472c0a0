import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { METRICS_RECEIVERS, METRICS_SERVICES } from '../../plugins/withoutMlKitMetrics';
import { getAndroidLibraryDirectories } from './autolinking';
import { findDifferences, findMissing, type CheckResult } from './project';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

function getNames(elements: ManifestElement[] = []): string[] {
  return elements.map((element) => element.$['android:name']);
}

function getRemovedNames(elements: ManifestElement[] = []): string[] {
  return getNames(elements.filter((element) => element.$['tools:node'] === 'remove'));
}

async function readLibraryPermissions(): Promise<string[]> {
  const manifestPaths = getAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  return manifests.flatMap(({ manifest }) => getNames(manifest['uses-permission']));
}

export async function checkAndroidProject(projectDirectory: string): Promise<CheckResult[]> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const application = getMainApplicationOrThrow(appManifest);
  const attributes = Object.entries(application.$).map(([name, value]) => `${name}=${value}`);

  const appPermissions = appManifest.manifest['uses-permission'];
  const blockedPermissions = getRemovedNames(appPermissions);
  const mergedPermissions = [...getNames(appPermissions), ...(await readLibraryPermissions())];

  return [
    {
      description: 'The Android app and its libraries request only the expected permissions',
      violations: findDifferences(
        mergedPermissions.filter((permission) => !blockedPermissions.includes(permission)),
        EXPECTED_PERMISSIONS,
      ),
    },
    {
      // Android 12 and later ignore `allowBackup` in a transfer to a new phone.
      description: 'Android backups are off, and a device transfer skips the stored data',
      violations: findMissing(attributes, [
        'android:allowBackup=false',
        'android:dataExtractionRules=@xml/secure_store_data_extraction_rules',
      ]),
    },
    {
      description: 'An Android release allows no cleartext traffic',
      violations: attributes.filter((attribute) => attribute.includes('CleartextTraffic=true')),
    },
    {
      description: "ML Kit's metrics components are removed",
      violations: [
        ...findMissing(getRemovedNames(application.service), METRICS_SERVICES),
        ...findMissing(getRemovedNames(application.receiver), METRICS_RECEIVERS),
      ],
    },
  ];
}
