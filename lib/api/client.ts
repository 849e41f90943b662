import { onlineManager } from '@tanstack/react-query';
import { AxiosError, CanceledError, type InternalAxiosRequestConfig, isCancel } from 'axios';

import { toApiError } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;
const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

interface Credentials {
  token: string;
  userId: string;
  /** Called when the server answers 401 to `token`. */
  onUnauthorized: () => void;
}

interface CallConfig extends InternalAxiosRequestConfig {
  isRetry?: boolean;
  /** The account that was signed in when the call started. */
  userId?: string;
}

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

client.instance.interceptors.request.use((config: CallConfig) => {
  // A retry keeps its original header, even if another account has signed in since.
  if (credentials && !config.isRetry) {
    config.headers.set('Authorization', formatBearerHeader(credentials.token), false);
    config.userId = credentials.userId;
  }
  return config;
});

client.instance.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    // The caller would write the response into the cache of the account that is now signed in.
    const { userId }: CallConfig = response.config;
    if (userId && credentials && userId !== credentials.userId) {
      throw new CanceledError(`userId=${userId} is no longer signed in`);
    }
    return response;
  },
  (error: AxiosError) => {
    const { config, code } = error;
    if (!config || isCancel(error)) throw error;

    // Every write of the API is idempotent, so any call can be repeated.
    if (TIMEOUT_CODES.includes(code) && !(config as CallConfig).isRetry) {
      const retryConfig: CallConfig = { ...config, isRetry: true };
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
