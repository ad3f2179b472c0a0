import fc from 'fast-check';
import { afterEach, vi } from 'vitest';

fc.configureGlobal({ seed: 20270110 });

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
