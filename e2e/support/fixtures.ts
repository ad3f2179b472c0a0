import { test as base, expect } from '@playwright/test';

import type { PlatformClient } from '../../dev/stack/platform-client';
import { withBackend, type Backend } from './backend';
import { createLaunchOptions } from './chromium';
import { collectConsoleProblems } from './console-problems';
import { GuardApp } from './guard-app';
import type { Network } from './network-proxy';
import { createEvent, createGuard, type Guard, type TestEvent } from './test-data';
import { createWebcam, type Webcam } from './webcam';

const BACKEND_START_TIMEOUT_MS = 120_000;

interface TestFixtures {
  platform: PlatformClient;
  /** A new event that is on now, with zones A, B and C. */
  event: TestEvent;
  /** A new guard, assigned to every zone of `event`. */
  guard: Guard;
  /** The app on a new install. It is not open yet. */
  app: GuardApp;
  network: Network;
  /** Requires the `hasWebcam` option. Starts with nothing in view. */
  webcam: Webcam;
  /** Must be empty when the test ends. */
  consoleProblems: string[];
}

interface WorkerFixtures {
  /** Option: further environment variables for the server. */
  serverVariables: Record<string, string>;
  backend: Backend;
  /** Option: gives Chromium a fake camera that shows the picture of `webcam`. */
  hasWebcam: boolean;
  workerWebcam: Webcam | null;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverVariables: [{}, { scope: 'worker', option: true }],

  backend: [
    ({ serverVariables }, provide) => withBackend(serverVariables, provide),
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],

  hasWebcam: [false, { scope: 'worker', option: true }],

  workerWebcam: [
    async ({ hasWebcam }, provide) => {
      const webcam = hasWebcam ? await createWebcam() : null;
      await provide(webcam);
      await webcam?.dispose();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ workerWebcam }, provide) => provide(createLaunchOptions(workerWebcam?.videoPath ?? null)),
    { scope: 'worker' },
  ],

  webcam: async ({ workerWebcam }, provide) => {
    if (!workerWebcam) throw new Error('The webcam fixture requires test.use({ hasWebcam: true })');
    await provide(workerWebcam);
    await workerWebcam.clear();
  },

  baseURL: ({ backend }, provide) => provide(backend.proxy.url),

  platform: ({ backend }, provide) => provide(backend.platform),

  network: async ({ backend }, provide) => {
    await provide(backend.proxy);
    backend.proxy.restore();
  },

  consoleProblems: [
    async ({ context }, provide) => {
      const problems = collectConsoleProblems(context);
      await provide(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  event: async ({ platform }, provide) => provide(await createEvent(platform)),

  guard: async ({ platform, event }, provide) => {
    const guard = await createGuard(platform);
    await event.assignGuard(guard);
    await provide(guard);
  },

  app: ({ page, backend }, provide) => provide(new GuardApp(page, backend.mailCatcher)),
});

export { expect };
