import { jwtDecode } from 'jwt-decode';

export interface SessionToken {
  token: string;
  issuedAtMs: number;
  expiresAtMs: number;
}

export function decodeSessionToken(token: string): SessionToken {
  const { iat, exp } = jwtDecode<{ iat: number; exp: number }>(token);
  return { token, issuedAtMs: iat * 1000, expiresAtMs: exp * 1000 };
}
