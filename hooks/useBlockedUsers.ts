import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { BlockedUser } from '@/lib/api/generated';
import {
  blockUserMutation,
  listBlockedUsersOptions,
  listBlockedUsersQueryKey,
  unblockUserMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { refreshQueries } from '@/lib/queryClient';

/** A block hides the organizer's requests, and removes them from the goal's progress. */
const AFFECTED_TAGS = ['blocks', 'requests', 'goals'];

export function useBlockedUsers() {
  return useQuery(listBlockedUsersOptions());
}

export function useBlockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    ...blockUserMutation(),
    onSuccess: () => void refreshQueries(queryClient, AFFECTED_TAGS),
  });
}

export function useUnblockUser() {
  const queryClient = useQueryClient();
  return useMutation({
    ...unblockUserMutation(),
    onSuccess: (_response, { path }) => {
      queryClient.setQueryData<BlockedUser[]>(listBlockedUsersQueryKey(), (users) =>
        users?.filter(({ id }) => id !== path.user_id),
      );
      void refreshQueries(queryClient, AFFECTED_TAGS);
    },
  });
}
