import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { IconButton } from './Button';
import { Text } from './Text';

/** Pops the current screen, or opens Home if a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface AppBarProps {
  title?: string;
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function AppBar(props: AppBarProps) {
  const { title, leading = 'back', onLeadingPress = navigateBack, trailing } = props;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leading === 'back' ? 'chevron-left' : 'x'}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={() => onLeadingPress()}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="cardTitle" align="center" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface ScreenTitleProps {
  title: string;
  /** Small text above `title`. */
  overline?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, overline, subtitle, trailing }: ScreenTitleProps) {
  return (
    <View style={styles.screenTitle}>
      <View style={styles.title}>
        {overline ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" style={!overline && styles.heading}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="secondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  screenTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // As tall as a trailing button, so that the title has the same position without one.
  heading: { paddingVertical: spacing.xs },
  subtitle: { marginTop: spacing.xs },
});
