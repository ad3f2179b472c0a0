import { lte } from 'drizzle-orm';
import { runInTransaction } from './db/database.js';
import { loginChallenges, rateLimits, sessions } from './db/schema.js';
import type { Dependencies } from './dependencies.js';
import { endSessions } from './features/auth/session.service.js';

const CLEANUP_INTERVAL_MS = 5 * 60 * 1000;

/** Every instance runs this; the deletes are idempotent. */
export function scheduleCleanup(dependencies: Dependencies): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRows(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'Cleanup of expired rows failed');
    });
  }, CLEANUP_INTERVAL_MS);
}

export async function deleteExpiredRows({ platformDatabase }: Dependencies): Promise<void> {
  const now = new Date();
  await platformDatabase.delete(loginChallenges).where(lte(loginChallenges.expiresAt, now));
  await platformDatabase.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  await runInTransaction(platformDatabase, (transaction) =>
    endSessions(transaction, lte(sessions.expiresAt, now)),
  );
}
