import { api } from '../api/generated';
import { sessionEnded, sessionStarted, type SessionEndReason } from './sessionSlice';
import type { AppThunk } from './store';

function activateToken(token: string): AppThunk {
  return (dispatch, _getState, { httpClient }) => {
    httpClient.defaults.headers.common.Authorization = `Bearer ${token}`;
    dispatch(sessionStarted());
  };
}

function clearSession(reason: SessionEndReason): AppThunk {
  return (dispatch, _getState, { httpClient }) => {
    delete httpClient.defaults.headers.common.Authorization;
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.tokenStorage.getToken().catch(error => {
      services.crashReporter.reportError(error);
      return null;
    });
    dispatch(token ? activateToken(token) : clearSession('expired'));
  };
}

export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.tokenStorage.setToken(token);
    dispatch(activateToken(token));
  };
}

export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(clearSession(reason));
    await Promise.all([services.tokenStorage.clearToken(), services.push.cancelAll()]);
  };
}
