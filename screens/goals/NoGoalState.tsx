import { StyleSheet } from 'react-native';

import { ButtonPair, EmptyState, HeroCard, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useRequireConnection } from '@/hooks/useConnection';
import { useSaveGoal } from '@/hooks/useGoals';
import type { GoalOverview, GoalTarget } from '@/lib/api/generated';
import { formatMonth, formatProgress, formatTarget } from '@/lib/goals';
import { playSuccessHaptic } from '@/lib/haptics';

interface NoGoalStateProps {
  overview: GoalOverview;
  onOpenEditor: () => void;
}

/** Offers the latest earlier target if there is one, and otherwise introduces goals. */
export function NoGoalState({ overview, onOpenEditor }: NoGoalStateProps) {
  const { current, history, suggestedGoal } = overview;
  const saveGoal = useSaveGoal();
  const requireConnection = useRequireConnection();
  const { showError } = useFeedback();

  function repeatGoal(goal: GoalTarget) {
    if (!requireConnection('set a goal')) return;
    saveGoal.mutate(
      { path: { month: current.month }, body: goal },
      { onSuccess: playSuccessHaptic, onError: showError },
    );
  }

  const lastGoalMonth = history.filter((month) => month.goal).at(-1);
  if (!suggestedGoal || !lastGoalMonth) {
    return (
      <EmptyState
        icon="target"
        hasAvatars
        title="Make time for your people"
        message={`Choose how often you’d like to get together in ${formatMonth(current.month)}. We’ll do the counting.`}
        action={{ label: 'Set a goal', icon: 'plus', onPress: onOpenEditor }}
      />
    );
  }

  return (
    <>
      <HeroCard style={styles.card}>
        <Text variant="label" color="onPrimary">
          {formatMonth(current.month)}
        </Text>
        <Text role="heading" variant="heading" color="onPrimary">
          Go for {formatTarget(suggestedGoal)} again?
        </Text>
        <Text color="onPrimary">
          In {formatMonth(lastGoalMonth.month)} you had {formatProgress(lastGoalMonth)}.
        </Text>
      </HeroCard>
      <ButtonPair
        secondary={{ label: 'Change', onPress: onOpenEditor }}
        primary={{
          label: 'Use this goal',
          isLoading: saveGoal.isPending,
          onPress: () => repeatGoal(suggestedGoal),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
