import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/design-system';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface GroupedListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** Makes the items of a ListScreen look like one RowGroup. */
export function GroupedListItem({ index, itemCount, children }: GroupedListItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 ? styles.first : styles.following,
        index === itemCount - 1 && styles.last,
        { backgroundColor: colors.card },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // Closes the gap that ListScreen puts between items.
  following: { marginTop: -spacing.md },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
