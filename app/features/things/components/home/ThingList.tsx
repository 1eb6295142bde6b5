import { type ReactElement, useRef } from 'react';
import {
  type RefreshControlProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { FAB_CLEARANCE } from '@app/components/Fab';
import { ListCell } from '@app/components/list/ListCell';
import { useSelectableThing } from '@app/features/selection/hooks/useSelectableThing';
import type { Selection } from '@app/features/selection/hooks/useSelection';
import { usePreferences } from '@app/redux/hooks';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';

import { useNearbySnippets } from '../../hooks/useNearbySnippets';
import { ThingRow } from '../ThingRow';
import { ThingCard } from './ThingCard';

/** Half of the gap between cards. Every cell has it on both sides. */
const CELL_PADDING = SPACING.md / 2;
const MAX_CARD_WIDTH = 240;

interface ThingListProps {
  things: readonly ThingSummary[];
  query: string;
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** Cards or compact rows, as the preference says. Only visible cells render. */
export function ThingList({
  things,
  query,
  selection,
  header,
  emptyState,
  refreshControl,
}: ThingListProps): ReactElement {
  const { listView } = usePreferences();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const getSelectableProps = useSelectableThing(selection);
  const { snippetsById, onViewableItemsChanged } = useNearbySnippets(
    things,
    query,
  );
  const listRef = useRef<FlashListRef<ThingSummary>>(null);
  useScrollToTop(listRef);
  const cardColumnCount = Math.ceil(
    width / (isLargeText ? MAX_CARD_WIDTH * 2 : MAX_CARD_WIDTH),
  );
  const columnCount = listView === 'cards' ? cardColumnCount : 1;

  function renderThing(thing: ThingSummary, index: number): ReactElement {
    const props = {
      thing,
      snippet: snippetsById[thing.id],
      ...getSelectableProps(thing.id),
    };
    return listView === 'cards' ? (
      <ThingCard {...props} />
    ) : (
      <ListCell isFirst={index === 0} isLast={index === things.length - 1}>
        <ThingRow {...props} />
      </ListCell>
    );
  }

  return (
    <FlashList
      // FlashList keeps a grid's row heights when `numColumns` changes.
      key={columnCount}
      ref={listRef}
      data={things}
      numColumns={columnCount}
      keyExtractor={thing => thing.id}
      getItemType={() => listView}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>{renderThing(item, index)}</View>
      )}
      onViewableItemsChanged={onViewableItemsChanged}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListEmptyComponentStyle={styles.emptyState}
      refreshControl={refreshControl}
      // Anchoring to a row would scroll the list whenever the search or the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg - CELL_PADDING,
    paddingBottom: FAB_CLEARANCE,
  },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  emptyState: { flexGrow: 1 },
});
