import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon, ProgressRing, Skeleton, Text, Touchable } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useGoalOverview } from '@/hooks/useGoals';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatMonth, formatRingText, getProgressProps } from '@/lib/goals';

const RING_SIZE = 52;

/** The current month's progress, for Home's title. It opens Goals. */
export function HomeGoalRing() {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { data: overview, isLoading } = useGoalOverview();
  if (isLoading) return <Skeleton width={RING_SIZE} height={RING_SIZE} radius={radii.pill} />;
  if (!overview) return null;

  const { month, goal, progress } = overview.current;
  const progressProps = getProgressProps(overview.current);
  return (
    <Touchable
      aria-label={goal ? `Goal: ${progressProps.label}` : 'Set a goal'}
      onPress={() => router.navigate('/goals')}
      style={styles.button}
    >
      {!isLargeText && (
        <Text variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.2}>
          {goal ? formatMonth(month) : 'Set a'}
          {'\n'}goal
        </Text>
      )}
      {goal ? (
        <ProgressRing {...progressProps} size={RING_SIZE} text={formatRingText(goal, progress)} />
      ) : (
        <View style={[styles.emptyRing, { borderColor: colors.subtle }]}>
          <Icon name="plus" color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  emptyRing: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 6,
    borderRadius: radii.pill,
  },
});
