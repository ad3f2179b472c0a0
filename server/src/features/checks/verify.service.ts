import { hashSha256 } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createValidationError } from '../../http/problem.js';
import { consumePoint } from '../../rate-limiters.js';
import { createSessionEndedError, type Session } from '../auth/session-token.js';
import { createOutOfScopeError, rethrowErasureAsOutOfScope } from '../events/scope.js';
import { signPhotoUrl } from '../photos/photo-url.js';
import type { VerdictResponse, VerifyRequest } from './checks.schemas.js';
import { evaluateVerdict } from './verdict.js';
import { findScanContext, findStoredCheck, insertCheck } from './verify.queries.js';

/** Two SQL statements for a new check, three for a replay. */
export async function verifyPass(
  { config, database, rateLimiters, realtime }: Dependencies,
  session: Session,
  request: VerifyRequest,
): Promise<VerdictResponse> {
  const { checkId, shiftId, eventId, zoneId, inputMethod } = request;
  const { userId } = session;
  const scan = { checkId, shiftId, userId, eventId, zoneId, tokenHash: getTokenHash(request) };
  const pool = database.$client;
  const now = new Date();

  const context = await findScanContext(pool, session.id, scan, now);
  if (!context) throw createSessionEndedError();
  // After the session lookup, so that a revoked token cannot use up the guard's limit.
  await consumePoint(rateLimiters.verifications, userId);
  if (!context.scope) throw createOutOfScopeError();

  const zone = { id: zoneId, eventId, allowedCategories: context.scope.allowedCategories };
  const outcome = evaluateVerdict({ pass: context.pass, zone, now });
  const previousAllowAt = outcome.verdict === 'ALLOW' ? context.previousAllowAt : null;
  const decision = { ...outcome, checkedAt: now, previousAllowAt };
  const scannedAt = clampTime(new Date(request.scannedAt), context.scope.shiftStartedAt, now);

  const inserted = await insertCheck(pool, scan, { inputMethod, scannedAt }, decision).catch(
    rethrowErasureAsOutOfScope,
  );
  const check = inserted ?? (await findStoredCheck(pool, scan));
  if (!check) throw new ApiError('CHECK_CONFLICT', 'checkId belongs to another check');

  realtime.publishCheck(userId, { checkId }, check.totals);
  const photoId = check.verdict === 'ALLOW' ? context.photoId : null;
  return {
    checkId,
    ...check,
    photoUrl: photoId && signPhotoUrl(config, photoId),
    serverTime: new Date(),
  };
}

function getTokenHash({ token, tokenHash }: VerifyRequest): string {
  if (token !== undefined && tokenHash === undefined) return hashSha256(token);
  if (token === undefined && tokenHash !== undefined) return tokenHash;
  throw createValidationError([
    { field: 'token', message: 'Send exactly one of token and tokenHash' },
  ]);
}

function clampTime(time: Date, earliest: Date, latest: Date): Date {
  return new Date(Math.min(Math.max(time.getTime(), earliest.getTime()), latest.getTime()));
}
