export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Tuesday, 14:00 at the default event in Berlin. */
export const START_TIME = '2027-06-15T12:00:00.000Z';

/**
 * Time then passes only when a test advances it, so a slow machine cannot cause a timeout. It stays
 * installed after the test, or a late response would start real timers that keep Jest running.
 */
export function installFakeClock(time = START_TIME) {
  jest.useFakeTimers({ now: Date.parse(time) });
}
