import { getProblemCode } from '@/services/api/errors';
import type { CheckPage, CheckQuery } from '@/types/api';

import { selectUser } from '../selectors';
import { totalsReceived } from '../slices/shift';
import type { AppThunk } from '../types';
import { handleShiftAccessLoss } from './shift';

/** Also updates the totals and the local history. */
export function fetchCheckPage(query: CheckQuery, timezone: string): AppThunk<Promise<CheckPage>> {
  return async (dispatch, getState, { api, history }) => {
    const user = selectUser(getState());
    try {
      const page = await api.listChecks(query);
      if (user && user === selectUser(getState())) {
        dispatch(totalsReceived(page.totals));
        for (const check of page.checks) history.save(user.id, check, timezone);
      }
      return page;
    } catch (error) {
      if (getProblemCode(error) === 'OUT_OF_SCOPE') dispatch(handleShiftAccessLoss(query.shiftId));
      throw error;
    }
  };
}
