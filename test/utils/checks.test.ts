import { mergeCheckRows } from '@/utils/checkRows';
import { createConfirmedCheck, findReusableCheck } from '@/utils/checks';

import {
  buildCheck,
  buildLocalCheck,
  buildPendingCheck,
  buildVerdictResponse,
} from '../support/builders';
import { HOUR_MS, MINUTE_MS, START_TIME } from '../support/clock';

const START_MS = Date.parse(START_TIME);

describe('findReusableCheck', () => {
  const pendingCheck = buildPendingCheck();
  const unseenCheck = { ...buildLocalCheck(), checkedAt: START_TIME };
  const queue = { pending: [pendingCheck], unseen: [unseenCheck] };

  it('finds a pending check of any age', () => {
    expect(findReusableCheck(queue, pendingCheck, START_MS + HOUR_MS)).toBe(pendingCheck);
  });

  it('finds a recent unseen check', () => {
    expect(findReusableCheck(queue, unseenCheck, START_MS + MINUTE_MS)).toBe(unseenCheck);
  });

  it('skips an unseen check that is more than 2 minutes old', () => {
    expect(findReusableCheck(queue, unseenCheck, START_MS + 3 * MINUTE_MS)).toBeUndefined();
  });

  it.each(['shiftId', 'tokenHash'])('skips a check with another %s', (field) => {
    const scan = { ...pendingCheck, [field]: 'other' };

    expect(findReusableCheck(queue, scan, START_MS)).toBeUndefined();
  });
});

it('createConfirmedCheck leaves out the photo URL', () => {
  const response = buildVerdictResponse({ photoUrl: 'https://api.example.com/photos/1' });

  expect(createConfirmedCheck(buildLocalCheck(), response)).not.toHaveProperty('photoUrl');
});

describe('mergeCheckRows', () => {
  const noSources = {
    pendingChecks: [],
    localChecks: [],
    serverChecks: [],
    hasMoreServerChecks: false,
  };
  const oldCheck = buildCheck({ scannedAt: '2027-06-15T08:00:00.000Z' });
  const deniedCheck = buildCheck({ scannedAt: '2027-06-15T09:00:00.000Z', verdict: 'DENY' });
  const pendingCheck = buildPendingCheck({ scannedAt: '2027-06-15T10:00:00.000Z' });
  const sources = {
    ...noSources,
    pendingChecks: [pendingCheck],
    localChecks: [oldCheck],
    serverChecks: [deniedCheck],
  };

  it('orders all sources newest first', () => {
    expect(mergeCheckRows(sources, 'all')).toEqual([pendingCheck, deniedCheck, oldCheck]);
  });

  it('lists only checks with the verdict of the filter', () => {
    expect(mergeCheckRows(sources, 'DENY')).toEqual([deniedCheck]);
  });

  it('ends at the last server row while the server has more pages', () => {
    const rows = mergeCheckRows({ ...sources, hasMoreServerChecks: true }, 'all');

    expect(rows).toEqual([pendingCheck, deniedCheck]);
  });

  it("replaces a pending check with the server's row of the same id", () => {
    const serverCheck = buildCheck({ id: pendingCheck.id });

    const rows = mergeCheckRows(
      { ...noSources, pendingChecks: [pendingCheck], serverChecks: [serverCheck] },
      'all',
    );

    expect(rows).toEqual([serverCheck]);
  });
});
