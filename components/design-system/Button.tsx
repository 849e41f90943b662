import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing, type Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { resolveTextColor, Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'floating' | 'secondary' | 'tinted' | 'link' | 'destructive' | 'destructiveTinted';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

function getVariantColors({ colors, tones }: Theme, variant: ButtonVariant) {
  const variants: Record<ButtonVariant, { fill: string; content: TextColor }> = {
    primary: { fill: colors.primary, content: 'onPrimary' },
    floating: { fill: colors.primary, content: 'onPrimary' },
    secondary: { fill: colors.subtle, content: 'default' },
    tinted: { fill: tones.primary.tint, content: 'primary' },
    link: { fill: colors.transparent, content: 'primary' },
    destructive: { fill: colors.destructive, content: 'onPrimary' },
    destructiveTinted: { fill: tones.error.tint, content: 'error' },
  };
  return variants[variant];
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const { fill, content } = getVariantColors(theme, variant);
  const isSmall = size === 'small' || variant === 'link';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'link' && styles.link,
        variant === 'floating' && styles.floating,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={resolveTextColor(theme, content)} />}
      {icon && !isLoading && <Icon name={icon} color={content} size={isSmall ? 16 : 20} />}
      <Text
        variant={isSmall ? 'bodyStrong' : 'cardTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'tinted';
  color?: TextColor;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps) {
  const { tones } = useTheme();
  const isTinted = variant === 'tinted';
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, isTinted && { backgroundColor: tones.primary.tint }, style]}
      {...props}
    >
      <Icon
        name={icon}
        size={isTinted ? 18 : 24}
        color={color ?? (isTinted ? 'primary' : 'default')}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0, gap: 6 },
  floating: { minHeight: 52, borderRadius: radii.pill, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
