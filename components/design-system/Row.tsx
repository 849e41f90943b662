import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, IconCircle, type IconName } from './Icon';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleColor?: TextColor;
  /** Truncates a longer `title`. */
  maxTitleLines?: number;
  /** Small text above `title`. */
  overline?: string;
  subtitle?: ReactNode;
  /** Validation message, shown below the other text. */
  error?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Must not be interactive if `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true if `onPress` is set. */
  hasChevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Row({
  title,
  titleColor,
  maxTitleLines,
  overline,
  subtitle,
  error,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...props
}: RowProps) {
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconCircle name={icon} tone={iconTone} />)}
      <View style={[styles.text, isLargeText && styles.wideText]}>
        {overline ? (
          <Text variant="caption" color="muted">
            {overline}
          </Text>
        ) : null}
        <Text
          variant={overline ? 'body' : 'bodyStrong'}
          color={titleColor}
          numberOfLines={maxTitleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {error ? (
          <Text variant="caption" color="error" role="alert">
            {error}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  // A trailing control that would squeeze the text moves below it.
  wrappingRow: { flexWrap: 'wrap' },
  wideText: { minWidth: '60%' },
});
