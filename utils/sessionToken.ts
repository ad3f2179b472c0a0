import { jwtDecode } from 'jwt-decode';

export interface SessionClaims {
  issuedAtMs: number;
  expiresAtMs: number;
}

export function decodeSessionToken(token: string): SessionClaims {
  const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(token);
  return { issuedAtMs: iat * 1000, expiresAtMs: exp * 1000 };
}
