import type { Request } from 'express';
import { isSameSecret } from '../../crypto.js';
import { ApiError } from '../../http/problem.js';
import type { Authenticator } from '../../http/route.js';
import { type Session, verifySessionToken } from './session-token.js';
import { assertSessionExists } from './session.service.js';

export const guardSession: Authenticator<Session> = {
  securityScheme: 'sessionToken',
  async authenticate(request, { config, database }) {
    const session = verifySessionToken(config.keys.sessionToken, getBearerToken(request));
    await assertSessionExists(database, session);
    return session;
  },
};

/** For a route that saves a round trip by looking up the session row in its own first query. */
export const guardTokenOnly: Authenticator<Session> = {
  securityScheme: 'sessionToken',
  authenticate: (request, { config }) =>
    verifySessionToken(config.keys.sessionToken, getBearerToken(request)),
};

export const platformApiKey: Authenticator<null> = {
  securityScheme: 'platformApiKey',
  authenticate(request, { config }) {
    if (!isSameSecret(getBearerToken(request), config.platformApiKey)) {
      throw new ApiError('UNAUTHENTICATED', 'The platform API key is missing or wrong');
    }
    return null;
  },
};

function getBearerToken(request: Request): string {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
