import { hash } from '@node-rs/argon2';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSecret } from './support/environment.js';
import {
  createGuardOnShift,
  getEvents,
  type GuardOnShift,
  isShiftOpen,
  postCode,
  postLogin,
  requestCode,
  signIn,
} from './support/guard-fixtures.js';
import { buildAccount, putUser } from './support/platform-fixtures.js';
import { getInvalidFields, getOutcome } from './support/responses.js';
import { startTestServer } from './support/test-server.js';

const server = await startTestServer();
const passwordHash = await hash(createSecret());
let guard: GuardOnShift;

beforeEach(async () => {
  guard = await createGuardOnShift(server);
});

function reportLostPhone(userId = guard.id) {
  return server.sendAsPlatform('delete', `/users/${userId}/devices`);
}

describe('PUT /platform/users/:userId', () => {
  it('keeps the sessions when it repeats the password', async () => {
    await putUser(server, { ...guard, displayName: 'Renamed' });

    expect(getOutcome(await getEvents(server, guard))).toBe('200');
  });

  it('keeps the stored password when it has none', async () => {
    await putUser(server, { ...guard, password: undefined });

    expect(getOutcome(await postLogin(server, guard))).toBe('200');
  });

  it('replaces the password', async () => {
    await putUser(server, { ...guard, password: createSecret() });

    expect(getOutcome(await postLogin(server, guard))).toBe('401 INVALID_CREDENTIALS');
  });

  it('accepts an argon2id hash, and keeps the sessions when it repeats', async () => {
    const account = buildAccount();
    const user = { ...account, password: undefined, passwordHash: await hash(account.password) };
    await putUser(server, user);
    const importedGuard = await signIn(server, account);

    await putUser(server, user);

    expect(getOutcome(await getEvents(server, importedGuard))).toBe('200');
  });

  it.each([
    ['a bcrypt hash', { passwordHash: `$2b$10$${'a'.repeat(53)}` }],
    ['an argon2i hash', { passwordHash: passwordHash.replace('argon2id', 'argon2i') }],
    ['a hash without its digest', { passwordHash: passwordHash.replace(/\$[^$]+$/, '') }],
    [
      'a hash with too short a salt',
      { passwordHash: passwordHash.replace(/p=1\$[^$]+/, 'p=1$YWJj') },
    ],
    ['a hash with no iterations', { passwordHash: passwordHash.replace('t=2', 't=0') }],
    ['a hash that needs 4 GiB', { passwordHash: passwordHash.replace('19456', '4194304') }],
    ['both password and passwordHash', { passwordHash, password: createSecret() }],
  ])('rejects %s', async (_name, credentials) => {
    const response = await putUser(server, { ...guard, password: undefined, ...credentials });

    expect(getInvalidFields(response)).toEqual(['passwordHash']);
  });

  it("refuses another user's email in any case", async () => {
    const response = await putUser(server, buildAccount({ email: guard.email.toUpperCase() }));

    expect(getOutcome(response)).toBe('409 EMAIL_CONFLICT');
  });
});

describe.each<[string, () => Promise<unknown>]>([
  ['deactivation', () => putUser(server, { ...guard, active: false })],
  ['a password change', () => putUser(server, { ...guard, password: createSecret() })],
  ['an email change', () => putUser(server, { ...guard, email: buildAccount().email })],
  ['a lost-phone call', () => reportLostPhone()],
])('%s', (_name, revokeAccess) => {
  it('ends the session', async () => {
    await revokeAccess();

    expect(getOutcome(await getEvents(server, guard))).toBe('401 UNAUTHENTICATED');
  });

  it('closes the open shift', async () => {
    await revokeAccess();

    expect(await isShiftOpen(server, guard)).toBe(false);
  });

  it('voids a code that was already mailed', async () => {
    const { deviceId, code } = await requestCode(server, guard);

    await revokeAccess();

    expect(getOutcome(await postCode(server, deviceId, code))).toBe('410 CODE_EXPIRED');
  });
});

describe('DELETE /platform/users/:userId/devices', () => {
  it('makes a trusted device ask for a code again', async () => {
    await reportLostPhone();

    expect((await postLogin(server, guard)).body).toEqual({ status: 'code_required' });
  });

  it('spares other users', async () => {
    const colleague = await createGuardOnShift(server, guard.eventId);

    await reportLostPhone();

    expect(getOutcome(await getEvents(server, colleague))).toBe('200');
    expect((await postLogin(server, colleague)).body).toMatchObject({ status: 'authenticated' });
  });

  it('answers 404 for an unknown user, so that a typo is noticed', async () => {
    expect(getOutcome(await reportLostPhone('unknown'))).toBe('404 NOT_FOUND');
  });
});
