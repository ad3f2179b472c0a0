import { createDuplicateReadFilter } from '@/utils/duplicateReadFilter';

import { HOUR_MS, installFakeClock } from '../support/clock';

function createFilterWithOpenWindow() {
  installFakeClock();
  const filter = createDuplicateReadFilter();
  filter.startWindow('FIRST');
  return filter;
}

it.each([
  { elapsedMs: 1999, isDuplicate: true },
  { elapsedMs: 2000, isDuplicate: false },
])('reports duplicate $isDuplicate after $elapsedMs ms', ({ elapsedMs, isDuplicate }) => {
  const filter = createFilterWithOpenWindow();

  jest.advanceTimersByTime(elapsedMs);

  expect(filter.recordRead('FIRST')).toBe(isDuplicate);
});

it('restarts the window on each duplicate read', () => {
  const filter = createFilterWithOpenWindow();
  jest.advanceTimersByTime(1500);
  filter.recordRead('FIRST');

  jest.advanceTimersByTime(1500);

  expect(filter.recordRead('FIRST')).toBe(true);
});

it('starts no window for a token that was only read', () => {
  const filter = createFilterWithOpenWindow();

  filter.recordRead('SECOND');

  expect(filter.recordRead('SECOND')).toBe(false);
});

it("keeps a token's window when another token is verified", () => {
  const filter = createFilterWithOpenWindow();

  filter.startWindow('SECOND');

  expect(filter.recordRead('FIRST')).toBe(true);
});

it('restarts the last window after it has ended', () => {
  const filter = createFilterWithOpenWindow();
  jest.advanceTimersByTime(5000);

  filter.restartLastWindow();

  expect(filter.recordRead('FIRST')).toBe(true);
});

it('has no window to restart after it is cleared', () => {
  const filter = createFilterWithOpenWindow();

  filter.clear();
  filter.restartLastWindow();

  expect(filter.recordRead('FIRST')).toBe(false);
});

it("is not affected by a change of the phone's clock", () => {
  const filter = createFilterWithOpenWindow();

  jest.setSystemTime(Date.now() + HOUR_MS);

  expect(filter.recordRead('FIRST')).toBe(true);
});
