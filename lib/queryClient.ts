import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { toApiError } from './api/errors';

const STALE_TIME_MS = 30_000;
const MAX_QUERY_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        retry: (failureCount, error) => {
          const { isUnreachable, isTransient } = toApiError(error);
          // A retry after an unreachable server stays paused until the server answers again.
          return isUnreachable || (isTransient && failureCount < MAX_QUERY_RETRY_COUNT);
        },
      },
      // Outside the mutation queue, a write fails at once while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Marks the queries of the OpenAPI `tags` (default: all) stale and refetches those in use. */
export async function refreshQueries(queryClient: QueryClient, tags?: string[]): Promise<void> {
  const filterList = tags?.map((tag) => ({ queryKey: [{ tags: [tag] }] })) ?? [{}];
  await Promise.all(
    filterList.map(async (filters) => {
      // Invalidation alone would reuse a first fetch that started before the change.
      await queryClient.cancelQueries({ ...filters, type: 'active' });
      await queryClient.invalidateQueries(filters);
    }),
  );
}

/** Keeps `focusManager` equal to the app's foreground state. Returns the stop function. */
export function monitorAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}
