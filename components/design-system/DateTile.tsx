import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatLongDate, toZonedMoment } from '@/lib/format';

import { Text } from './Text';

interface DateTileProps {
  /** An ISO 8601 instant or a `YYYY-MM-DD` date. */
  date: string;
  timeZone?: string;
  tone?: Tone | 'solid';
  size?: 'regular' | 'large';
}

export function DateTile({ date, timeZone, tone = 'primary', size = 'regular' }: DateTileProps) {
  const { colors, tones } = useTheme();
  const day = toZonedMoment(date, timeZone);
  const backgroundColor = tone === 'solid' ? colors.primary : tones[tone].tint;
  const tintedTextColor = tone === 'neutral' || tone === 'solid' ? 'default' : tone;
  const textProps = {
    color: tone === 'solid' ? 'onPrimary' : tintedTextColor,
    maxFontSizeMultiplier: 1.3,
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDate(date, timeZone)}
      style={[styles.tile, size === 'large' && styles.large, { backgroundColor }]}
    >
      <Text variant="label" style={styles.weekday} {...textProps}>
        {day.format('ddd')}
      </Text>
      <Text variant="heading" style={styles.day} {...textProps}>
        {day.format('D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minWidth: 56, minHeight: 60 },
  weekday: { fontSize: 11, lineHeight: 14 },
  day: { lineHeight: 24 },
});
