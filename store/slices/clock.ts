import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is the server's clock minus the phone's. */
  initialState: { offsetMs: 0 },
  reducers: {
    serverTimeReceived: {
      prepare: (serverTimeMs: number) => ({ payload: serverTimeMs - Date.now() }),
      reducer(state, { payload: offsetMs }: PayloadAction<number>) {
        state.offsetMs = offsetMs;
      },
    },
  },
});

export const { serverTimeReceived } = clockSlice.actions;
