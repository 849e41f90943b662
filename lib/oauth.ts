import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from './api/errors';
import type { OAuthCompletion } from './api/generated';

export const OAUTH_MUTATION_KEY = ['oauth'];

// Android can end the app's process while the consent page is open.
const PENDING_PROVIDER_KEY = 'whenabouts.pendingOAuthProvider';

export function storePendingProvider(provider: string): Promise<void> {
  return AsyncStorage.setItem(PENDING_PROVIDER_KEY, provider);
}

/** The provider of the last consent page whose return URL has not been read. */
export function loadPendingProvider(): Promise<string | null> {
  return AsyncStorage.getItem(PENDING_PROVIDER_KEY);
}

export function clearPendingProvider(): Promise<void> {
  return AsyncStorage.removeItem(PENDING_PROVIDER_KEY);
}

/** Reads the `query` of a return URL. Throws if it carries the provider's error and no code. */
export function parseGrant(query: URLSearchParams, providerName: string): OAuthCompletion {
  const code = query.get('code');
  const state = query.get('state');
  if (code && state) return { code, state };

  const message =
    query.get('error') === 'access_denied'
      ? `Access wasn’t allowed, so nothing changed. To connect, allow it on the ${providerName} page.`
      : `${providerName} couldn’t finish connecting. Please try again.`;
  throw new ApiError({ code: 'authorization_failed', message });
}
