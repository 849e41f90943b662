import { useMutation } from '@tanstack/react-query';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { getErrorMessage } from '@/lib/api/errors';
import type { OAuthAuthorization, OAuthCompletion, OAuthStart } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  clearPendingProvider,
  OAUTH_MUTATION_KEY,
  parseGrant,
  storePendingProvider,
} from '@/lib/oauth';

import { useRequireConnection } from './useConnection';

interface OAuthFlow<Provider> {
  getName(provider: Provider): string;
  start(provider: Provider, body: OAuthStart): Promise<{ data: OAuthAuthorization }>;
  /** Sends the grant to the server, and updates the cache. */
  complete(provider: Provider, body: OAuthCompletion): Promise<void>;
}

/**
 * Connects an account in the system's auth browser. Closing the browser cancels silently, and any
 * other failure opens a dialog that offers another attempt.
 */
export function useOAuth<Provider extends string>(flow: OAuthFlow<Provider>) {
  const { authBrowser } = useDeviceServices();
  const { confirm } = useFeedback();
  const requireConnection = useRequireConnection();

  async function completeAuthorization(provider: Provider, query: URLSearchParams): Promise<void> {
    await flow.complete(provider, parseGrant(query, flow.getName(provider)));
    playSuccessHaptic();
  }

  const authorization = useMutation({
    mutationKey: OAUTH_MUTATION_KEY,
    async mutationFn(provider: Provider): Promise<boolean> {
      const { data } = await flow.start(provider, { returnUrl: authBrowser.getReturnUrl() });
      await storePendingProvider(provider);
      const returnUrl = await authBrowser.openAuthSession(data.authorizationUrl);
      if (!returnUrl) return false;
      await clearPendingProvider();
      await completeAuthorization(provider, new URL(returnUrl).searchParams);
      return true;
    },
  });
  const pendingProvider = authorization.isPending ? authorization.variables : null;

  /** Resolves to whether the account was connected. */
  async function connectProvider(provider: Provider): Promise<boolean> {
    const name = flow.getName(provider);
    if (pendingProvider || !requireConnection(`connect ${name}`)) return false;
    try {
      return await authorization.mutateAsync(provider);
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

  return { connectProvider, completeAuthorization, pendingProvider };
}
