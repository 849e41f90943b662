import type { Mutation, MutationFilters, QueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import type { DeviceServices } from '@/services/types';

import { toApiError } from './api/errors';
import { refreshQueries } from './queryClient';

const QUEUE_KEY = 'queue';
const MAX_RETRY_DELAY_MS = 15_000;

export interface QueueContext {
  queryClient: QueryClient;
  services: DeviceServices;
}

export interface RefusalNotice {
  title: string;
  /** Opens a screen that offers back what the user entered. */
  recovery?: { label: string; href: Href };
}

/** A write that survives being offline. `Variables` must be serializable as JSON. */
export interface QueuedMutation<Variables extends object = object, Result = unknown> {
  /** Persisted with the variables, so it must not change between releases. */
  name: string;
  /** Must be idempotent: it is repeated after a lost response. */
  send(variables: Variables): Promise<Result>;
  /** Also runs if the write is sent after a restart. The next write waits for it. */
  onSuccess?(result: Result, variables: Variables, context: QueueContext): void | Promise<void>;
  /** Describes a refusal that arrives when no caller is waiting. */
  describeRefusal(variables: Variables): RefusalNotice;
}

export type SubmitOutcome<Result> = { status: 'sent'; result: Result } | { status: 'queued' };

/** Infers `Variables` and `Result` from `send`. */
export function defineQueuedMutation<Variables extends object, Result>(
  definition: QueuedMutation<Variables, Result>,
): QueuedMutation<Variables, Result> {
  return definition;
}

/** Matches the queue's items with `status`: `pending` if unsent, `error` if refused. */
export function createQueueFilters(status: 'pending' | 'error', name?: string): MutationFilters {
  return { mutationKey: name ? [QUEUE_KEY, name] : [QUEUE_KEY], status };
}

export function shouldPersistMutation({ options, state }: Mutation): boolean {
  return options.mutationKey?.[0] === QUEUE_KEY && ['pending', 'error'].includes(state.status);
}

/** Must run before the persisted queue is restored. */
export function registerQueuedMutations(
  definitions: QueuedMutation[],
  context: QueueContext,
): void {
  const { queryClient } = context;

  // Sign-out empties the mutation cache, but stops neither a retry timer nor a call in flight.
  const isInQueue = (variables: object) =>
    queryClient
      .getMutationCache()
      .getAll()
      .some((mutation) => mutation.state.variables === variables);

  for (const definition of definitions) {
    queryClient.setMutationDefaults<unknown, Error, object>([QUEUE_KEY, definition.name], {
      scope: { id: QUEUE_KEY },
      networkMode: 'online',
      gcTime: Infinity,
      retry: (_failureCount, error) => toApiError(error).isTransient,
      retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      async mutationFn(variables) {
        if (!isInQueue(variables)) throw new Error(`${definition.name} outlived its session`);
        try {
          return await definition.send(variables);
        } catch (error) {
          throw toApiError(error);
        }
      },
      async onSuccess(result, variables) {
        if (isInQueue(variables)) await definition.onSuccess?.(result, variables, context);
      },
      // The response can be older than a socket event that has already been handled.
      onSettled: () => void refreshQueries(queryClient),
    });
  }
}

/** Starts the restored items, including one that was in flight when the app was closed. */
export function resumeQueue(queryClient: QueryClient): void {
  for (const mutation of queryClient.getMutationCache().findAll(createQueueFilters('pending'))) {
    // A refusal stays in the mutation's state, from which it is shown.
    mutation.continue().catch(() => {});
  }
}

/**
 * Appends a write to the queue. Resolves to `sent` if the first attempt succeeds, and to `queued`
 * as soon as the write has to wait. Rejects with the ApiError if the first attempt is refused.
 */
export function submitQueuedMutation<Variables extends object, Result>(
  queryClient: QueryClient,
  definition: QueuedMutation<Variables, Result>,
  variables: Variables,
): Promise<SubmitOutcome<Result>> {
  const cache = queryClient.getMutationCache();
  const mutation = cache.build<Result, Error, Variables, unknown>(queryClient, {
    mutationKey: [QUEUE_KEY, definition.name],
  });

  return new Promise((resolve, reject) => {
    let isCallerWaiting = true;
    const unsubscribe = cache.subscribe(() => {
      const { status, isPaused, failureCount } = mutation.state;
      if (status !== 'pending' || (!isPaused && failureCount === 0)) return;
      isCallerWaiting = false;
      resolve({ status: 'queued' });
    });

    mutation
      .execute(variables)
      .then((result) => {
        cache.remove(mutation);
        resolve({ status: 'sent', result });
      })
      .catch((error: unknown) => {
        if (!isCallerWaiting) return;
        cache.remove(mutation);
        reject(error);
      })
      .finally(unsubscribe);
  });
}
