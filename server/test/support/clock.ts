import { vi } from 'vitest';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Freezes Date until the test ends. Timers stay real, since sockets need them. */
export function setClock(time: string | number): void {
  vi.setSystemTime(time);
}

export function advanceClock(milliseconds: number): void {
  setClock(Date.now() + milliseconds);
}

export function getTimeFromNow(milliseconds: number): string {
  return new Date(Date.now() + milliseconds).toISOString();
}
