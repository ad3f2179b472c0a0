import type { Unsubscribe } from '@reduxjs/toolkit';

import type { StateRecords } from '@/services/storage/stateRecords';

import type { RootState } from './rootReducer';
import { selectUser } from './selectors';
import type { AppStore } from './types';

/** Saves each change before the `dispatch` call that made it returns, until unsubscribed. */
export function persistState(store: AppStore, records: StateRecords): Unsubscribe {
  let savedState = store.getState();

  return store.subscribe(() => {
    const state = store.getState();
    const previousState = savedState;
    savedState = state;

    function saveIfChanged<Data>(
      selectData: (rootState: RootState) => Data,
      record: { save(data: Data): void },
    ): void {
      if (selectData(state) !== selectData(previousState)) record.save(selectData(state));
    }

    saveIfChanged(({ preferences }) => preferences, records.preferences);
    saveIfChanged(({ clock }) => clock, records.clock);
    saveIfChanged(({ shift }) => shift.current, records.shift);
    saveIfChanged(({ session }) => session.current?.user ?? null, records.user);

    // When a session ends the queue leaves memory, and its record waits for the same guard.
    const user = selectUser(state);
    if (user) saveIfChanged(({ checks }) => checks.queue, records.getCheckQueue(user.id));
  });
}
