import { array, assert, asyncProperty, constant, constantFrom, oneof, record } from 'fast-check';

import { resendPendingChecks } from '@/store/thunks/checks';
import { closeResult, retryVerification, verifyToken } from '@/store/thunks/scan';

import { hashToken } from '../support/builders';
import { runCleanups } from '../support/cleanup';
import { startRuntime } from '../support/runtime';
import { waitUntil } from '../support/waiting';

const VALID_TOKENS = ['VALID_1', 'VALID_2'];
const TOKENS = [...VALID_TOKENS, 'UNKNOWN_1'];

type Runtime = Awaited<ReturnType<typeof startRuntime>>;
type Network = 'working' | 'dropRequest' | 'dropResponse';
type Step =
  | { kind: 'scan'; token: string; network: Network }
  | { kind: 'scanAndKill'; token: string }
  | { kind: 'retry' | 'resend'; network: Network }
  | { kind: 'restart' };

const anyToken = constantFrom(...TOKENS);
const anyNetwork = constantFrom<Network>('working', 'dropRequest', 'dropResponse');
const anyStep = oneof(
  {
    weight: 4,
    arbitrary: record({ kind: constant('scan'), token: anyToken, network: anyNetwork }),
  },
  { weight: 3, arbitrary: record({ kind: constantFrom('retry', 'resend'), network: anyNetwork }) },
  record({ kind: constant('scanAndKill'), token: anyToken }),
  record({ kind: constant('restart') }),
);

/** The guard's view: scanning a pass again is a new check only once its verdict was shown. */
function getExpectedTokens(steps: Step[]) {
  const checkedTokens: string[] = [];
  const tokensWithoutVerdict = new Set<string>();
  let greyScreenToken: string | null = null;

  for (const step of steps) {
    if (step.kind === 'scan' || step.kind === 'scanAndKill') {
      if (!tokensWithoutVerdict.has(step.token)) checkedTokens.push(step.token);
      tokensWithoutVerdict.add(step.token);
      greyScreenToken = step.token;
    }
    if (step.kind === 'restart' || step.kind === 'scanAndKill') greyScreenToken = null;

    const isAnswered =
      (step.kind === 'scan' || step.kind === 'retry') && step.network === 'working';
    if (isAnswered && greyScreenToken) {
      tokensWithoutVerdict.delete(greyScreenToken);
      greyScreenToken = null;
    }
  }
  return checkedTokens;
}

async function runStep({ api, getStore, restart }: Runtime, step: Step) {
  const { dispatch } = getStore();
  api.clearFaults();
  if ('network' in step && step.network !== 'working') api.failAlways('/verify', step.network);

  switch (step.kind) {
    case 'scan':
      dispatch(closeResult());
      return dispatch(verifyToken(step.token, 'camera'));
    case 'scanAndKill': {
      const requestCount = api.state.verifyRequests.length;
      api.failNext('/verify', { delayMs: 3000 });
      void dispatch(verifyToken(step.token, 'camera'));
      await waitUntil(() => expect(api.state.verifyRequests).toHaveLength(requestCount + 1));
      return restart();
    }
    case 'retry':
      return dispatch(retryVerification());
    case 'resend':
      return dispatch(resendPendingChecks());
    case 'restart':
      return restart();
  }
}

it('counts each check once for any order of scans, losses, retries and restarts', async () => {
  const property = asyncProperty(array(anyStep, { maxLength: 15, size: 'max' }), async (steps) => {
    const runtime = await startRuntime();
    for (const token of VALID_TOKENS) runtime.api.addPass({ token });

    for (const step of steps) await runStep(runtime, step);
    await runStep(runtime, { kind: 'resend', network: 'working' });

    const rows = runtime.api.getChecks();
    const { checks, shift } = runtime.getStore().getState();
    expect(rows.map((row) => row.tokenHash).sort()).toEqual(
      getExpectedTokens(steps).map(hashToken).sort(),
    );
    expect(shift.current?.totals).toEqual({
      allowCount: rows.filter((row) => row.verdict === 'ALLOW').length,
      denyCount: rows.filter((row) => row.verdict === 'DENY').length,
    });
    expect(checks.queue.pending).toEqual([]);
  });

  await assert(property.afterEach(runCleanups), { seed: 20270615, numRuns: 60 });
});
