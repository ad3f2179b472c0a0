import path from 'node:path';

import { COMPACT_WINDOW_HEIGHT } from '@/constants/layout';
import { createTranslator, selectSupportedLanguage } from '@/utils/i18n';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { test as base, expect } from '../support/fixtures';
import { createEvent } from '../support/test-data';
import { LONG_SAMPLE, REGULAR_SAMPLE, type SampleData } from './sample-data';
import { ScreenDriver } from './screen-driver';

export interface VariantOptions {
  fontScale: number;
  /** Long names, 40 zones and five-digit totals. */
  hasLongData: boolean;
}

interface ScreenshotFixtures {
  sample: SampleData;
  driver: ScreenDriver;
}

export const test = base.extend<VariantOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  hasLongData: [false, { option: true }],

  sample: ({ hasLongData }, provide) => provide(hasLongData ? LONG_SAMPLE : REGULAR_SAMPLE),

  event: async ({ platform, sample }, provide) =>
    provide(await createEvent(platform, { name: sample.eventName }, sample.zones)),

  driver: async ({ app, backend, locale, viewport, fontScale }, provide, { project }) => {
    const { page } = app;
    const hasNotch = viewport !== null && viewport.height >= COMPACT_WINDOW_HEIGHT;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
    });
    await devTools.send('Page.enable');
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });

    const translator = createTranslator(selectSupportedLanguage([locale ?? null]));
    const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', project.name);
    await provide(new ScreenDriver(app, backend.mailCatcher, translator, outputDirectory));
  },
});

export { expect };
