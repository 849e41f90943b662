import type { Mutation, MutationFilters, QueryClient } from '@tanstack/react-query';
import type { Href } from 'expo-router';

import { toApiError } from './api/errors';
import { refreshQueries } from './queryClient';

const QUEUE_KEY = 'queue';
const MAX_RETRY_DELAY_MS = 15_000;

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
  /** Also runs if the write is sent after a restart. */
  onSuccess(queryClient: QueryClient, result: Result): void;
  /** Describes a refusal that arrives when no caller is waiting. */
  describeRefusal(variables: Variables): RefusalNotice;
}

type SubmitOutcome<Result> = { status: 'sent'; result: Result } | { status: 'queued' };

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

export function isQueuedMutation({ options }: Mutation): boolean {
  return options.mutationKey?.[0] === QUEUE_KEY;
}

export function shouldPersistMutation(mutation: Mutation): boolean {
  return isQueuedMutation(mutation) && ['pending', 'error'].includes(mutation.state.status);
}

/** Must run before the persisted queue is restored. */
export function registerQueuedMutations(
  queryClient: QueryClient,
  definitions: QueuedMutation[],
): void {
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
      onSuccess(result, variables) {
        if (isInQueue(variables)) definition.onSuccess(queryClient, result);
      },
      // The response can be older than a socket event that has already been handled.
      onSettled: () => void refreshQueries(queryClient),
    });
  }
}

export function countQueuedWrites(queryClient: QueryClient): number {
  return queryClient.isMutating(createQueueFilters('pending'));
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
