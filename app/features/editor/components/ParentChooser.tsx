import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { GroupCaption } from '@app/components/list/GroupCaption';
import { ListCell } from '@app/components/list/ListCell';
import { ListGroup } from '@app/components/list/ListGroup';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { SearchField } from '@app/components/SearchField';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { findMoveProblem } from '@data/things/describeParent';
import { listParentRows } from '@data/things/parentRows';
import { describeNoMatches } from '@data/things/thingNotices';
import type { TreeNode } from '@data/things/tree';

import { NewParentActions } from './NewParentActions';
import { ParentOption } from './ParentOption';

interface ParentChooserProps {
  title: string;
  movedThings: TreeNode[];
  note?: string;
  onDone(parentId: string | null): Promise<void> | void;
}

/** Returns undefined when the Things have different parents. */
function getCommonParentId(things: TreeNode[]): string | null | undefined {
  const parentIds = new Set(things.map(thing => thing.parentId));
  return parentIds.size === 1 ? things[0]?.parentId : undefined;
}

export function ParentChooser({
  title,
  movedThings,
  note,
  onDone,
}: ParentChooserProps): ReactElement {
  const inventory = useInventory();
  const catalog = useCatalog();
  const { haptics } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [currentParentId] = useState(() => getCommonParentId(movedThings));
  const [selectedId, setSelectedId] = useState(currentParentId);
  const [rejectedId, setRejectedId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => listParentRows(catalog, query), [catalog, query]);
  const confirmChoice = useAction(
    async () => onDone(selectedId ?? null),
    'Couldn’t move',
  );
  const emptyMessage = query.trim()
    ? describeNoMatches(query).title
    : 'You have no spaces or containers yet.';
  const footerText = rows.length === 0 ? emptyMessage : note;

  function selectParent(parentId: string | null): void {
    // Reads the inventory's catalog, because a parent that was just created is not in `catalog`.
    const isRejected =
      findMoveProblem(inventory.catalog, movedThings, parentId) !== null;
    haptics.playFeedback(isRejected ? 'error' : 'selection');
    setRejectedId(isRejected ? parentId : null);
    if (!isRejected) {
      setSelectedId(parentId);
    }
  }

  return (
    <ModalScreen
      title={title}
      isScrollable={false}
      confirm={{
        label: 'Done',
        onPress: confirmChoice.runAction,
        isLoading: confirmChoice.isRunning,
        isDisabled: selectedId === undefined,
      }}
    >
      <SearchField
        placeholder="Search spaces and containers"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={rows}
        keyExtractor={row => row.thing.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
        ListHeaderComponent={
          <View style={styles.section}>
            <ListGroup>
              <ListGroup.Row
                role="radio"
                aria-checked={selectedId === null}
                title="Top level"
                titleWeight="500"
                subtitle={
                  currentParentId === null
                    ? 'Where it is now'
                    : 'Not inside anything'
                }
                leading={<IconTile icon="tray-full" color="gray" size={40} />}
                trailing={
                  selectedId === null && (
                    <Icon name="check-circle" size={24} color="accent" />
                  )
                }
                onPress={() => selectParent(null)}
                style={styles.topLevel}
              />
            </ListGroup>
            {rows.length > 0 && (
              <GroupCaption position="header">
                Spaces and containers
              </GroupCaption>
            )}
          </View>
        }
        renderItem={({ item: row, index }) => (
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ParentOption
              row={row}
              movedThings={movedThings}
              isSelected={row.thing.id === selectedId}
              isRejected={row.thing.id === rejectedId}
              onPress={() => selectParent(row.thing.id)}
            />
          </ListCell>
        )}
        ListFooterComponent={
          <View style={styles.section}>
            <View>
              {footerText ? (
                <GroupCaption position="footer">{footerText}</GroupCaption>
              ) : null}
            </View>
            <NewParentActions
              movedThings={movedThings}
              name={query.trim()}
              selectedId={selectedId ?? null}
              onCreated={thingId => {
                setQuery('');
                selectParent(thingId);
              }}
            />
          </View>
        }
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
  },
  section: { gap: SPACING.md },
  topLevel: { paddingLeft: SPACING.md },
});
