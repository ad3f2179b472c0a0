import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database.js';
import { loginChallenges, users } from '../../db/schema.js';

export const MAX_CODE_ATTEMPTS = 5;

type Challenge = typeof loginChallenges.$inferSelect;
export type StoredCode = Pick<Challenge, 'codeHash' | 'expiresAt'>;

function matchLiveChallenge(deviceId: string): SQL | undefined {
  return and(
    eq(loginChallenges.deviceId, deviceId),
    gt(loginChallenges.expiresAt, new Date()),
    lt(loginChallenges.attemptCount, MAX_CODE_ATTEMPTS),
  );
}

/** A device has one challenge. Replacing the same user's live one keeps its attempt count. */
export async function saveChallenge(
  executor: Executor,
  challenge: Omit<Challenge, 'attemptCount'>,
): Promise<void> {
  const isContinued = and(
    matchLiveChallenge(challenge.deviceId),
    eq(loginChallenges.userId, challenge.userId),
  );
  await executor
    .insert(loginChallenges)
    .values(challenge)
    .onConflictDoUpdate({
      target: loginChallenges.deviceId,
      set: {
        ...challenge,
        attemptCount: sql`case when ${isContinued} then ${loginChallenges.attemptCount} else 0 end`,
      },
    });
}

export async function findChallengeRecipient(
  executor: Executor,
  deviceId: string,
): Promise<{ userId: string; email: string } | undefined> {
  const [recipient] = await executor
    .select({ userId: users.id, email: users.email })
    .from(loginChallenges)
    .innerJoin(
      users,
      and(
        eq(users.id, loginChallenges.userId),
        eq(users.credentialsVersion, loginChallenges.credentialsVersion),
      ),
    )
    .where(matchLiveChallenge(deviceId));
  return recipient;
}

export async function replaceCode(
  executor: Executor,
  { deviceId, userId }: Pick<Challenge, 'deviceId' | 'userId'>,
  code: StoredCode,
): Promise<void> {
  await executor
    .update(loginChallenges)
    .set(code)
    .where(and(eq(loginChallenges.deviceId, deviceId), eq(loginChallenges.userId, userId)));
}

/** Counts before the code is compared and in one statement, so parallel guesses share the limit. */
export async function countAttempt(
  executor: Executor,
  deviceId: string,
): Promise<Challenge | undefined> {
  const [challenge] = await executor
    .update(loginChallenges)
    .set({ attemptCount: sql`${loginChallenges.attemptCount} + 1` })
    .where(matchLiveChallenge(deviceId))
    .returning();
  return challenge;
}

/** Returns false when a parallel request has already used or replaced the code. */
export async function deleteChallenge(
  executor: Executor,
  { deviceId, codeHash }: Challenge,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(loginChallenges)
    .where(and(eq(loginChallenges.deviceId, deviceId), eq(loginChallenges.codeHash, codeHash)));
  return rowCount === 1;
}
