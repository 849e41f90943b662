import { router } from 'expo-router';

import { ProgressRing, Row, RowGroup } from '@/components/design-system';
import { useGoalOverview } from '@/hooks/useGoals';
import { toZonedMoment } from '@/lib/format';
import { formatRemainder, formatRingText, getProgressProps, MONTH_FORMAT } from '@/lib/goals';

interface GoalProgressCardProps {
  /** The ISO 8601 start of the scheduled meeting. */
  start: string;
}

/** Renders nothing unless the meeting falls in the current month, and that month has a goal. */
export function GoalProgressCard({ start }: GoalProgressCardProps) {
  const { data: overview } = useGoalOverview();
  if (!overview?.current.goal) return null;
  const { month, goal, progress, isMet } = overview.current;
  if (toZonedMoment(start, overview.timeZone).format(MONTH_FORMAT) !== month) return null;

  const progressProps = getProgressProps(overview.current);
  return (
    <RowGroup>
      <Row
        leading={<ProgressRing {...progressProps} text={formatRingText(goal, progress)} />}
        title={
          isMet
            ? 'You reached your goal'
            : `${formatRemainder(goal, progress)} more to reach your goal`
        }
        subtitle={progressProps.label}
        hasChevron={false}
        onPress={() => router.dismissTo('/goals')}
      />
    </RowGroup>
  );
}
