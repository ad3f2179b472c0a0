import { randomInt } from 'node:crypto';
import type { Config } from '../../config.js';
import { isSameSecret, signHmac } from '../../crypto.js';
import { runInTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import { consumePoint, SHARED_LIMITS } from '../../rate-limiters.js';
import type { CodeRequest, CodeResponse } from './auth.schemas.js';
import {
  countAttempt,
  deleteChallenge,
  findChallengeRecipient,
  MAX_CODE_ATTEMPTS,
  replaceCode,
  saveChallenge,
  type StoredCode,
} from './challenge.queries.js';
import { trustDevice } from './device-trust.js';
import { startSession, type VerifiedUser } from './session.service.js';

const CODE_LIFETIME_MINUTES = 10;

interface Recipient {
  userId: string;
  email: string;
}

export async function startChallenge(
  dependencies: Dependencies,
  user: VerifiedUser & Recipient,
  deviceId: string,
): Promise<void> {
  const { database, rateLimiters } = dependencies;
  const { userId, credentialsVersion } = user;
  const storedCode = await mailNewCode(dependencies, user, deviceId);
  await saveChallenge(database, { deviceId, userId, credentialsVersion, ...storedCode });
  await rateLimiters.resendCooldown.block(deviceId, SHARED_LIMITS.resendCooldown.duration);
}

export async function resendCode(dependencies: Dependencies, deviceId: string): Promise<void> {
  const { database, rateLimiters } = dependencies;
  const recipient = await findChallengeRecipient(database, deviceId);
  if (!recipient) throw createCodeExpiredError();

  // The cooldown starts before the mail, so that parallel requests send only one.
  await consumePoint(rateLimiters.resendCooldown, deviceId, 'RESEND_COOLDOWN');
  try {
    const storedCode = await mailNewCode(dependencies, recipient, deviceId);
    await replaceCode(database, { deviceId, userId: recipient.userId }, storedCode);
  } catch (error) {
    if (error instanceof ApiError) await rateLimiters.resendCooldown.delete(deviceId);
    throw error;
  }
}

export async function confirmCode(
  dependencies: Dependencies,
  { code, deviceId }: CodeRequest,
): Promise<CodeResponse> {
  const { config, database, rateLimiters } = dependencies;
  const challenge = await countAttempt(database, deviceId);
  if (!challenge) throw createCodeExpiredError();
  if (!isSameSecret(hashCode(config, deviceId, code), challenge.codeHash)) {
    throw createWrongCodeError(MAX_CODE_ATTEMPTS - challenge.attemptCount);
  }

  // Whoever read this code owns the mailbox, so the mails so far were not abuse.
  await rateLimiters.codeMails.delete(challenge.userId);
  return runInTransaction(database, async (transaction) => {
    const isFirstUse = await deleteChallenge(transaction, challenge);
    const signedIn = isFirstUse && (await startSession(transaction, dependencies, challenge));
    if (!signedIn) throw createCodeExpiredError();
    return { ...signedIn, trustToken: await trustDevice(transaction, challenge.userId, deviceId) };
  });
}

/** The caller stores the result afterwards, so a failed mail leaves the previous code valid. */
async function mailNewCode(
  { config, mailer, rateLimiters }: Dependencies,
  { userId, email }: Recipient,
  deviceId: string,
): Promise<StoredCode> {
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  await consumePoint(rateLimiters.codeMails, userId);
  try {
    await mailer.sendCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (cause) {
    await rateLimiters.codeMails.reward(userId);
    throw new ApiError('MAIL_UNAVAILABLE', 'The mail server did not accept the code', { cause });
  }
  return {
    codeHash: hashCode(config, deviceId, code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60 * 1000),
  };
}

/** Keyed, because a plain hash of six digits is reversed at once from a database dump. */
function hashCode(config: Config, deviceId: string, code: string): string {
  return signHmac(config.keys.loginCode, `${deviceId}:${code}`);
}

function createWrongCodeError(remainingAttempts: number): ApiError {
  return remainingAttempts > 0
    ? new ApiError('WRONG_CODE', 'The code is incorrect', { remainingAttempts })
    : new ApiError('TOO_MANY_CODE_ATTEMPTS', `${MAX_CODE_ATTEMPTS} wrong codes; sign in again`);
}

function createCodeExpiredError(): ApiError {
  return new ApiError('CODE_EXPIRED', 'This deviceId has no live code; sign in again');
}
