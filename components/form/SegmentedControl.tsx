import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/design-system';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

import type { SelectOption } from './Select';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.selectedSegment, boxShadow: shadows.card };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.subtle }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'default' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  label: { fontSize: 14 },
});
