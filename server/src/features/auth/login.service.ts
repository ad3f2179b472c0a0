import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { hashSha256 } from '../../crypto.js';
import { runInTransaction } from '../../db/database.js';
import { users } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import { consumePoint, type RateLimiters } from '../../rate-limiters.js';
import type { LoginRequest, LoginResponse } from './auth.schemas.js';
import { startChallenge } from './code.service.js';
import { isDeviceTrusted } from './device-trust.js';
import { verifyPassword } from './password.js';
import { startSession, type VerifiedUser } from './session.service.js';

interface FailureCounter {
  limiter: RateLimiterAbstract;
  key: string;
}

interface PasswordCheck {
  user: VerifiedUser;
  isTrusted: boolean;
}

/** A burst of sign-ins waits here instead of in the database pool, where scans would queue too. */
const limitPasswordChecks = pLimit(3);

export async function logIn(
  dependencies: Dependencies,
  login: LoginRequest,
  { ip, socket }: Pick<Request, 'ip' | 'socket'>,
): Promise<LoginResponse> {
  const { user, isTrusted } = await limitPasswordChecks(() => {
    // Hashing and mailing for clients that have timed out would keep the queue from draining.
    if (socket.destroyed) throw new ApiError('SERVICE_UNAVAILABLE', 'The client disconnected');
    return checkPassword(dependencies, login, ip);
  });

  if (!isTrusted) {
    await startChallenge(dependencies, { ...user, email: login.email }, login.deviceId);
    return { status: 'code_required' };
  }

  const signedIn = await runInTransaction(dependencies.database, (transaction) =>
    startSession(transaction, dependencies, user),
  );
  if (!signedIn) throw createInvalidCredentialsError();
  return { status: 'authenticated', ...signedIn };
}

async function checkPassword(
  { database, rateLimiters }: Dependencies,
  login: LoginRequest,
  clientAddress: string | undefined,
): Promise<PasswordCheck> {
  const [user] = await database.select().from(users).where(eq(users.email, login.email));
  const isTrusted = await isDeviceTrusted(database, login);

  // An attempt counts as a failure until it succeeds, so parallel guesses cannot pass a limit.
  const counters = selectFailureCounters(rateLimiters, login, isTrusted, clientAddress);
  for (const { limiter, key } of counters) await consumePoint(limiter, key);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, login.password);
  if (!user?.active || !isPasswordCorrect) throw createInvalidCredentialsError();
  for (const { limiter, key } of counters) await limiter.reward(key);

  return { user: { userId: user.id, credentialsVersion: user.credentialsVersion }, isTrusted };
}

/** A trusted device has a counter of its own, so failures on other devices cannot lock it out. */
function selectFailureCounters(
  rateLimiters: RateLimiters,
  { email, deviceId }: LoginRequest,
  isTrusted: boolean,
  clientAddress = '',
): FailureCounter[] {
  const accountKey = hashSha256(email);
  if (isTrusted) {
    return [{ limiter: rateLimiters.trustedDeviceLoginFailures, key: `${accountKey}:${deviceId}` }];
  }
  return [
    { limiter: rateLimiters.addressLoginFailures, key: getNetworkKey(clientAddress) },
    { limiter: rateLimiters.accountLoginFailures, key: accountKey },
  ];
}

/** One IPv6 subscriber controls a whole /64, so that prefix counts as one address. */
function getNetworkKey(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return hashSha256(clientAddress);
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('INVALID_CREDENTIALS', 'Email or password is incorrect');
}
