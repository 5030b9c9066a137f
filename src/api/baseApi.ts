import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { requestSettled } from '../store/connectivitySlice';
import { sessionRejected } from '../store/sessionSlice';
import type { ThunkExtra } from '../store/store';
import { convertToApiError, isTierLimitError, type ApiError } from './errors';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
}

/** The payload is the error code. */
export const tierLimitReached = createAction<string>('billing/tierLimitReached');

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { dispatch, extra },
) => {
  const { httpClient } = extra as ThunkExtra;
  const authorization = httpClient.defaults.headers.common.Authorization;
  try {
    const response = await httpClient.request({ ...request, data: body });
    dispatch(requestSettled({ wasAnswered: true }));
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    // A late answer to a previous session's request must not end the current session.
    const isCurrentSession = authorization === httpClient.defaults.headers.common.Authorization;
    dispatch(requestSettled({ wasAnswered: error.status !== null }));
    if (error.status === 401 && authorization && isCurrentSession) {
      dispatch(sessionRejected());
    }
    if (isTierLimitError(error)) {
      dispatch(tierLimitReached(error.code));
    }
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  // The default holds every refetch back until the slowest pending request has settled.
  invalidationBehavior: 'immediately',
  // Unsubscribed entries outlive their invalidation (store/offlineCache.ts), so they may be stale.
  refetchOnMountOrArgChange: true,
});
