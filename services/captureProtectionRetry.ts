import type { CaptureProtection } from '@/types/device';

const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 250;

/** iOS rejects the call until the app has a key window, so it is retried. */
export async function enableCaptureProtection(
  protection: CaptureProtection,
  remainingAttemptCount: number = MAX_ATTEMPT_COUNT,
): Promise<void> {
  try {
    await protection.enable();
  } catch (error) {
    if (remainingAttemptCount <= 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    await enableCaptureProtection(protection, remainingAttemptCount - 1);
  }
}
