import { runTool } from './project';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeLibraries {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runAutolinking(command: string, platform: string): string {
  return runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']);
}

/** Returns the Gradle project directory of each library that an Android build links. */
export function getAndroidLibraryDirectories(): string[] {
  const { modules }: ExpoModules = JSON.parse(runAutolinking('resolve', 'android'));
  const { dependencies }: ReactNativeLibraries = JSON.parse(
    runAutolinking('react-native-config', 'android'),
  );
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

export function getIosLibraryNames(): string[] {
  const { dependencies }: ReactNativeLibraries = JSON.parse(
    runAutolinking('react-native-config', 'ios'),
  );
  return Object.keys(dependencies);
}
