import { exec } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { assertServerPackagesInstalled } from '../../dev/stack/api-server';
import { assertPostgresReachable } from '../../dev/stack/database';
import { EXPO_ENVIRONMENT } from '../../dev/stack/expo';
import { DEV_DIRECTORY } from '../../dev/stack/paths';
import { SetupError } from '../../dev/stack/setup-error';
import { findChromium } from './chromium';

async function exportPreview(outputDirectory: string): Promise<void> {
  console.log(`Exporting the browser preview to ${outputDirectory}`);
  await promisify(exec)(`npx expo export --platform web --output-dir "${outputDirectory}"`, {
    cwd: DEV_DIRECTORY,
    // Without EXPO_PUBLIC_API_URL the preview calls the origin that serves it.
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: undefined },
  });
}

/** Leaves the export's path in E2E_PREVIEW_DIRECTORY. A directory given there is reused and kept. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  assertServerPackagesInstalled();
  await assertPostgresReachable();
  findChromium();

  const keptDirectory = process.env.E2E_PREVIEW_DIRECTORY;
  const previewDirectory = keptDirectory
    ? path.resolve(keptDirectory)
    : await mkdtemp(path.join(tmpdir(), 'gatepost-preview-'));
  process.env.E2E_PREVIEW_DIRECTORY = previewDirectory;

  if (!existsSync(path.join(previewDirectory, 'index.html'))) {
    // `expo export` empties its output directory.
    if (existsSync(previewDirectory) && (await readdir(previewDirectory)).length > 0) {
      throw new SetupError(`E2E_PREVIEW_DIRECTORY ${previewDirectory} is not empty or an export.`);
    }
    await exportPreview(previewDirectory);
  }

  return async () => {
    if (!keptDirectory) await rm(previewDirectory, { recursive: true });
  };
}
