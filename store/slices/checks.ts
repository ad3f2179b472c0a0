import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { VerdictResponse } from '@/types/api';
import type { CheckQueue, LocalCheck, PendingCheck } from '@/types/checks';
import { isVerdictStale } from '@/utils/checks';

import { sessionEnded } from './session';

interface ChecksState {
  /** The signed-in guard's. */
  queue: CheckQueue;
  /** Checks that the server refused for good and that the guard has yet to be told about. */
  rejectedCheckIds: string[];
}

type Confirmation = Pick<VerdictResponse, 'checkId' | 'checkedAt' | 'serverTime'>;

const initialState: ChecksState = { queue: { pending: [], unseen: [] }, rejectedCheckIds: [] };

export const checksSlice = createSlice({
  name: 'checks',
  initialState,
  reducers: {
    /** No request survives a restart, so every loaded check is unanswered. */
    queueLoaded(state, { payload: queue }: PayloadAction<CheckQueue>) {
      state.queue.pending = queue.pending.map((check) => ({ ...check, syncState: 'pending' }));
      state.queue.unseen = queue.unseen;
    },
    /** Moves the check to the end, so that one which keeps failing does not block the others. */
    checkSent({ queue }, { payload: check }: PayloadAction<LocalCheck>) {
      const isConfirmed = removePendingCheck(queue, check.id)?.syncState === 'confirmed';
      queue.pending.push({ ...check, syncState: isConfirmed ? 'confirmed' : 'sent' });
    },
    checkUnanswered({ queue }, { payload: checkId }: PayloadAction<string>) {
      const check = queue.pending.find(({ id }) => id === checkId);
      if (check?.syncState === 'sent') check.syncState = 'pending';
    },
    /** The check stays queued, because only a `/verify` response carries its verdict. */
    checkConfirmedBySocket({ queue }, { payload: checkId }: PayloadAction<string>) {
      const check = queue.pending.find(({ id }) => id === checkId);
      if (check) check.syncState = 'confirmed';
    },
    checkAnswered({ queue }, { payload }: PayloadAction<Confirmation>) {
      const { checkId, checkedAt, serverTime } = payload;
      const check = removePendingCheck(queue, checkId);
      // A second answer to one check must not mark a verdict that was shown as unseen.
      if (!check) return;
      queue.unseen = [
        ...queue.unseen.filter(({ id }) => id !== checkId),
        { ...check, checkedAt },
      ].filter((unseenCheck) => !isVerdictStale(unseenCheck.checkedAt, Date.parse(serverTime)));
    },
    verdictSeen({ queue }, { payload: checkId }: PayloadAction<string>) {
      queue.unseen = queue.unseen.filter(({ id }) => id !== checkId);
    },
    checkRejected(state, { payload: checkId }: PayloadAction<string>) {
      removePendingCheck(state.queue, checkId);
      if (!state.rejectedCheckIds.includes(checkId)) state.rejectedCheckIds.push(checkId);
    },
    rejectionsReported(state) {
      state.rejectedCheckIds = [];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

function removePendingCheck(queue: CheckQueue, checkId: string): PendingCheck | undefined {
  const index = queue.pending.findIndex(({ id }) => id === checkId);
  return index === -1 ? undefined : queue.pending.splice(index, 1)[0];
}

export const {
  queueLoaded,
  checkSent,
  checkUnanswered,
  checkConfirmedBySocket,
  checkAnswered,
  verdictSeen,
  checkRejected,
  rejectionsReported,
} = checksSlice.actions;
