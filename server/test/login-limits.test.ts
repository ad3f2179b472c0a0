import { beforeEach, describe, expect, it } from 'vitest';
import { SHARED_LIMITS } from '../src/rate-limiters.js';
import { advanceClock, MINUTE_MS } from './support/clock.js';
import { createGuard, postLogin, requestCode, signIn } from './support/guard-fixtures.js';
import { type Account, buildAccount, createAccount } from './support/platform-fixtures.js';
import { countOutcomes, getOutcome, runInParallel } from './support/responses.js';
import { startSecondInstance, startTestServer } from './support/test-server.js';

const server = await startTestServer({ TRUST_PROXY: '1' });

beforeEach(async () => {
  await server.query('delete from rate_limits');
});

function failLogins(count: number, login: Parameters<typeof postLogin>[1]) {
  return runInParallel(count, () => postLogin(server, { ...login, password: 'wrong' }));
}

function postLoginFrom(address: string, account: Account, instance = server) {
  return postLogin(instance, account, { 'X-Forwarded-For': address });
}

describe('failed sign-ins for one account', () => {
  it('are limited to ten, also in parallel', async () => {
    const responses = await failLogins(15, await createAccount(server));

    expect(countOutcomes(responses)).toEqual({
      '401 INVALID_CREDENTIALS': 10,
      '429 RATE_LIMITED': 5,
    });
  });

  it('are limited for an unknown email too', async () => {
    const responses = await failLogins(11, buildAccount());

    expect(countOutcomes(responses)['429 RATE_LIMITED']).toBe(1);
  });

  it('are shared between instances', async () => {
    const account = await createAccount(server);
    await failLogins(10, account);

    const response = await postLogin(await startSecondInstance(server), account);

    expect(getOutcome(response)).toBe('429 RATE_LIMITED');
  });

  it('are forgotten after 15 minutes', async () => {
    const account = await createAccount(server);
    await failLogins(11, account);

    advanceClock(15 * MINUTE_MS);

    expect(getOutcome(await postLogin(server, account))).toBe('200');
  });

  it('on untrusted devices do not lock a trusted phone out', async () => {
    const guard = await createGuard(server);
    await failLogins(11, { email: guard.email, deviceId: guard.deviceId });

    expect((await postLogin(server, guard)).body).toMatchObject({ status: 'authenticated' });
  });

  it('are limited on a trusted phone too', async () => {
    const guard = await createGuard(server);
    await failLogins(10, guard);

    expect(getOutcome(await postLogin(server, guard))).toBe('429 RATE_LIMITED');
  });
});

describe('failed sign-ins from one address', () => {
  /** Records one real failure, then raises its counter to spare 499 password hashes. */
  async function exhaustAddress(address: string) {
    await postLoginFrom(address, buildAccount());
    await server.query(`update rate_limits set points = $1 where key like 'addressLogin%'`, [
      SHARED_LIMITS.addressLoginFailures.points,
    ]);
  }

  it.each([
    ['203.0.113.7', '203.0.113.7', '429 RATE_LIMITED'],
    ['203.0.113.7', '203.0.113.8', '200'],
    ['::ffff:203.0.113.7', '::ffff:203.0.113.8', '200'],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', '429 RATE_LIMITED'],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', '200'],
  ])('at the limit for %s answer %s with %s', async (exhausted, address, expectedOutcome) => {
    await exhaustAddress(exhausted);

    const response = await postLoginFrom(address, await createAccount(server));

    expect(getOutcome(response)).toBe(expectedOutcome);
  });

  it('do not lock a trusted phone out', async () => {
    const guard = await createGuard(server);
    await exhaustAddress('203.0.113.7');

    expect(getOutcome(await postLoginFrom('203.0.113.7', guard))).toBe('200');
  });

  it('cannot be evaded with X-Forwarded-For when no proxy is trusted', async () => {
    const direct = await startSecondInstance(server, { TRUST_PROXY: '' });
    await exhaustAddress('127.0.0.1');

    const response = await postLoginFrom('203.0.113.9', await createAccount(server), direct);

    expect(getOutcome(response)).toBe('429 RATE_LIMITED');
  });

  it('do not block 200 guards who each mistype once', { timeout: 180_000 }, async () => {
    const responsesByLane = await runInParallel(10, async () => {
      const responses = [];
      for (let count = 0; count < 20; count += 1) {
        const account = await createAccount(server);
        await failLogins(1, account);
        responses.push(await postLogin(server, account));
      }
      return responses;
    });

    expect(countOutcomes(responsesByLane.flat())).toEqual({ '200': 200 });
  });
});

describe('code mails for one account', () => {
  async function requestCodes(count: number, account: Account) {
    for (let index = 0; index < count; index += 1) await requestCode(server, account);
  }

  it('are limited to ten, across devices', async () => {
    const account = await createAccount(server);
    await requestCodes(10, account);

    expect(getOutcome(await postLogin(server, account))).toBe('429 RATE_LIMITED');
    expect(server.mail.getMails(account.email)).toHaveLength(10);
  });

  it('count from zero after a correct code', async () => {
    const account = await createAccount(server);
    await requestCodes(9, account);

    await signIn(server, account);

    expect(getOutcome(await postLogin(server, account))).toBe('200');
  });
});
