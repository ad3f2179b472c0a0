import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { SetupError } from '../../dev/stack/setup-error';

const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath ? [configuredPath] : EXECUTABLE_CANDIDATES;
  const executablePath = candidates
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find((result) => result !== null);
  if (!executablePath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH to it.');
  }
  return executablePath;
}

/** The computer's own camera is never used: Chromium plays `videoPath`, or has no camera. */
export function createLaunchOptions(videoPath: string | null): LaunchOptions {
  const cameraArguments = videoPath
    ? ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`]
    : ['--use-fake-device-for-media-stream=device-count=0'];
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-sync', ...cameraArguments],
  };
}
