import { act, screen } from '@testing-library/react-native';
import { setTimeout as waitRealTime } from 'node:timers/promises';

/** A count instead of a deadline, so that a wait lasts longer on a slower machine. */
const MAX_POLL_COUNT = 1000;
const POLL_INTERVAL_MS = 10;

/** Advances the fake clock, runs the timers that fall due and renders their updates. */
export async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

/**
 * Retries `assertion` while real sockets deliver. The testing library's `waitFor` would advance the
 * fake clock past the request timeout first. Each poll advances it by `stepMs`, which runs
 * zero-delay timers.
 */
export async function waitUntil<Result>(
  assertion: () => Result,
  { stepMs = 1 } = {},
): Promise<Result> {
  for (let pollCount = 1; ; pollCount += 1) {
    await advanceTime(stepMs);
    try {
      return assertion();
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error;
    }
    await act(() => waitRealTime(POLL_INTERVAL_MS));
  }
}

export function findText(text: string | RegExp) {
  return waitUntil(() => screen.getByText(text));
}

export function findHeading(name: string) {
  return waitUntil(() => screen.getByRole('heading', { name }));
}
