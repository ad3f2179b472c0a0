import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runTool } from './project';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'constants',
  'package.json',
  'plugins',
  'services',
  'tsconfig.json',
];

/** Runs prebuild on a copy of the project, to leave a developer's `ios/` and `android/` alone. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--no-install'], outputDirectory);
}
