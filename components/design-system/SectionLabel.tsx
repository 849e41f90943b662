import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  count?: number;
  trailing?: ReactNode;
}

export function SectionLabel({ label, count, trailing }: SectionLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="secondary" style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, { backgroundColor: colors.subtle }]}>
          <Text variant="badge" color="secondary">
            {count}
          </Text>
        </View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  label: { flexShrink: 1 },
  count: { paddingHorizontal: 7, paddingVertical: 1, borderRadius: radii.pill },
  trailing: { marginLeft: 'auto' },
});
