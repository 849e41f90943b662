import { useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import type { OAuthAuthorization, OAuthCompletion, OAuthStart } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';

import { useRequireConnection } from './useConnection';

interface OAuthFlow<Provider> {
  getName(provider: Provider): string;
  start(provider: Provider, body: OAuthStart): Promise<{ data: OAuthAuthorization }>;
  /** Sends the grant to the server, and updates the cache. */
  complete(provider: Provider, body: OAuthCompletion): Promise<void>;
}

/** Throws if `returnUrl` carries the provider's error instead of a code. */
function parseReturnUrl(returnUrl: string, providerName: string): OAuthCompletion {
  const { searchParams } = new URL(returnUrl);
  const code = searchParams.get('code');
  const state = searchParams.get('state');
  if (code && state) return { code, state };

  const message =
    searchParams.get('error') === 'access_denied'
      ? `Access wasn’t allowed, so nothing changed. To connect, allow it on the ${providerName} page.`
      : `${providerName} couldn’t finish connecting. Please try again.`;
  throw new ApiError({ code: 'authorization_failed', message });
}

/**
 * Connects an account in the system's auth browser. Closing the browser cancels silently, and any
 * other failure opens a dialog that offers another attempt.
 */
export function useOAuth<Provider extends string>(flow: OAuthFlow<Provider>) {
  const { authBrowser } = useDeviceServices();
  const { confirm } = useFeedback();
  const requireConnection = useRequireConnection();
  const [pendingProvider, setPendingProvider] = useState<Provider | null>(null);

  async function authorizeProvider(provider: Provider): Promise<boolean> {
    setPendingProvider(provider);
    try {
      const { data } = await flow.start(provider, { returnUrl: authBrowser.getReturnUrl() });
      const returnUrl = await authBrowser.openAuthSession(data.authorizationUrl);
      if (!returnUrl) return false;
      await flow.complete(provider, parseReturnUrl(returnUrl, flow.getName(provider)));
      playSuccessHaptic();
      return true;
    } finally {
      setPendingProvider(null);
    }
  }

  /** Resolves to whether the account was connected. */
  async function connectProvider(provider: Provider): Promise<boolean> {
    const name = flow.getName(provider);
    if (pendingProvider || !requireConnection(`connect ${name}`)) return false;
    try {
      return await authorizeProvider(provider);
    } catch (error) {
      const shouldRetry = await confirm({
        title: `We couldn’t connect ${name}`,
        message: getErrorMessage(error),
        confirmLabel: 'Try again',
        cancelLabel: 'Not now',
      });
      return shouldRetry && connectProvider(provider);
    }
  }

  return { connectProvider, pendingProvider };
}
