import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';
import type { CheckHistory } from '@/services/storage/checkHistory';
import type { Credentials } from '@/services/storage/credentials';
import type { StateRecords } from '@/services/storage/stateRecords';
import type { Device } from '@/types/device';
import type { DuplicateReadFilter } from '@/utils/duplicateReadFilter';

import type { RootState } from './rootReducer';

/** The third argument of every thunk. */
export interface Services {
  apiUrl: string;
  api: ApiClient;
  queryClient: QueryClient;
  device: Device;
  credentials: Credentials;
  records: StateRecords;
  history: CheckHistory;
  duplicateReadFilter: DuplicateReadFilter;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
