import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { ApiError } from '../../http/problem.js';

const ALGORITHM = 'HS256';

const claimsSchema = z.object({ sub: z.string(), sid: z.uuid(), exp: z.number() });

export interface Session {
  id: string;
  userId: string;
  expiresAt: Date;
}

export function signSessionToken(key: KeyObject, { id, userId, expiresAt }: Session): string {
  const claims = { sub: userId, sid: id, exp: Math.floor(expiresAt.getTime() / 1000) };
  return jwt.sign(claims, key, { algorithm: ALGORITHM });
}

/** Checks the signature and the expiry. Only the database knows whether the session was ended. */
export function verifySessionToken(key: KeyObject, token: string): Session {
  try {
    const claims = claimsSchema.parse(jwt.verify(token, key, { algorithms: [ALGORITHM] }));
    return { id: claims.sid, userId: claims.sub, expiresAt: new Date(claims.exp * 1000) };
  } catch (cause) {
    throw new ApiError('UNAUTHENTICATED', 'The session token is missing, invalid or expired', {
      cause,
    });
  }
}

export function createSessionEndedError(): ApiError {
  return new ApiError('UNAUTHENTICATED', 'The session has ended');
}
