import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider, LIST_WINDOW_SIZE, Text } from '@/components/design-system';
import { OptionRow, TextField } from '@/components/form';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { matchesQuery } from '@/lib/search';

export interface SearchableOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  /** Shown at the trailing edge. */
  detail?: string;
  /** Searched, but not shown. */
  keywords?: string;
  /** Lists the option only while there is a query. */
  requiresQuery?: boolean;
}

interface SearchableListProps<Value> {
  /** The search field's accessible name and placeholder. */
  label: string;
  /** Shown if no option matches. */
  emptyMessage: string;
  options: SearchableOption<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Options whose title matches come first. */
function filterOptions<Value>(options: SearchableOption<Value>[], query: string) {
  if (!query.trim()) return options.filter((option) => !option.requiresQuery);
  const matches = options.filter(({ title, subtitle, keywords }) =>
    matchesQuery([title, subtitle, keywords].join(' '), query),
  );
  const titleMatches = matches.filter(({ title }) => matchesQuery(title, query));
  return [...new Set([...titleMatches, ...matches])];
}

/** A search field over a virtualized single-choice list. It fills a Sheet that has `hasList`. */
export function SearchableList<Value>(props: SearchableListProps<Value>) {
  const { label, emptyMessage, options, value, onSelect } = props;
  const { colors } = useTheme();
  const [query, setQuery] = useState('');

  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={[styles.list, { backgroundColor: colors.card }]}>
        <FlatList
          data={filterOptions(options, query)}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item: option }) => (
            <OptionRow
              {...option}
              isSelected={option.value === value}
              onSelect={() => onSelect(option.value)}
            />
          )}
          ItemSeparatorComponent={Divider}
          initialNumToRender={14}
          windowSize={LIST_WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <Text color="secondary" align="center" style={styles.emptyMessage}>
              {emptyMessage}
            </Text>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, borderRadius: radii.card, overflow: 'hidden' },
  emptyMessage: { padding: spacing.xl },
});
