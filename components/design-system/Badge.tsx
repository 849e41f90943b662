import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'primary', icon, style }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
