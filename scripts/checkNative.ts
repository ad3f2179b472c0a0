import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/android';
import { checkBundles, exportBundles } from './native/bundles';
import { checkIosProject } from './native/ios';
import { generateNativeProjects } from './native/prebuild';
import type { CheckResult } from './native/project';

function reportResults(results: CheckResult[]): void {
  for (const { description, violations } of results) {
    if (violations.length === 0) {
      console.log(`PASS ${description}`);
    } else {
      console.error([`FAIL ${description}`, ...violations].join('\n       '));
      process.exitCode = 1;
    }
  }
}

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'gatepost-native-'));
  const projectDirectory = path.join(temporaryDirectory, 'project');
  const exportDirectory = path.join(temporaryDirectory, 'export');

  try {
    console.log('Generating the native projects…');
    generateNativeProjects(projectDirectory);
    reportResults(await checkAndroidProject(projectDirectory));
    reportResults(checkIosProject(projectDirectory));

    console.log('Exporting the iOS and Android bundles…');
    exportBundles(exportDirectory);
    reportResults(checkBundles(exportDirectory));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
