import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import { EmptyState } from '@app/components/EmptyState';
import { ListCell } from '@app/components/list/ListCell';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { SelectionBar } from '@app/features/selection/components/SelectionBar';
import { useSelectableThing } from '@app/features/selection/hooks/useSelectableThing';
import { useSelection } from '@app/features/selection/hooks/useSelection';
import { ThingRow } from '@app/features/things/components/ThingRow';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { listUnassignedThings } from '@data/things/spaceTree';

export function UnassignedThingsScreen(): ReactElement {
  const catalog = useCatalog();
  const things = useMemo(() => listUnassignedThings(catalog), [catalog]);
  const selection = useSelection();
  const getSelectableProps = useSelectableThing(selection);

  if (things.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="check"
          title="Everything has its place"
          message="Things outside any space show up here."
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} listedThings={things} />
        )
      }
    >
      <FlashList
        data={things}
        keyExtractor={thing => thing.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === things.length - 1}>
            <ThingRow thing={item} {...getSelectableProps(item.id)} />
          </ListCell>
        )}
        ListHeaderComponent={
          <ListGroup style={styles.header}>
            <ListGroup.ActionRow
              title="Select Things to move"
              icon="checkbox-multiple-marked-circle-outline"
              isDisabled={selection.isActive}
              onPress={() => selection.selectThings([])}
            />
          </ListGroup>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
