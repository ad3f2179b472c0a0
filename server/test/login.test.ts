import { randomUUID } from 'node:crypto';
import { verify } from '@node-rs/argon2';
import jwt from 'jsonwebtoken';
import { describe, expect, it, vi } from 'vitest';
import { advanceClock, HOUR_MS, SECOND_MS } from './support/clock.js';
import {
  createGuard,
  createGuardOnShift,
  getEvents,
  isShiftOpen,
  openShift,
  postCode,
  postLogin,
  postLogout,
  requestCode,
  signIn,
} from './support/guard-fixtures.js';
import { buildAccount, createAccount } from './support/platform-fixtures.js';
import { getInvalidFields, getOutcome } from './support/responses.js';
import { startTestServer } from './support/test-server.js';

vi.mock('@node-rs/argon2', { spy: true });

const server = await startTestServer();

describe('POST /auth/login', () => {
  it('asks a new device for a code', async () => {
    const response = await postLogin(server, await createAccount(server));

    expect(response.body).toEqual({ status: 'code_required' });
  });

  it('compares the email trimmed and case-insensitively', async () => {
    const { email, password } = await createAccount(server);

    const response = await postLogin(server, { email: ` ${email.toUpperCase()} `, password });

    expect(getOutcome(response)).toBe('200');
  });

  it.each([
    ['email', { email: 'not an email', password: 'x' }],
    ['password', { email: 'a@gatepost.test', password: '' }],
    ['deviceId', { email: 'a@gatepost.test', password: 'x', deviceId: 'phone' }],
  ])('names an invalid %s', async (field, login) => {
    expect(getInvalidFields(await postLogin(server, login))).toEqual([field]);
  });

  it.each([
    ['a wrong password', async () => ({ ...(await createAccount(server)), password: 'wrong' })],
    ['a deactivated user', () => createAccount(server, { active: false })],
    [
      'a user without a password',
      async () => ({ ...(await createAccount(server, { password: undefined })), password: 'x' }),
    ],
  ])('answers %s exactly like an unknown email', async (_name, createLogin) => {
    const unknownEmailResponse = await postLogin(server, buildAccount());

    const response = await postLogin(server, await createLogin());

    expect(getOutcome(response)).toBe('401 INVALID_CREDENTIALS');
    expect(response.text).toBe(unknownEmailResponse.text);
  });

  it('does the same argon2id work for an unknown email as for a wrong password', async () => {
    const account = await createAccount(server);
    vi.mocked(verify).mockClear();

    await postLogin(server, { ...account, password: 'wrong' });
    await postLogin(server, buildAccount());

    const hashParameters = vi
      .mocked(verify)
      .mock.calls.map(([hash]) => String(hash).split('$').slice(1, 4).join(' '));
    const expectedParameters = 'argon2id v=19 m=19456,t=2,p=1';
    expect(hashParameters).toEqual([expectedParameters, expectedParameters]);
  });
});

describe('device trust', () => {
  it('skips the code on the same device after sign-out', async () => {
    const guard = await createGuard(server);
    await postLogout(server, guard);

    const response = await postLogin(server, guard);

    const { id, email, displayName } = guard;
    expect(response.body).toMatchObject({
      status: 'authenticated',
      user: { id, email, displayName, deviceTrusted: true },
    });
  });

  it('still needs the password', async () => {
    const response = await postLogin(server, { ...(await createGuard(server)), password: 'wrong' });

    expect(getOutcome(response)).toBe('401 INVALID_CREDENTIALS');
  });

  it.each([
    ['on another device', () => ({ deviceId: randomUUID() })],
    ['for another user', () => createAccount(server)],
    ['with a wrong trust token', () => ({ trustToken: 'wrong' })],
    ['without the trust token', () => ({ trustToken: undefined })],
  ])('does not hold %s', async (_name, createOverrides) => {
    const guard = await createGuard(server);

    const response = await postLogin(server, { ...guard, ...(await createOverrides()) });

    expect(response.body).toEqual({ status: 'code_required' });
  });

  it('outlasts a second guard on a shared phone', async () => {
    const guard = await createGuard(server);
    const { code } = await requestCode(server, await createAccount(server), guard.deviceId);
    await postCode(server, guard.deviceId, code);

    expect((await postLogin(server, guard)).body).toMatchObject({ status: 'authenticated' });
  });
});

describe('a session', () => {
  it("has a JWT with the user's id and a lifetime of 16 hours", async () => {
    advanceClock(0);
    const guard = await createGuard(server);

    const iat = Math.floor(Date.now() / SECOND_MS);
    const expectedClaims = { sub: guard.id, iat, exp: iat + (16 * HOUR_MS) / SECOND_MS };
    expect(jwt.decode(guard.sessionToken)).toMatchObject(expectedClaims);
  });

  it("closes the guard's old shift when it starts", async () => {
    const guard = await createGuardOnShift(server);

    await postLogin(server, guard);

    expect(await isShiftOpen(server, guard)).toBe(false);
  });

  it('closes its open shift at sign-out', async () => {
    const guard = await createGuardOnShift(server);

    await postLogout(server, guard);

    expect(await isShiftOpen(server, guard)).toBe(false);
  });

  it("leaves the session and shift of the guard's other phone at sign-out", async () => {
    const oldPhone = await createGuardOnShift(server);
    const newPhone = await openShift(server, await signIn(server, oldPhone), oldPhone.eventId, 'a');

    await postLogout(server, oldPhone);

    expect(getOutcome(await getEvents(server, newPhone))).toBe('200');
    expect(await isShiftOpen(server, newPhone)).toBe(true);
  });
});
