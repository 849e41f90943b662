import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteGoalMutation,
  getGoalOverviewOptions,
  getGoalOverviewQueryKey,
  saveGoalMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

export function useGoalOverview() {
  return useQuery(getGoalOverviewOptions());
}

export function useSaveGoal() {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveGoalMutation(),
    onSuccess: (overview) => queryClient.setQueryData(getGoalOverviewQueryKey(), overview),
  });
}

export function useDeleteGoal() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteGoalMutation(),
    onSuccess: (overview) => queryClient.setQueryData(getGoalOverviewQueryKey(), overview),
  });
}
