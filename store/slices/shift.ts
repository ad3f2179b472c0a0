import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ShiftTotals } from '@/types/api';
import type { ActiveShift } from '@/types/session';

import { sessionEnded } from './session';

/** What the server has stopped letting the guard cover. */
type AccessLoss = { scope: 'zone'; zoneName: string } | { scope: 'event' };

interface ShiftState {
  current: ActiveShift | null;
  /** The event whose zones the Zone picker lists. */
  selectedEvent: ActiveShift['event'] | null;
  accessLoss: AccessLoss | null;
}

const initialState: ShiftState = { current: null, selectedEvent: null, accessLoss: null };

export const shiftSlice = createSlice({
  name: 'shift',
  initialState,
  reducers: {
    eventSelected(state, { payload }: PayloadAction<ActiveShift['event']>) {
      state.selectedEvent = { id: payload.id, name: payload.name, timezone: payload.timezone };
      state.accessLoss = null;
    },
    shiftStarted: (_state, { payload: shift }: PayloadAction<ActiveShift>) => ({
      current: shift,
      selectedEvent: shift.event,
      accessLoss: null,
    }),
    /** Totals arrive out of order and for earlier shifts, so only a higher count applies. */
    totalsReceived({ current }, { payload }: PayloadAction<ShiftTotals>) {
      if (current?.id !== payload.shiftId) return;
      current.totals.allowCount = Math.max(current.totals.allowCount, payload.allowCount);
      current.totals.denyCount = Math.max(current.totals.denyCount, payload.denyCount);
    },
    zoneAccessLost: (_state, { payload: shift }: PayloadAction<ActiveShift>) => ({
      current: null,
      selectedEvent: shift.event,
      accessLoss: { scope: 'zone' as const, zoneName: shift.zone.name },
    }),
    eventAccessLost(state) {
      state.accessLoss = { scope: 'event' };
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { shiftStarted, totalsReceived, zoneAccessLost, eventAccessLost, eventSelected } =
  shiftSlice.actions;
