import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import {
  AppBar,
  Banner,
  Button,
  Footer,
  navigateBack,
  Screen,
  ScreenTitle,
} from '@/components/design-system';
import { FieldError, SegmentedControl, useUnsavedChangesGuard } from '@/components/form';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryPlaceholder } from '@/components/QueryContent';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useDeleteGoal, useGoalOverview, useSaveGoal } from '@/hooks/useGoals';
import { applyApiError } from '@/lib/api/errors';
import type { GoalOverview, GoalTarget } from '@/lib/api/generated';
import { formatAmount, formatMonth } from '@/lib/goals';
import { playSuccessHaptic } from '@/lib/haptics';

import { type GoalFormValues, goalSchema } from './goalForm';
import { TargetField } from './TargetField';

const INITIAL_GOAL: GoalTarget = { metric: 'count', target: 4 };
const METRIC_OPTIONS = [
  { value: 'count', label: 'Get-togethers' },
  { value: 'hours', label: 'Hours' },
] as const;

function GoalEditor({ overview: { current, suggestedGoal } }: { overview: GoalOverview }) {
  const initialGoal = current.goal ?? suggestedGoal ?? INITIAL_GOAL;
  const form = useForm<GoalFormValues>({
    resolver: zodResolver(goalSchema),
    defaultValues: { metric: initialGoal.metric, target: String(initialGoal.target) },
  });
  const { control, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;
  const { field: metric } = useController({ control, name: 'metric', rules: { deps: 'target' } });
  const { field: target } = useController({ control, name: 'target' });
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);
  const saveGoal = useSaveGoal();
  const deleteGoal = useDeleteGoal();
  const { confirm, showToast, showError } = useFeedback();

  const path = { month: current.month };
  const monthName = formatMonth(current.month);
  const isCount = metric.value === 'count';
  const amountSoFar = isCount ? current.meetingCount : current.meetingHours;

  function closeEditor(message: string) {
    showToast({ message });
    allowNavigation();
    navigateBack();
  }

  async function submitGoal(values: GoalFormValues) {
    try {
      await saveGoal.mutateAsync({ path, body: { ...values, target: Number(values.target) } });
    } catch (error) {
      applyApiError(form, error);
      return;
    }
    playSuccessHaptic();
    closeEditor('Goal saved');
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete your ${monthName} goal?`,
      message: 'Your plans and earlier months stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteGoal.mutate(
      { path },
      { onSuccess: () => closeEditor('Goal deleted'), onError: showError },
    );
  }

  return (
    <Screen
      header={<AppBar leading="close" title={current.goal ? 'Edit goal' : 'New goal'} />}
      footer={
        <Footer
          secondary={{ label: 'Cancel', onPress: navigateBack }}
          primary={{
            label: current.goal ? 'Save' : 'Set goal',
            isLoading: isSubmitting,
            onPress: () => form.handleSubmit(submitGoal)(),
          }}
        >
          <FieldError message={errors.root?.message} />
        </Footer>
      }
    >
      <OfflineBanner message="Connect to save changes." />
      <ScreenTitle title={`${monthName} goal`} subtitle="How much time with others feels right?" />
      <SegmentedControl
        label="What to count"
        options={METRIC_OPTIONS}
        value={metric.value}
        onChange={metric.onChange}
      />
      <TargetField
        metric={metric.value}
        value={target.value}
        onChange={target.onChange}
        caption={`${isCount ? 'Get-togethers' : 'Hours together'} in ${monthName}`}
        error={errors.target?.message}
      />
      <Banner
        icon="check-circle"
        title={amountSoFar > 0 ? `${formatAmount(amountSoFar, metric.value)} so far.` : undefined}
        message="A plan counts once it’s scheduled and you’re going."
      />
      {current.goal && (
        <Button
          variant="destructiveTinted"
          icon="trash-2"
          label="Delete goal"
          isLoading={deleteGoal.isPending}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}

export function GoalEditorScreen() {
  const overviewQuery = useGoalOverview();
  if (overviewQuery.data) return <GoalEditor overview={overviewQuery.data} />;
  return (
    <Screen header={<AppBar leading="close" title="Goal" />}>
      <QueryPlaceholder query={overviewQuery} />
    </Screen>
  );
}
