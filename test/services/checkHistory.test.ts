import { createCheckHistory } from '@/services/storage/checkHistory';

import { buildCheck, EVENT } from '../support/builders';
import { captureConsole } from '../support/console';
import { createFakeStorage } from '../support/fakeStorage';

const DAY_END_MS = Date.parse('2027-06-16T00:00:00+02:00');
const SCOPE = { userId: 'guard', eventId: EVENT.id, dayEndMs: DAY_END_MS };

function createHistoryWithCheck(userId = SCOPE.userId) {
  const storage = createFakeStorage();
  const history = createCheckHistory(storage.openStorage().keyValue);
  const check = buildCheck();
  history.save(userId, check, EVENT.timezone);
  return { storage, history, check };
}

it('lists once a check that was saved twice', () => {
  const { history, check } = createHistoryWithCheck();

  history.save(SCOPE.userId, check, EVENT.timezone);

  expect(history.list(SCOPE)).toEqual([check]);
});

it.each([
  ['guard', { userId: 'another-guard' }],
  ['event', { eventId: 'another-event' }],
  ['day', { dayEndMs: Date.parse('2027-06-17T00:00:00+02:00') }],
])('lists nothing for another %s', (_name, overrides) => {
  const { history } = createHistoryWithCheck();

  expect(history.list({ ...SCOPE, ...overrides })).toEqual([]);
});

it.each([
  { nowMs: DAY_END_MS - 1, expectedCheckCount: 1 },
  { nowMs: DAY_END_MS, expectedCheckCount: 0 },
])('keeps $expectedCheckCount after pruning at $nowMs', ({ nowMs, expectedCheckCount }) => {
  const { history } = createHistoryWithCheck();

  history.prune(nowMs);

  expect(history.list(SCOPE)).toHaveLength(expectedCheckCount);
});

it.each(['guard-2', 'guard/2'])('keeps the checks of %s when "guard" is cleared', (userId) => {
  const { history, check } = createHistoryWithCheck(userId);

  history.clear('guard');

  expect(history.list({ ...SCOPE, userId })).toEqual([check]);
});

describe('with a corrupt record', () => {
  function listWithCorruptRecord() {
    const consoleOutput = captureConsole();
    const { storage, history } = createHistoryWithCheck();
    for (const key of storage.keyValueItems.keys()) storage.keyValueItems.set(key, 'Amara Diallo');
    const intactCheck = buildCheck();
    history.save(SCOPE.userId, intactCheck, EVENT.timezone);
    return { intactCheck, checks: history.list(SCOPE), messages: consoleOutput.takeMessages() };
  }

  it('lists the other checks', () => {
    const { intactCheck, checks } = listWithCorruptRecord();

    expect(checks).toEqual([intactCheck]);
  });

  it("logs the failure without the record's content", () => {
    const { messages } = listWithCorruptRecord();

    expect(messages).toEqual([expect.not.stringContaining('Amara')]);
  });
});
