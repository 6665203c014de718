import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { components } from '@/generated/api';

import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every failed request rejects with an `ApiError`. */
export type HttpClient = AxiosInstance;

export interface Authorization {
  getToken: () => string;
  onUnauthorized: (error: ApiError) => void;
}

export function createHttpClient(apiUrl: string, signal?: AbortSignal): HttpClient {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, signal });

  http.interceptors.response.use(
    undefined,
    (error: AxiosError<components['schemas']['ErrorBody']>) => {
      throw new ApiError(error.message, error.response?.status, error.response?.data);
    },
  );

  return http;
}

export function createAuthorizedHttpClient(
  apiUrl: string,
  authorization: Authorization,
  signal: AbortSignal,
): HttpClient {
  const http = createHttpClient(apiUrl, signal);

  http.interceptors.request.use((request) => {
    request.headers.setAuthorization(`Bearer ${authorization.getToken()}`);

    return request;
  });

  http.interceptors.response.use(undefined, (error: ApiError) => {
    if (error.kind === 'unauthorized' && !signal.aborted) {
      authorization.onUnauthorized(error);
    }

    throw error;
  });

  return http;
}
