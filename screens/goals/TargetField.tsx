import { StyleSheet, TextInput, View } from 'react-native';

import { Card, Chip, ChipGroup, IconButton, Text } from '@/components/design-system';
import { FieldError } from '@/components/form';
import { fonts, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { GoalMetric } from '@/lib/api/generated';
import { formatAmount } from '@/lib/goals';
import { playSelectionHaptic } from '@/lib/haptics';

import { MAX_TARGETS, MIN_TARGET } from './goalForm';

const COMMON_TARGETS: Record<GoalMetric, number[]> = {
  count: [2, 4, 8, 12],
  hours: [5, 10, 20, 40],
};

interface TargetFieldProps {
  metric: GoalMetric;
  /** The text as typed. */
  value: string;
  onChange: (value: string) => void;
  caption: string;
  error?: string;
}

/** A number that can be typed, stepped or picked from the common targets. */
export function TargetField({ metric, value, onChange, caption, error }: TargetFieldProps) {
  const { colors } = useTheme();
  const target = Math.round(Number(value)) || 0;
  const maxTarget = MAX_TARGETS[metric];

  function stepTarget(increment: number) {
    playSelectionHaptic();
    onChange(String(Math.min(Math.max(target + increment, MIN_TARGET), maxTarget)));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="tinted"
          label="Decrease target"
          disabled={target <= MIN_TARGET}
          onPress={() => stepTarget(-1)}
        />
        <TextInput
          aria-label="Target"
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, { color: colors.text, backgroundColor: colors.page }]}
        />
        <IconButton
          icon="plus"
          variant="tinted"
          label="Increase target"
          disabled={target >= maxTarget}
          onPress={() => stepTarget(1)}
        />
      </View>
      <Text variant="bodyStrong" color="secondary" align="center">
        {caption}
      </Text>
      <FieldError isCentered message={error} />
      <ChipGroup role="radiogroup" aria-label="Common targets" style={styles.chips}>
        {COMMON_TARGETS[metric].map((amount) => (
          <Chip
            key={amount}
            role="radio"
            label={String(amount)}
            aria-label={formatAmount(amount, metric)}
            isSelected={String(amount) === value}
            onPress={() => onChange(String(amount))}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xl },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  input: {
    width: 120,
    height: 84,
    padding: 0,
    borderRadius: radii.card,
    fontFamily: fonts.bold,
    fontSize: 52,
    textAlign: 'center',
  },
  chips: { justifyContent: 'center' },
});
