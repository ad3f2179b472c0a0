import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findMissing, ML_KIT_PACKAGE, runTool, type CheckResult } from './project';

type Platform = 'ios' | 'android';

const UNSHIPPED_SOURCE = /^\/(dev|e2e|scripts|server|test)\/|\/node_modules\/react-native-web\//;

export function exportBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runTool([
    ...['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
    ...['--output-dir', outputDirectory],
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);
}

/** Returns the path of each bundled module, with `/` as the project root. */
function readSources(outputDirectory: string, platform: Platform): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(path.join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

function checkBundle(platform: Platform, sources: string[]): CheckResult[] {
  return [
    {
      // This also proves that the paths have the form that the other checks assume.
      description: `The ${platform} bundle has the phone entry and its platform's QR decoder`,
      violations: findMissing(sources, [
        '/index.tsx',
        `/services/device/camera/useQrOutput.${platform}.ts`,
      ]),
    },
    {
      description: `The ${platform} bundle has no development, test or browser code`,
      violations: sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
    },
  ];
}

export function checkBundles(outputDirectory: string): CheckResult[] {
  const iosSources = readSources(outputDirectory, 'ios');
  return [
    ...checkBundle('android', readSources(outputDirectory, 'android')),
    ...checkBundle('ios', iosSources),
    {
      description: 'The ios bundle has no ML Kit package',
      violations: iosSources.filter((source) => source.includes(`/${ML_KIT_PACKAGE}/`)),
    },
  ];
}
