type Cleanup = () => void | Promise<void>;

const cleanups: Cleanup[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function registerCleanup(cleanup: Cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  const cleanup = cleanups.pop();
  if (!cleanup) return;
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}
