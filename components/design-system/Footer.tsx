import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button, type ButtonProps } from './Button';

export interface ButtonPairProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** Buttons 1:2 wide, stacked at large text sizes. */
export function ButtonPair({ primary, secondary }: ButtonPairProps) {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stackedPair : styles.pair}>
      {secondary && (
        <Button variant="secondary" style={!isStacked && styles.secondary} {...secondary} />
      )}
      <Button style={!isStacked && styles.primary} {...primary} />
    </View>
  );
}

interface FooterProps extends ButtonPairProps {
  /** Shown above the buttons, such as a form-level error. */
  children?: ReactNode;
  /** For a screen above the tab bar: no card background and no bottom inset. */
  isPlain?: boolean;
}

export function Footer({ children, isPlain, ...buttons }: FooterProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = isPlain
    ? { backgroundColor: colors.page }
    : {
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderColor: colors.subtle,
        paddingBottom: Math.max(insets.bottom, spacing.lg),
      };
  return (
    <View style={[styles.footer, surfaceStyle]}>
      {children}
      <ButtonPair {...buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.md },
  stackedPair: { flexDirection: 'column-reverse', gap: spacing.sm },
  secondary: { minWidth: '34%', maxWidth: '50%', paddingHorizontal: spacing.md },
  primary: { flex: 1, paddingHorizontal: spacing.md },
});
