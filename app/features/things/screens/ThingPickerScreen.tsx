import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { ListCell } from '@app/components/list/ListCell';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { SearchField } from '@app/components/SearchField';
import { useReturnResult } from '@app/navigation/results';
import { SPACING } from '@data/design/tokens';
import { useThingList } from '@data/hooks/useThingQueries';

import { NoMatchesState } from '../components/NoMatchesState';
import { ThingRow } from '../components/ThingRow';

/** Returns the id of the chosen Thing. */
export function ThingPickerScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const things = useThingList('name', { query });
  const returnResult = useReturnResult<'ThingPicker'>();
  const insets = useSafeAreaInsets();

  return (
    <ModalScreen title="Choose a Thing" isScrollable={false}>
      <SearchField
        placeholder="Search Things"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={things}
        keyExtractor={thing => thing.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === things.length - 1}>
            <ThingRow thing={item} onPress={() => returnResult(item.id)} />
          </ListCell>
        )}
        ListEmptyComponent={
          query.trim() === '' ? (
            <EmptyState
              icon="shape-outline"
              title="No Things yet"
              message="Add a Thing first, then choose it here."
            />
          ) : (
            <NoMatchesState query={query} onClear={() => setQuery('')} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
  },
});
