import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Divider, Icon, Row, Text, Touchable } from '@/components/design-system';
import { TextField } from '@/components/form';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/lib/haptics';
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
  const titleMatches = options.filter(({ title }) => matchesQuery(title, query));
  const otherMatches = options.filter(({ title, subtitle, keywords }) =>
    matchesQuery([title, subtitle, keywords].join(' '), query),
  );
  return [...new Set([...titleMatches, ...otherMatches])];
}

/** A search field over a virtualized single-choice list. It fills a Sheet that has `hasList`. */
export function SearchableList<Value>(props: SearchableListProps<Value>) {
  const { label, emptyMessage, options, value, onSelect } = props;
  const { colors } = useTheme();
  const [query, setQuery] = useState('');

  function renderOption({ item: option }: { item: SearchableOption<Value> }) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          playSelectionHaptic();
          onSelect(option.value);
        }}
      >
        <Row
          title={option.title}
          titleColor={isSelected ? 'primary' : 'default'}
          subtitle={option.subtitle}
          trailing={
            <>
              {option.detail ? (
                <Text variant="caption" color="muted">
                  {option.detail}
                </Text>
              ) : null}
              {isSelected && <Icon name="check" color="primary" />}
            </>
          }
        />
      </Touchable>
    );
  }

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
          renderItem={renderOption}
          ItemSeparatorComponent={Divider}
          initialNumToRender={14}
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
