import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

// Workers load this file again and inherit the variable, so each run has one output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

/** Shared by every Playwright command: the tests, the screenshots and the benchmark. */
export const baseConfig = {
  globalSetup: path.join(__dirname, 'global-setup.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
  workers: 1,
  retries: 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
} satisfies PlaywrightTestConfig;
