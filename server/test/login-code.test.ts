import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { advanceClock, MINUTE_MS, SECOND_MS } from './support/clock.js';
import { postCode, postLogin, postResend, requestCode } from './support/guard-fixtures.js';
import { type Account, createAccount } from './support/platform-fixtures.js';
import { countOutcomes, getOutcome, runInParallel } from './support/responses.js';
import { startTcpProxy } from './support/tcp-proxy.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const COOLDOWN_MS = 30 * SECOND_MS;

const server = await startTestServer();
let account: Account;
let deviceId: string;
let code: string;

beforeEach(async () => {
  advanceClock(0);
  account = await createAccount(server);
  ({ deviceId, code } = await requestCode(server, account));
});

function postWrongCode() {
  const latestCode = server.mail.getLatestCode(account.email);
  return postCode(server, deviceId, latestCode === '000000' ? '000001' : '000000');
}

function postLatestCode() {
  return postCode(server, deviceId, server.mail.getLatestCode(account.email));
}

describe('the code mail', () => {
  it('has the code as the only 6-digit number of its subject and text', () => {
    const [mail] = server.mail.getMails(account.email);

    expect(mail?.subject?.match(/\d{6,}/g)).toEqual([code]);
    expect(mail?.text?.match(/\d{6,}/g)).toEqual([code]);
  });
});

describe('POST /auth/code', () => {
  it('signs the user in', async () => {
    const response = await postCode(server, deviceId, code);

    expect(response.body).toMatchObject({ user: { id: account.id, deviceTrusted: true } });
  });

  it('accepts a code once, also in parallel', async () => {
    const responses = await runInParallel(3, () => postCode(server, deviceId, code));

    expect(countOutcomes(responses)).toEqual({ '200': 1, '410 CODE_EXPIRED': 2 });
  });

  it('refuses the code on another device', async () => {
    expect(getOutcome(await postCode(server, randomUUID(), code))).toBe('410 CODE_EXPIRED');
  });

  it.each([
    [10 * MINUTE_MS - 1, '200'],
    [10 * MINUTE_MS, '410 CODE_EXPIRED'],
  ])('answers after %i ms with %s', async (ageMs, expectedOutcome) => {
    advanceClock(ageMs);

    expect(getOutcome(await postCode(server, deviceId, code))).toBe(expectedOutcome);
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const response = await postWrongCode();

    expect(response.body).toMatchObject({ status: 400, code: 'WRONG_CODE', remainingAttempts: 4 });
  });

  it('does not count a malformed code as an attempt', async () => {
    await postCode(server, deviceId, '12345');

    expect((await postWrongCode()).body).toMatchObject({ remainingAttempts: 4 });
  });

  it('accepts the correct code as the fifth attempt', async () => {
    await runInParallel(4, postWrongCode);

    expect(getOutcome(await postLatestCode())).toBe('200');
  });

  it('answers 429 to the fifth wrong code', async () => {
    await runInParallel(4, postWrongCode);

    expect(getOutcome(await postWrongCode())).toBe('429 TOO_MANY_CODE_ATTEMPTS');
  });

  it('refuses the correct code after five wrong ones', async () => {
    await runInParallel(5, postWrongCode);

    expect(getOutcome(await postLatestCode())).toBe('410 CODE_EXPIRED');
  });

  it('compares only five of twenty parallel guesses', async () => {
    expect(countOutcomes(await runInParallel(20, postWrongCode))).toEqual({
      '400 WRONG_CODE': 4,
      '429 TOO_MANY_CODE_ATTEMPTS': 1,
      '410 CODE_EXPIRED': 15,
    });
  });
});

describe('signing in again on the same device', () => {
  it('mails a usable code', async () => {
    await requestCode(server, account, deviceId);

    expect(getOutcome(await postLatestCode())).toBe('200');
  });

  it("keeps a live challenge's attempt count", async () => {
    await runInParallel(3, postWrongCode);

    await requestCode(server, account, deviceId);

    expect((await postWrongCode()).body).toMatchObject({ remainingAttempts: 1 });
  });

  it('starts a new challenge after five wrong codes', async () => {
    await runInParallel(5, postWrongCode);

    await requestCode(server, account, deviceId);

    expect((await postWrongCode()).body).toMatchObject({ remainingAttempts: 4 });
  });

  it('gives the challenge to the latest user', async () => {
    const colleague = await createAccount(server);
    const challenge = await requestCode(server, colleague, deviceId);

    const response = await postCode(server, deviceId, challenge.code);

    expect(response.body).toMatchObject({ user: { id: colleague.id } });
  });
});

describe('POST /auth/code/resend', () => {
  it('refuses inside 30 s and says how long to wait', async () => {
    advanceClock(COOLDOWN_MS - 2 * SECOND_MS);

    const response = await postResend(server, deviceId);

    expect(getOutcome(response)).toBe('429 RESEND_COOLDOWN');
    expect(response.get('Retry-After')).toBe('2');
  });

  it('mails a usable code after 30 s', async () => {
    advanceClock(COOLDOWN_MS);

    await postResend(server, deviceId);

    expect(server.mail.getMails(account.email)).toHaveLength(2);
    expect(getOutcome(await postLatestCode())).toBe('200');
  });

  it('invalidates the previous code', async () => {
    advanceClock(COOLDOWN_MS);

    await postResend(server, deviceId);

    expect(getOutcome(await postCode(server, deviceId, code))).toBe('400 WRONG_CODE');
  });

  it('keeps the attempt count', async () => {
    await runInParallel(3, postWrongCode);
    advanceClock(COOLDOWN_MS);

    await postResend(server, deviceId);

    expect((await postWrongCode()).body).toMatchObject({ remainingAttempts: 1 });
  });

  it('sends one mail for parallel requests', async () => {
    advanceClock(COOLDOWN_MS);

    const responses = await runInParallel(5, () => postResend(server, deviceId));

    expect(countOutcomes(responses)).toEqual({ '204': 1, '429 RESEND_COOLDOWN': 4 });
  });

  it('answers 410 without a live challenge', async () => {
    expect(getOutcome(await postResend(server, randomUUID()))).toBe('410 CODE_EXPIRED');
  });
});

describe('while SMTP is down', () => {
  async function startInstanceWithoutSmtp(mode: 'reset' | 'drop' = 'reset') {
    const proxy = await startTcpProxy(server.mail.url);
    proxy.setMode(mode);
    return startSecondInstance(server, { SMTP_URL: proxy.url });
  }

  it.each(['reset', 'drop'] as const)('sign-in says so when connections %s', async (mode) => {
    const response = await postLogin(await startInstanceWithoutSmtp(mode), account);

    expect(getOutcome(response)).toBe('503 MAIL_UNAVAILABLE');
  });

  it('a failed resend starts no cooldown', async () => {
    advanceClock(COOLDOWN_MS);

    const failed = await postResend(await startInstanceWithoutSmtp(), deviceId);

    expect(getOutcome(failed)).toBe('503 MAIL_UNAVAILABLE');
    expect(getOutcome(await postResend(server, deviceId))).toBe('204');
  });

  it('a failed resend leaves the previous code valid', async () => {
    advanceClock(COOLDOWN_MS);

    await postResend(await startInstanceWithoutSmtp(), deviceId);

    expect(getOutcome(await postCode(server, deviceId, code))).toBe('200');
  });

  it("failed mails do not use up the account's limit", async () => {
    const instance = await startInstanceWithoutSmtp();
    for (let count = 0; count < 10; count += 1) await postLogin(instance, account);

    expect(getOutcome(await postLogin(server, account))).toBe('200');
  });
});
