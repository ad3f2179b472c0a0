import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

export interface CheckResult {
  description: string;
  /** Empty when the check passes. */
  violations: string[];
}

/** Runs an installed command-line tool offline and returns its standard output. */
export function runTool(args: string[], workingDirectory = PROJECT_ROOT): string {
  return execFileSync('npx', ['--no-install', ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://gatepost.example.com',
    },
  });
}

export function findMissing(actual: string[], expected: string[]): string[] {
  return expected.filter((item) => !actual.includes(item)).map((item) => `missing ${item}`);
}

export function findDifferences(actual: string[], expected: string[]): string[] {
  const unexpected = [...new Set(actual)].filter((item) => !expected.includes(item));
  return [...findMissing(actual, expected), ...unexpected.map((item) => `unexpected ${item}`)];
}
