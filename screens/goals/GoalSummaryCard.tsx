import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, ProgressRing, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { GoalMonth, GoalTarget } from '@/lib/api/generated';
import { formatCount } from '@/lib/format';
import { formatMonth, formatRemainder, formatTarget, getProgressProps } from '@/lib/goals';

interface GoalSummaryCardProps {
  goalMonth: GoalMonth;
  goal: GoalTarget;
  daysLeft: number;
}

export function GoalSummaryCard({ goalMonth, goal, daysLeft }: GoalSummaryCardProps) {
  const { month, progress, isMet } = goalMonth;
  const progressProps = getProgressProps(goalMonth);
  const ringSize = useIsCompactWidth() ? 64 : 88;
  const isLargeText = useIsLargeText();
  const percentage = Math.floor((progress * 100) / goal.target);
  const timeLeft = daysLeft === 0 ? 'last day' : `${formatCount(daysLeft, 'day')} left`;
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedSummary : styles.summary}>
        <ProgressRing {...progressProps} size={ringSize} text={`${percentage}%`} />
        <View style={!isLargeText && styles.text}>
          <Text variant="label" color="secondary">
            {formatMonth(month)}
          </Text>
          <View style={styles.amounts}>
            <Text variant="display" maxFontSizeMultiplier={1.4}>
              {progress}
            </Text>
            <Text variant="bodyStrong" color="secondary" style={styles.target}>
              / {formatTarget(goal)}
            </Text>
          </View>
          <Text variant={isMet ? 'captionStrong' : 'caption'} color={isMet ? 'success' : 'muted'}>
            {isMet
              ? 'Goal reached. Well done!'
              : `${formatRemainder(goal, progress)} to go, ${timeLeft}`}
          </Text>
        </View>
      </View>
      <View aria-hidden>
        <ProgressBar {...progressProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedSummary: { gap: spacing.md },
  text: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  target: { flexShrink: 1 },
});
