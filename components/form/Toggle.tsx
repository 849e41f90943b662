import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable, useTransitionValue } from '@/components/design-system';
import { radii, shadows, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  const thumbOffset = useTransitionValue(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.border }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  track: { width: 50, padding: 2, borderRadius: radii.pill },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, boxShadow: shadows.card },
});
