import { configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '@/services/api/client';
import { createQueryClient } from '@/services/api/queryClient';
import { createCheckHistory } from '@/services/storage/checkHistory';
import { createCredentials } from '@/services/storage/credentials';
import { createStateRecords } from '@/services/storage/stateRecords';
import type { Device } from '@/types/device';
import { createDuplicateReadFilter } from '@/utils/duplicateReadFilter';

import { createHintExpiryMiddleware } from './hintExpiry';
import { persistState } from './persistence';
import { rootReducer } from './rootReducer';
import { expireSession, restoreSession } from './thunks/session';
import type { AppStore, Services } from './types';

export interface AppRuntime {
  store: AppStore;
  services: Services;
  /** Keeps a late response from writing over the records of the runtime that replaces this one. */
  stopPersisting(): void;
}

/** Creates the services and the store, and restores what the last run saved. */
export async function createAppRuntime(device: Device, apiUrl: string): Promise<AppRuntime> {
  const storage = await device.openStorage();
  const records = createStateRecords(storage.keyValue);

  const services: Services = {
    apiUrl,
    api: createApiClient({
      apiUrl,
      getSessionToken: () => store.getState().session.current?.token,
      onUnauthenticated: () => store.dispatch(expireSession()),
    }),
    queryClient: createQueryClient(),
    device,
    credentials: createCredentials(storage.secure),
    records,
    history: createCheckHistory(storage.keyValue),
    duplicateReadFilter: createDuplicateReadFilter(),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: {
      preferences: records.preferences.load() ?? undefined,
      clock: records.clock.load() ?? undefined,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole state on every camera frame.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createHintExpiryMiddleware()),
    // The state holds the session token.
    devTools: false,
  });

  const stopPersisting = persistState(store, records);
  await store.dispatch(restoreSession());
  return { store, services, stopPersisting };
}
