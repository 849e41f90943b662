import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { createQueueFilters, type QueuedMutation, submitQueuedMutation } from '@/lib/mutationQueue';

/** `submit` behaves as `submitQueuedMutation`, and `isSubmitting` is true until it settles. */
export function useQueuedMutation<Variables extends object, Result>(
  definition: QueuedMutation<Variables, Result>,
) {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (variables: Variables) => submitQueuedMutation(queryClient, definition, variables),
  });
  return { submit: mutateAsync, isSubmitting: isPending };
}

/** The variables of the unsent writes of `definition`, oldest first. */
export function useQueuedVariables<Variables extends object, Result>(
  definition: QueuedMutation<Variables, Result>,
): Variables[] {
  return useMutationState({
    filters: createQueueFilters('pending', definition.name),
    select: (mutation) => mutation.state.variables as Variables,
  });
}

/** The number of unsent writes of any kind. */
export function useQueueLength(): number {
  return useMutationState({ filters: createQueueFilters('pending') }).length;
}
