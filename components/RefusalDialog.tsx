import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { ConfirmDialog } from '@/components/design-system';
import { queuedMutations } from '@/hooks/queuedMutations';
import type { ApiError } from '@/lib/api/errors';
import { createQueueFilters } from '@/lib/mutationQueue';

/** Reports the oldest queued write that the server refused, until the user acknowledges it. */
export function RefusalDialog() {
  const mutationCache = useQueryClient().getMutationCache();
  const [mutation] = useMutationState({
    filters: createQueueFilters('error'),
    select: (refusedMutation) => refusedMutation,
  });
  if (!mutation) return null;

  const { options, state } = mutation;
  const definition = queuedMutations.find(({ name }) => name === options.mutationKey?.[1]);
  const notice = definition?.describeRefusal(state.variables as object);
  const recovery = notice?.recovery;
  // After a restart, the error is the JSON form of an ApiError.
  const { fields, message } = state.error as ApiError;

  return (
    <ConfirmDialog
      title={notice?.title ?? 'A change didn’t go through'}
      message={Object.values(fields ?? {})[0] ?? message}
      confirmLabel={recovery?.label ?? 'OK'}
      cancelLabel={recovery ? 'Dismiss' : null}
      onResult={(isConfirmed) => {
        mutationCache.remove(mutation);
        if (isConfirmed && recovery) router.push(recovery.href);
      }}
    />
  );
}
