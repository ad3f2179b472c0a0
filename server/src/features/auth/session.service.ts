import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { type Executor, runInTransaction } from '../../db/database.js';
import { sessions, shifts, users } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { closeOpenShifts } from '../shifts/shifts.service.js';
import type { SignedIn } from './auth.schemas.js';
import { createSessionEndedError, type Session, signSessionToken } from './session-token.js';

const SESSION_LIFETIME_MS = 16 * 60 * 60 * 1000;

/** A user whose password was checked while their credentials had this version. */
export interface VerifiedUser {
  userId: string;
  credentialsVersion: number;
}

/** Returns undefined when the user's access was revoked after the password check. */
export async function startSession(
  transaction: Executor,
  { config }: Dependencies,
  { userId, credentialsVersion }: VerifiedUser,
): Promise<SignedIn | undefined> {
  // The row lock makes a concurrent revocation wait, so that it ends this session too.
  const [user] = await transaction
    .select({ id: users.id, email: users.email, displayName: users.displayName })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.credentialsVersion, credentialsVersion)))
    .for('no key update');
  if (!user) return undefined;

  const session = {
    id: randomUUID(),
    userId,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS),
  };
  await transaction.insert(sessions).values(session);
  await closeOpenShifts(transaction, eq(shifts.userId, userId));
  return {
    sessionToken: signSessionToken(config.keys.sessionToken, session),
    user: { ...user, deviceTrusted: true },
  };
}

export async function assertSessionExists(executor: Executor, session: Session): Promise<void> {
  const sessionCount = await executor.$count(sessions, eq(sessions.id, session.id));
  if (sessionCount === 0) throw createSessionEndedError();
}

export async function logOut(
  { database, realtime }: Dependencies,
  session: Session,
): Promise<void> {
  await runInTransaction(database, (transaction) =>
    endSessions(transaction, eq(sessions.id, session.id)),
  );
  realtime.disconnectSession(session.id);
}

/** Deletes the sessions that match `condition` and closes the shifts that they opened. */
export async function endSessions(transaction: Executor, condition: SQL): Promise<void> {
  const sessionIds = transaction.select({ id: sessions.id }).from(sessions).where(condition);
  await closeOpenShifts(transaction, inArray(shifts.sessionId, sessionIds));
  await transaction.delete(sessions).where(condition);
}
