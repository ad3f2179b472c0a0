import { combineSlices } from '@reduxjs/toolkit';

import { checksSlice } from './slices/checks';
import { clockSlice } from './slices/clock';
import { preferencesSlice } from './slices/preferences';
import { realtimeSlice } from './slices/realtime';
import { scanSlice } from './slices/scan';
import { sessionSlice } from './slices/session';
import { shiftSlice } from './slices/shift';

export const rootReducer = combineSlices(
  checksSlice,
  clockSlice,
  preferencesSlice,
  realtimeSlice,
  scanSlice,
  sessionSlice,
  shiftSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
