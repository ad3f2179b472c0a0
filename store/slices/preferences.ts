import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Preferences } from '@/types/preferences';

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  isSoundEnabled: true,
  isHardwareScannerEnabled: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
