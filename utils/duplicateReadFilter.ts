import { DUPLICATE_READ_WINDOW_MS } from '@/constants/timing';

export interface DuplicateReadFilter {
  /** Starts the window of a token that is being verified. */
  startWindow(token: string): void;
  /** Restarts the token's window if it is open, and returns whether it was. */
  recordRead(token: string): boolean;
  /** Restarts the window of the token verified last, even if it has ended. */
  restartLastWindow(): void;
  /** Ends every window. */
  clear(): void;
}

export function createDuplicateReadFilter(): DuplicateReadFilter {
  const windowEndsByToken = new Map<string, number>();
  let lastToken: string | null = null;

  function restartWindow(token: string): void {
    windowEndsByToken.set(token, performance.now() + DUPLICATE_READ_WINDOW_MS);
  }

  function removeEndedWindows(): void {
    for (const [token, windowEnd] of windowEndsByToken) {
      if (windowEnd <= performance.now()) windowEndsByToken.delete(token);
    }
  }

  return {
    startWindow(token) {
      lastToken = token;
      restartWindow(token);
    },
    recordRead(token) {
      removeEndedWindows();
      const isDuplicate = windowEndsByToken.has(token);
      if (isDuplicate) restartWindow(token);
      return isDuplicate;
    },
    restartLastWindow() {
      if (lastToken !== null) restartWindow(lastToken);
    },
    clear() {
      lastToken = null;
      windowEndsByToken.clear();
    },
  };
}
