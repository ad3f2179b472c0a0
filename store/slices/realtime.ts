import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState: { isConnected: false },
  reducers: {
    realtimeConnectionChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
    },
  },
});

export const { realtimeConnectionChanged } = realtimeSlice.actions;
