import { eq, sql } from 'drizzle-orm';
import { type Executor, runInTransaction } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { sessions, trustedDevices, users } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import { hashPassword, verifyPassword } from '../auth/password.js';
import { endSessions } from '../auth/session.service.js';
import { assertUserExists } from './lookups.js';
import type { PlatformUser } from './platform.schemas.js';

export async function upsertUser(
  { platformDatabase, realtime }: Dependencies,
  userId: string,
  user: PlatformUser,
): Promise<void> {
  const [stored] = await platformDatabase.select().from(users).where(eq(users.id, userId));
  const { email, displayName, active } = user;
  // Drizzle skips an undefined value, so an absent password leaves the stored one.
  const passwordHash = await getNewPasswordHash(user, stored?.passwordHash);
  const values = { email, displayName, active, passwordHash };
  const shouldEndSessions = !active || passwordHash !== undefined || email !== stored?.email;

  try {
    await runInTransaction(platformDatabase, async (transaction) => {
      await transaction
        .insert(users)
        .values({ id: userId, ...values })
        .onConflictDoUpdate({ target: users.id, set: values });
      if (shouldEndSessions) await revokeSignIns(transaction, userId);
    });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('EMAIL_CONFLICT', 'Another user has this email');
  }
  if (shouldEndSessions) realtime.disconnectUser(userId);
}

export async function revokeDevices(
  { platformDatabase, realtime }: Dependencies,
  userId: string,
): Promise<void> {
  await runInTransaction(platformDatabase, async (transaction) => {
    await assertUserExists(transaction, userId);
    await revokeSignIns(transaction, userId);
    await transaction.delete(trustedDevices).where(eq(trustedDevices.userId, userId));
  });
  realtime.disconnectUser(userId);
}

/** Returns undefined for an unchanged password, so that a repeated sync signs nobody out. */
async function getNewPasswordHash(
  { password, passwordHash }: PlatformUser,
  storedHash: string | null | undefined,
): Promise<string | undefined> {
  if (password === undefined) return passwordHash === storedHash ? undefined : passwordHash;
  if (storedHash && (await verifyPassword(storedHash, password))) return undefined;
  return hashPassword(password);
}

/** Ends the user's sessions and voids their mailed codes. */
async function revokeSignIns(transaction: Executor, userId: string): Promise<void> {
  await transaction
    .update(users)
    .set({ credentialsVersion: sql`${users.credentialsVersion} + 1` })
    .where(eq(users.id, userId));
  await endSessions(transaction, eq(sessions.userId, userId));
}
