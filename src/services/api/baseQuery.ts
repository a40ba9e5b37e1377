import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { type AxiosRequestConfig, isCancel } from 'axios';

import { serverReachabilityChanged } from '../../store/connectivitySlice';
import { sessionExpired } from '../../store/sessionSlice';
import type { RootState, StoreDependencies } from '../../store/types';
import { type ApiError, convertToApiError } from './errors';

/** Sends one request with the bearer token, and reports an expired session or unreachable server. */
export const sendRequest: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiError
> = async (config, { dispatch, extra, getState, signal }) => {
  const { httpClient } = extra as StoreDependencies;
  const { token } = (getState() as RootState).session;
  const reportReachability = (isReachable: boolean): void => {
    if (
      (getState() as RootState).connectivity.isServerReachable !== isReachable
    ) {
      dispatch(serverReachabilityChanged(isReachable));
    }
  };
  try {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await httpClient.request<unknown>({
      headers,
      signal,
      ...config,
    });
    reportReachability(true);
    return { data: response.data };
  } catch (cause) {
    const error = convertToApiError(cause);
    if (!isCancel(cause)) {
      reportReachability(error.status !== null);
    }
    const isCurrentToken =
      token !== null && token === (getState() as RootState).session.token;
    if (error.code === 'authentication_required' && isCurrentToken) {
      dispatch(sessionExpired());
    }
    return { error };
  }
};
