import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, ListScreen, type ListScreenProps } from '@/components/design-system';
import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface GroupedListScreenProps<Item> extends Omit<ListScreenProps<Item>, 'renderItem'> {
  data: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A ListScreen whose items look like one RowGroup. */
export function GroupedListScreen<Item>({ renderRow, ...props }: GroupedListScreenProps<Item>) {
  const { colors } = useTheme();
  return (
    <ListScreen
      {...props}
      ItemSeparatorComponent={Divider}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.item,
            index === 0 && styles.first,
            index === props.data.length - 1 && styles.last,
            { backgroundColor: colors.card },
          ]}
        >
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
