import { getProblemCode } from '@/services/api/errors';
import type { LoginResponse } from '@/types/api';
import type { SignInValues } from '@/utils/formSchemas';

import { codeAttemptsExhausted, codeRequested, signInSubmitted } from '../slices/session';
import type { AppThunk } from '../types';
import { startSession } from './session';

export function signIn(values: SignInValues): AppThunk<Promise<LoginResponse['status']>> {
  return async (dispatch, _getState, { api, credentials }) => {
    dispatch(signInSubmitted());
    const email = values.email.trim().toLowerCase();
    const response = await api.logIn({
      email,
      password: values.password,
      deviceId: await credentials.getDeviceId(),
      trustToken: await credentials.getTrustToken(email),
    });

    if (response.status === 'code_required') dispatch(codeRequested(email));
    else await dispatch(startSession(response.sessionToken, response.user));
    return response.status;
  };
}

export function confirmCode(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, credentials }) => {
    try {
      const response = await api.confirmCode({ code, deviceId: await credentials.getDeviceId() });
      await credentials.saveTrustToken(email, response.trustToken);
      await dispatch(startSession(response.sessionToken, response.user));
    } catch (error) {
      if (getProblemCode(error) === 'TOO_MANY_CODE_ATTEMPTS') dispatch(codeAttemptsExhausted());
      throw error;
    }
  };
}

export function resendCode(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, credentials }) =>
    api.resendCode({ deviceId: await credentials.getDeviceId() });
}
