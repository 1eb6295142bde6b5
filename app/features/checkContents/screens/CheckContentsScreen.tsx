import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { ListCell } from '@app/components/list/ListCell';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { ChildRow } from '@app/features/things/components/detail/ChildRow';
import type { ScreenProps } from '@app/navigation/routes';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

import { CheckProgress } from '../components/CheckProgress';
import { MislocatedGroup } from '../components/MislocatedGroup';
import { ScanPanel } from '../components/ScanPanel';
import { useContentsCheck } from '../hooks/useContentsCheck';
import { useFinishCheck } from '../hooks/useFinishCheck';

type Scope = 'all' | 'missing';

const TITLE = 'Check contents';

export function CheckContentsScreen({
  route,
}: ScreenProps<'CheckContents'>): ReactElement {
  const { thingId } = route.params;
  const insets = useSafeAreaInsets();
  const parent = useCatalog().getThing(thingId);
  const check = useContentsCheck(thingId);
  const finishCheck = useFinishCheck(check);
  const [scope, setScope] = useState<Scope>('all');
  const rows = scope === 'all' ? check.children : check.missing;

  if (!parent) {
    return (
      <ModalScreen title={TITLE} cancelLabel="Close">
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="This Thing was deleted"
        />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen
      title={TITLE}
      confirm={{ label: 'Done', onPress: finishCheck }}
      isScrollable={false}
    >
      <FlashList
        data={rows}
        keyExtractor={thing => thing.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
            <ChildRow
              thing={item}
              isChecked={check.isFound(item.id)}
              onPress={() => check.toggleFound(item.id)}
            />
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <CheckProgress parent={parent} check={check} />
            <ScanPanel parentId={thingId} onFound={check.markFound} />
            <MislocatedGroup
              parent={parent}
              mislocatedThings={check.mislocatedThings}
            />
            <SegmentedControl<Scope>
              label="Show"
              segments={[
                { value: 'all', label: `All (${check.children.length})` },
                {
                  value: 'missing',
                  label: `Missing (${check.missing.length})`,
                },
              ]}
              value={scope}
              onChange={setScope}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="check-all" title="Nothing is missing" />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
