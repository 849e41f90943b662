import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export const STEP_COUNT = 3;

const QUERY_KEY = ['onboardingStep'];

export interface StepNavigation {
  /** Starts at 1. */
  stepNumber: number;
  showNextStep: () => void;
  showPreviousStep: () => void;
}

/**
 * Keeps the current step in the query cache, which is persisted for each account and erased at
 * sign-out. Android's back button returns to the previous step.
 */
export function useOnboardingStep(): StepNavigation {
  const queryClient = useQueryClient();
  const { data: stepNumber = 1 } = useQuery<number>({ queryKey: QUERY_KEY, queryFn: skipToken });

  useEffect(() => {
    if (stepNumber === 1) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      queryClient.setQueryData(QUERY_KEY, stepNumber - 1);
      return true;
    });
    return () => subscription.remove();
  }, [queryClient, stepNumber]);

  return {
    stepNumber,
    showNextStep: () => queryClient.setQueryData(QUERY_KEY, stepNumber + 1),
    showPreviousStep: () => queryClient.setQueryData(QUERY_KEY, stepNumber - 1),
  };
}
