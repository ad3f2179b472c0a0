import { resendPendingChecks } from '@/store/thunks/checks';
import { closeResult, retryVerification, verifyToken } from '@/store/thunks/scan';
import { expireSession, signOut } from '@/store/thunks/session';

import { buildVerdictResponse, hashToken } from '../support/builders';
import { MINUTE_MS } from '../support/clock';
import type { Fault } from '../support/fakeApi/faults';
import { startRuntime } from '../support/runtime';
import { advanceTime, waitUntil } from '../support/waiting';

const TOKEN = 'GATE_0042';

async function startShift() {
  const runtime = await startRuntime();
  const { api } = runtime;
  const { dispatch, getState } = runtime.getStore();

  return {
    ...runtime,
    dispatch,
    getPendingChecks: () => getState().checks.queue.pending,
    getPhase: () => getState().scan.step.phase,
    async scan(fault?: Fault, token = TOKEN) {
      if (fault) api.failNext('/verify', fault);
      dispatch(closeResult());
      await dispatch(verifyToken(token, 'camera'));
    },
    /** Starts `request`, and resolves once the server has it and holds its response for 1 s. */
    async delayResponse(request: () => Promise<unknown>) {
      const requestCount = api.state.verifyRequests.length;
      api.failNext('/verify', { delayMs: 1000 });
      const completion = request();
      await waitUntil(() => expect(api.state.verifyRequests).toHaveLength(requestCount + 1));
      return {
        async deliver() {
          await advanceTime(1000);
          await completion;
        },
      };
    },
  };
}

it('stores the check before its request is answered', async () => {
  const { device, scan, delayResponse } = await startShift();

  await delayResponse(scan);

  expect(device.storage.getStoredText()).toContain(hashToken(TOKEN));
});

it.each<[string, Fault]>([
  ['a 429', { refusal: 'RATE_LIMITED' }],
  ['a 500', { refusal: 'INTERNAL_ERROR' }],
  ['a 503', { refusal: 'SERVICE_UNAVAILABLE' }],
  ['a 204', { status: 204, body: '' }],
  ["a proxy's HTML 401", { status: 401, body: '<html>Sign in to the Wi-Fi</html>' }],
  ["a proxy's HTML 403", { status: 403, body: '<html>Forbidden</html>' }],
  ["a gateway's JSON 403", { status: 403, body: { status: 403, code: 'forbidden' } }],
  ['JSON without a verdict', { status: 200, body: { status: 'ok' } }],
  ["another check's verdict", { status: 200, body: buildVerdictResponse() }],
])('keeps the check pending after %s', async (_description, fault) => {
  const { scan, getPendingChecks, getPhase } = await startShift();

  await scan(fault);

  expect(getPhase()).toBe('unanswered');
  expect(getPendingChecks()).toMatchObject([{ syncState: 'pending' }]);
});

it.each(['VALIDATION_FAILED', 'CHECK_CONFLICT'] as const)(
  'removes a check that is refused with %s',
  async (refusal) => {
    const { scan, getPendingChecks } = await startShift();

    await scan({ refusal });

    expect(getPendingChecks()).toEqual([]);
  },
);

it('removes a check that is refused with OUT_OF_SCOPE, and closes its shift', async () => {
  const { api, scan, getPendingChecks } = await startShift();
  const shift = api.getOpenShift();

  await scan({ refusal: 'OUT_OF_SCOPE' });

  expect(getPendingChecks()).toEqual([]);
  await waitUntil(() => expect(shift.endedAt).not.toBeNull());
});

it('does not let a check that keeps failing block the next one', async () => {
  const { api, dispatch, scan } = await startShift();
  await scan('dropRequest', 'FIRST_PASS');
  await scan('dropRequest', 'SECOND_PASS');
  api.failNext('/verify', { refusal: 'INTERNAL_ERROR' });
  await dispatch(resendPendingChecks());

  await dispatch(resendPendingChecks());

  expect(api.getChecks()[0]?.tokenHash).toBe(hashToken('SECOND_PASS'));
});

it('does not resend a check whose request is in flight', async () => {
  const { api, dispatch, scan, delayResponse } = await startShift();
  await delayResponse(scan);

  await dispatch(resendPendingChecks());

  expect(api.state.verifyRequests).toHaveLength(1);
});

describe('a rescan', () => {
  it.each([
    { ageMs: 2 * MINUTE_MS, expectedCheckCount: 1 },
    { ageMs: 2 * MINUTE_MS + 1, expectedCheckCount: 2 },
  ])(
    '$ageMs ms after an unseen verdict leaves $expectedCheckCount stored',
    async ({ ageMs, expectedCheckCount }) => {
      const { api, dispatch, scan } = await startShift();
      await scan('dropResponse');
      await dispatch(resendPendingChecks());
      await advanceTime(ageMs);

      await scan();

      expect(api.getChecks()).toHaveLength(expectedCheckCount);
    },
  );

  it('during a background resend is the same check', async () => {
    const { api, dispatch, scan, delayResponse } = await startShift();
    await scan('dropRequest');
    const resend = await delayResponse(() => dispatch(resendPendingChecks()));

    await scan();
    await resend.deliver();

    expect(api.getChecks()).toHaveLength(1);
  });

  it('after a seen verdict is a new check, also when a resend answers late', async () => {
    const { api, dispatch, scan, delayResponse } = await startShift();
    await scan('dropRequest');
    const resend = await delayResponse(() => dispatch(resendPendingChecks()));
    await dispatch(retryVerification());
    await resend.deliver();

    await scan();

    expect(api.getChecks()).toHaveLength(2);
  });
});

it('shows no verdict for a response that is handled after the app was suspended', async () => {
  const { scan, delayResponse, getPhase } = await startShift();
  const request = await delayResponse(scan);

  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await request.deliver();

  expect(getPhase()).toBe('unanswered');
});

describe('a response that arrives', () => {
  it('after the session expired leaves the check stored for its guard', async () => {
    const { device, guard, dispatch, scan, delayResponse } = await startShift();
    const request = await delayResponse(scan);

    dispatch(expireSession());
    await request.deliver();

    expect(device.storage.keyValueItems.get(`queue/${guard.user.id}`)).toContain(hashToken(TOKEN));
  });

  it('after sign-out stores nothing', async () => {
    const { device, dispatch, scan, delayResponse } = await startShift();
    const request = await delayResponse(scan);

    await dispatch(signOut());
    await request.deliver();

    expect(device.storage.getStoredText()).not.toContain(hashToken(TOKEN));
  });
});

it('asks that no request is cached', async () => {
  const { api, scan } = await startShift();

  await scan();

  expect(api.getRequests('/verify')[0]?.headers['cache-control']).toBe('no-store');
});
