import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type CalendarConnectionResponse,
  type CalendarProviderType,
  completeCalendarAuthorization,
  removeCalendarConnection,
  startCalendarAuthorization,
  syncCalendarConnection,
  updateCalendarConnection,
} from '@/lib/api/generated';
import {
  listCalendarConnectionsOptions,
  listCalendarConnectionsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { CALENDAR_PROVIDER_DETAILS } from '@/lib/calendars';
import { getDeviceTimeZone } from '@/lib/format';
import { refreshQueries } from '@/lib/queryClient';

import { useOAuth } from './useOAuth';

const SYNC_POLL_INTERVAL_MS = 2000;
const UPDATE_MUTATION_KEY = ['updateCalendarConnection'];

type Connections = CalendarConnectionResponse[];
type ConnectionChanges = Partial<Pick<CalendarConnectionResponse, 'included' | 'calendarIds'>>;

function countPendingUpdates(queryClient: QueryClient): number {
  return queryClient.isMutating({ mutationKey: UPDATE_MUTATION_KEY });
}

/** Polls while a connection is syncing, unless that would overwrite an optimistic update. */
export function useCalendarConnections() {
  const queryClient = useQueryClient();
  return useQuery({
    ...listCalendarConnectionsOptions(),
    refetchInterval: ({ state }) => {
      const isSyncing = state.data?.some(({ status }) => status === 'syncing');
      return isSyncing && countPendingUpdates(queryClient) === 0 ? SYNC_POLL_INTERVAL_MS : false;
    },
  });
}

function updateConnections(queryClient: QueryClient, update: (cached: Connections) => Connections) {
  queryClient.setQueryData<Connections>(
    listCalendarConnectionsQueryKey(),
    (connections) => connections && update(connections),
  );
}

function cacheConnection(queryClient: QueryClient, saved: CalendarConnectionResponse) {
  updateConnections(queryClient, (connections) =>
    connections.some(({ id }) => id === saved.id)
      ? connections.map((connection) => (connection.id === saved.id ? saved : connection))
      : [...connections, saved],
  );
}

/** A request shows whether each member has a calendar. */
function refreshDependentQueries(queryClient: QueryClient): void {
  void refreshQueries(queryClient, ['calendars', 'requests']);
}

/** Connects an account, or repairs its connection if it is connected already. */
export function useCalendarOAuth() {
  const queryClient = useQueryClient();
  return useOAuth<CalendarProviderType>({
    getName: (provider) => CALENDAR_PROVIDER_DETAILS[provider].name,
    start: (provider, body) => startCalendarAuthorization({ path: { provider }, body }),
    async complete(provider, grant) {
      const body = { ...grant, timeZone: getDeviceTimeZone() };
      const { data } = await completeCalendarAuthorization({ path: { provider }, body });
      cacheConnection(queryClient, data);
      refreshDependentQueries(queryClient);
    },
  });
}

/** Shows the changes at once, sends them in order, and reverts those that fail. */
export function useUpdateCalendarConnection(connection: CalendarConnectionResponse) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPDATE_MUTATION_KEY,
    scope: { id: `calendar:${connection.id}` },
    mutationFn: (body: ConnectionChanges) =>
      updateCalendarConnection({ path: { connection_id: connection.id }, body }),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: listCalendarConnectionsQueryKey() });
      cacheConnection(queryClient, { ...connection, ...changes });
      return connection;
    },
    onError: (_error, _changes, previous) =>
      updateConnections(queryClient, (cached) =>
        cached.map((candidate) => (candidate.id === previous?.id ? previous : candidate)),
      ),
    onSettled() {
      // The count still includes this mutation.
      if (countPendingUpdates(queryClient) === 1) refreshDependentQueries(queryClient);
    },
  });
}

export function useSyncCalendarConnection(connectionId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => syncCalendarConnection({ path: { connection_id: connectionId } }),
    onSuccess: ({ data }) => cacheConnection(queryClient, data),
  });
}

export function useRemoveCalendarConnection(connectionId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => removeCalendarConnection({ path: { connection_id: connectionId } }),
    onSuccess() {
      updateConnections(queryClient, (cached) => cached.filter(({ id }) => id !== connectionId));
      refreshDependentQueries(queryClient);
    },
  });
}
