import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/base-config';
import type { VariantOptions } from './fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

export default defineConfig<VariantOptions>(baseConfig, {
  workers: 2,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: SMALL_VIEWPORT, locale: 'fr', colorScheme: 'dark' } },
    {
      name: 'small-stress',
      use: { viewport: SMALL_VIEWPORT, locale: 'de', fontScale: 2, hasLongData: true },
    },
    {
      name: 'large-stress',
      use: {
        viewport: LARGE_VIEWPORT,
        locale: 'es',
        colorScheme: 'dark',
        fontScale: 2,
        hasLongData: true,
      },
    },
  ],
});
