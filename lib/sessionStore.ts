import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '@/services/types';

import { formatBearerHeader, setApiCredentials } from './api/client';
import { type Account, renewAuthToken, signOut as revokeToken } from './api/generated';
import { getAccountQueryKey } from './api/generated/@tanstack/react-query.gen';
import { countQueuedWrites, resumeQueue } from './mutationQueue';
import {
  eraseStoredCache,
  eraseStoredQueue,
  persistAccountData,
  type Persistence,
} from './persistence';
import { getTokenUserId, isRenewalDue } from './token';

type SessionState =
  { status: 'loading' | 'signedOut'; token: null } | { status: 'signedIn'; token: string };

interface SessionStore {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Restores the stored session and keeps its token fresh. Returns the stop function. */
  start(): () => void;
  signIn(session: { token: string; account: Account }): Promise<void>;
  /** Ends the session at once, and revokes its token if the server is reachable. */
  signOut(): Promise<void>;
  /** Erases the account's token, cache, queue and notifications from this device. */
  endSession(): Promise<void>;
  /** Ends a session whose token the server has refused. Unsent writes wait for the next sign-in. */
  expireSession(): void;
}

interface SessionStoreOptions {
  queryClient: QueryClient;
  services: DeviceServices;
  onExpired(unsentWriteCount: number): void;
}

export function createSessionStore(options: SessionStoreOptions): SessionStore {
  const { queryClient, services, onExpired } = options;
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'loading', token: null };
  let persistence: Persistence | null = null;

  function setToken(token: string | null): void {
    setApiCredentials(
      token ? { token, userId: getTokenUserId(token), onUnauthorized: expireSession } : null,
    );
    state = token ? { status: 'signedIn', token } : { status: 'signedOut', token: null };
    listeners.forEach((listener) => listener());
  }

  function unloadAccountData(): void {
    persistence?.stop();
    queryClient.clear();
  }

  async function beginSession(token: string, account?: Account): Promise<void> {
    unloadAccountData();
    persistence = persistAccountData(queryClient, getTokenUserId(token));
    await persistence.restored;
    if (account) queryClient.setQueryData(getAccountQueryKey(), account);
    setToken(token);
    resumeQueue(queryClient);
  }

  async function closeSession({ keepsQueue }: { keepsQueue: boolean }): Promise<void> {
    // A refused token can close the session first. Clearing the cache again would then remove
    // the signed-out screens' queries, which stay pending without a refetch.
    if (state.status === 'signedIn') {
      setToken(null);
      unloadAccountData();
    }
    await Promise.all([
      services.tokenStore.deleteToken(),
      eraseStoredCache(),
      keepsQueue ? undefined : eraseStoredQueue(),
      services.notifications.clearNotifications(),
    ]);
  }

  const endSession = () => closeSession({ keepsQueue: false });

  function expireSession(): void {
    if (state.status !== 'signedIn') return;
    const unsentWriteCount = countQueuedWrites(queryClient);
    void closeSession({ keepsQueue: unsentWriteCount > 0 });
    onExpired(unsentWriteCount);
  }

  async function renewTokenIfDue(): Promise<void> {
    const { token } = state;
    const isActive = onlineManager.isOnline() && focusManager.isFocused();
    if (!token || !isActive || !isRenewalDue(token, new Date())) return;
    // After a failure, the next foreground or reconnection tries again.
    const { data } = await renewAuthToken({ throwOnError: false });
    if (!data || state.token !== token) return;
    setToken(data.token);
    await services.tokenStore.setToken(data.token);
  }

  async function restoreSession(): Promise<void> {
    try {
      const token = await services.tokenStore.getToken();
      if (!token) return setToken(null);
      await beginSession(token);
    } catch {
      // The keychain entry is unreadable or is not a JWT, so the user signs in again.
      return setToken(null);
    }
    await renewTokenIfDue();
  }

  return {
    endSession,
    expireSession,
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start() {
      void restoreSession();
      const unsubscribeFromFocus = focusManager.subscribe(renewTokenIfDue);
      const unsubscribeFromOnline = onlineManager.subscribe(renewTokenIfDue);
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromOnline();
        setApiCredentials(null);
        unloadAccountData();
      };
    },

    async signIn({ token, account }) {
      await services.tokenStore.setToken(token);
      await beginSession(token, account);
    },

    async signOut() {
      if (!state.token) return;
      const headers = { Authorization: formatBearerHeader(state.token) };
      void revokeToken({ headers, throwOnError: false });
      await endSession();
    },
  };
}
