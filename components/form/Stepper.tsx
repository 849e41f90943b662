import { StyleSheet, View } from 'react-native';

import { IconCircle, Text, Touchable } from '@/components/design-system';
import { sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/lib/haptics';

interface StepperProps {
  /** The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  /** The selectable values, ascending. `value` may lie between two of them. */
  steps: readonly number[];
  formatValue?: (value: number) => string;
}

/** Returns the values from `min` to `max` inclusive, `increment` apart. */
export function createSteps(min: number, max: number, increment = 1): number[] {
  const length = Math.floor((max - min) / increment) + 1;
  return Array.from({ length }, (_, index) => min + index * increment);
}

export function Stepper({ label, value, onChange, steps, formatValue = String }: StepperProps) {
  function renderButton(icon: 'minus' | 'plus', verb: string, nextValue: number | undefined) {
    return (
      <Touchable
        aria-label={`${verb} ${label}`}
        disabled={nextValue === undefined}
        onPress={() => {
          playSelectionHaptic();
          onChange(nextValue ?? value);
        }}
        style={styles.button}
      >
        <IconCircle name={icon} size={36} />
      </Touchable>
    );
  }

  const previousStep = steps.filter((step) => step < value).at(-1);
  const nextStep = steps.find((step) => step > value);
  return (
    <View style={styles.stepper}>
      {renderButton('minus', 'Decrease', previousStep)}
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      {renderButton('plus', 'Increase', nextStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', margin: -spacing.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  value: { minWidth: 70 },
});
