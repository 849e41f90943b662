import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type InternalAxiosRequestConfig, isCancel } from 'axios';

import { toApiError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;
const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

interface Credentials {
  token: string;
  /** Called when the server answers 401 to `token`. */
  onUnauthorized: () => void;
}

type RetryableConfig = InternalAxiosRequestConfig & { isRetry?: boolean };

let credentials: Credentials | null = null;

/** Must run before the first query key is built, because the keys contain `apiUrl`. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/$/, ''), timeout: REQUEST_TIMEOUT_MS });
}

export function setApiCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

/** Returns the absolute URL of `path` on the API's host. */
export function getApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

client.instance.interceptors.request.use((config: RetryableConfig) => {
  // A retry keeps its original header, even if another account has signed in since.
  if (credentials && !config.isRetry) {
    config.headers.set('Authorization', formatBearerHeader(credentials.token), false);
  }
  return config;
});

client.instance.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (error: AxiosError) => {
    const { config, code } = error;
    if (!config || isCancel(error)) throw error;

    // Every write of the API is idempotent, so any call can be repeated.
    if (TIMEOUT_CODES.includes(code) && !(config as RetryableConfig).isRetry) {
      const retryConfig: RetryableConfig = { ...config, isRetry: true };
      return client.instance.request(retryConfig);
    }

    const apiError = toApiError(error);
    onlineManager.setOnline(!apiError.isUnreachable);
    const hasCurrentToken =
      credentials && config.headers.Authorization === formatBearerHeader(credentials.token);
    if (apiError.status === 401 && hasCurrentToken) credentials?.onUnauthorized();
    throw apiError;
  },
);
