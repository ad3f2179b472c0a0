import { randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { hashSha256 } from '../../crypto.js';
import type { Executor } from '../../db/database.js';
import { trustedDevices, users } from '../../db/schema.js';
import type { LoginRequest } from './auth.schemas.js';

/** Returns the trust token. It is random, so an unsalted hash is enough to store it. */
export async function trustDevice(
  executor: Executor,
  userId: string,
  deviceId: string,
): Promise<string> {
  const trustToken = randomBytes(32).toString('base64url');
  const trustTokenHash = hashSha256(trustToken);
  await executor
    .insert(trustedDevices)
    .values({ userId, deviceId, trustTokenHash })
    .onConflictDoUpdate({
      target: [trustedDevices.userId, trustedDevices.deviceId],
      set: { trustTokenHash },
    });
  return trustToken;
}

export async function isDeviceTrusted(
  executor: Executor,
  { email, deviceId, trustToken }: LoginRequest,
): Promise<boolean> {
  if (trustToken === undefined) return false;
  const matches = await executor
    .select({ userId: users.id })
    .from(users)
    .innerJoin(trustedDevices, eq(trustedDevices.userId, users.id))
    .where(
      and(
        eq(users.email, email),
        eq(trustedDevices.deviceId, deviceId),
        eq(trustedDevices.trustTokenHash, hashSha256(trustToken)),
      ),
    );
  return matches.length > 0;
}
