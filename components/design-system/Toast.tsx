import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';
import { useTransitionValue } from './useTransitionValue';

const ICONS = {
  success: 'check',
  error: 'alert-circle',
  warning: 'wifi-off',
  primary: 'info',
} as const;

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. `warning` is for connection problems. */
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, tone = 'success', action }: ToastOptions) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const entryProgress = useTransitionValue(1, 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (entryProgress.get() - 1) * spacing.lg }],
  }));
  const surfaceStyle = { backgroundColor: colors.card, borderColor: colors.border };

  // Without an action the toast lets taps through to the app bar that it covers.
  const content = (
    <View style={[styles.frame, !action && styles.passThrough, { top: insets.top + spacing.sm }]}>
      <Animated.View role="alert" style={[styles.toast, surfaceStyle, entryStyle]}>
        <IconCircle name={ICONS[tone]} tone={tone} size={32} />
        <Text maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Animated.View>
    </View>
  );

  if (Platform.OS !== 'ios') return content;
  // On iOS, modal routes and sheets cover the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.overlay,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
