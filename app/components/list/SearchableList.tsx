import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { ListCell } from '@app/components/list/ListCell';
import { SearchField } from '@app/components/SearchField';
import { SPACING } from '@data/design/tokens';
import { describeNoMatches } from '@data/things/thingNotices';

interface SearchableListProps<Item> {
  placeholder: string;
  query: string;
  onQueryChange(query: string): void;
  /** The items that match `query`. */
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
}

/** The body of a picker. Its screen must not scroll. */
export function SearchableList<Item>({
  placeholder,
  query,
  onQueryChange,
  items,
  getKey,
  renderRow,
}: SearchableListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChangeText={onQueryChange}
        style={styles.search}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCell>
        )}
        ListEmptyComponent={
          <EmptyState
            title={describeNoMatches(query).title}
            action={{
              label: 'Clear search',
              variant: 'tonal',
              onPress: () => onQueryChange(''),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
  },
});
