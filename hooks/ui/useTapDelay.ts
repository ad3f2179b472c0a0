import { useEffect, useState } from 'react';

/** Shorter than anyone takes to read a new screen and reach for a control on it. */
const TAP_DELAY_MS = 350;

/**
 * Returns true once `isShown` has been true for a moment. An earlier tap was aimed at what the
 * screen showed before, as in a double tap or a tap on an ALLOW that has just closed itself.
 */
export function useTapDelay(isShown: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (!isShown && hasElapsed) setHasElapsed(false);

  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setHasElapsed(true), TAP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return isShown && hasElapsed;
}
