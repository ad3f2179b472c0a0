import { randomInt, randomUUID } from 'node:crypto';

import type {
  CodeRequest,
  CodeResponse,
  LoginRequest,
  LoginResponse,
  ResendCodeRequest,
} from '@/types/api';

import { buildSessionToken, type Guard } from '../builders';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import { Refusal } from './problem';
import { closeOpenShifts } from './shifts';
import { getNowMs, type ApiState } from './state';

export const SESSION_DURATION_MS = 16 * HOUR_MS;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_COOLDOWN_MS = 30 * SECOND_MS;
const MAX_CODE_ATTEMPTS = 5;

export function logIn(state: ApiState, request: LoginRequest): LoginResponse {
  const { email, password, deviceId, trustToken = '' } = request;
  const guard = state.guards.find(({ user }) => user.email === email.trim().toLowerCase());
  if (guard?.password !== password) throw new Refusal('INVALID_CREDENTIALS');

  const trustedLogin = state.trustedLoginsByToken.get(trustToken);
  if (trustedLogin?.guard === guard && trustedLogin.deviceId === deviceId) {
    return { status: 'authenticated', sessionToken: openSession(state, guard), user: guard.user };
  }
  state.challengesByDeviceId.set(deviceId, {
    guard,
    remainingAttempts: MAX_CODE_ATTEMPTS,
    ...mailCode(state),
  });
  return { status: 'code_required' };
}

export function confirmCode(state: ApiState, { code, deviceId }: CodeRequest): CodeResponse {
  const challenge = getLiveChallenge(state, deviceId);
  if (code !== challenge.code) {
    challenge.remainingAttempts -= 1;
    const { remainingAttempts } = challenge;
    if (remainingAttempts > 0) throw new Refusal('WRONG_CODE', { remainingAttempts });
    state.challengesByDeviceId.delete(deviceId);
    throw new Refusal('TOO_MANY_CODE_ATTEMPTS');
  }

  const { guard } = challenge;
  const trustToken = randomUUID();
  state.challengesByDeviceId.delete(deviceId);
  state.trustedLoginsByToken.set(trustToken, { guard, deviceId });
  return { sessionToken: openSession(state, guard), user: guard.user, trustToken };
}

export function resendCode(state: ApiState, { deviceId }: ResendCodeRequest) {
  const challenge = getLiveChallenge(state, deviceId);
  const remainingMs = challenge.sentAtMs + RESEND_COOLDOWN_MS - getNowMs(state);
  if (remainingMs > 0) {
    throw new Refusal('RESEND_COOLDOWN', { retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS) });
  }
  Object.assign(challenge, mailCode(state));
}

export function logOut(state: ApiState, guard: Guard, sessionToken: string) {
  state.sessionsByToken.delete(sessionToken);
  closeOpenShifts(state, guard);
}

function getLiveChallenge(state: ApiState, deviceId: string) {
  const challenge = state.challengesByDeviceId.get(deviceId);
  if (!challenge || getNowMs(state) >= challenge.sentAtMs + CODE_LIFETIME_MS) {
    throw new Refusal('CODE_EXPIRED');
  }
  return challenge;
}

/** No code starts with 0, so that a test has codes that are certainly wrong. */
function mailCode(state: ApiState) {
  const code = String(randomInt(100_000, 1_000_000));
  state.mailedCodes.push(code);
  return { code, sentAtMs: getNowMs(state) };
}

function openSession(state: ApiState, guard: Guard) {
  const expiresAtMs = getNowMs(state) + SESSION_DURATION_MS;
  const sessionToken = buildSessionToken(getNowMs(state), expiresAtMs);
  state.sessionsByToken.set(sessionToken, { guard, expiresAtMs });
  closeOpenShifts(state, guard);
  return sessionToken;
}
