import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Theme, type Tone, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type TextColor = Tone | 'default' | 'secondary' | 'muted' | 'onPrimary';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
}

/** These start large, so they grow less with the system's text size. */
const HEADING_VARIANTS = ['display', 'title', 'heading'];

export function resolveTextColor({ colors, tones }: Theme, color: TextColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'muted':
      return colors.textMuted;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return tones[color].text;
  }
}

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps) {
  const theme = useTheme();
  const colorStyle = { color: resolveTextColor(theme, color), textAlign: align };
  return (
    <NativeText
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? 1.5 : 2}
      style={[typography[variant], colorStyle, style]}
      {...props}
    />
  );
}
