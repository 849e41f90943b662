import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`; on a `button` it is only emphasis. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** An avatar of size 28. */
  leading?: ReactNode;
  /** Shows a cross and names the chip "Remove <label>". */
  isRemovable?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  leading,
  isRemovable,
  ...props
}: ChipProps) {
  const { colors, tones } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: tones.primary.tint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const unselectedColor = leading ? 'default' : 'secondary';
  const contentColor = isSelected ? 'primary' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={isRemovable ? `Remove ${label}` : label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.chip, Boolean(leading) && styles.withLeading, colorStyle]}>
        {leading ?? (icon && <Icon name={icon} size={16} color={contentColor} />)}
        <Text variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <Icon name="x" size={15} color="muted" />}
      </View>
    </Touchable>
  );
}

/** Wraps chips over as many lines as they need. */
export function ChipGroup({ style, ...props }: ViewProps) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  withLeading: { paddingLeft: spacing.xs, paddingRight: 10 },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
