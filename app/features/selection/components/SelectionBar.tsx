import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@app/components/list/Separator';
import { HeaderButton } from '@app/components/screen/HeaderButton';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useOpenForResult } from '@app/navigation/results';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';

import { useDeleteThings } from '../hooks/useDeleteThings';
import type { Selection } from '../hooks/useSelection';
import { SelectionAction } from './SelectionAction';

interface SelectionBarProps {
  selection: Selection;
  /** The Things that "Select all" adds. */
  listedThings: readonly ThingSummary[];
}

/** The footer of a list in selection mode. */
export function SelectionBar({
  selection,
  listedThings,
}: SelectionBarProps): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  const confirmDeletion = useDeleteThings(selection.endSelection);
  const thingIds = selection.things.map(({ id }) => id);
  const isEmpty = thingIds.length === 0;
  const isAllSelected = listedThings.every(({ id }) => selection.hasThing(id));
  const countLabel = `${thingIds.length} selected`;
  const selectAllLabel = isLargeText ? 'All' : 'Select all';
  useAnnouncement(countLabel);

  function toggleAllThings(): void {
    selection.selectThings(
      isAllSelected ? [] : [...thingIds, ...listedThings.map(({ id }) => id)],
    );
  }

  async function moveSelection(): Promise<void> {
    if (await openForResult('MoveThings', { thingIds })) {
      selection.endSelection();
    }
  }

  return (
    <View
      role="toolbar"
      aria-label="Selection"
      style={{ backgroundColor: colors.surface, borderRadius: radii.group }}
    >
      <View style={styles.summary}>
        <Text variant="navigation" numberOfLines={1} style={styles.count}>
          {countLabel}
        </Text>
        <View style={styles.buttons}>
          <HeaderButton
            label={isAllSelected ? 'Clear' : selectAllLabel}
            onPress={toggleAllThings}
          />
          <HeaderButton label="Done" onPress={selection.endSelection} />
        </View>
      </View>
      <View style={styles.actions}>
        <Separator inset={0} />
        <SelectionAction
          label="Move"
          icon="arrow-right-top"
          isDisabled={isEmpty}
          onPress={moveSelection}
        />
        <SelectionAction
          label="Labels"
          icon="qrcode"
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('Labels', { thingIds })}
        />
        <SelectionAction
          label="Report"
          icon="file-document-outline"
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('InsuranceReport', { thingIds })}
        />
        <SelectionAction
          label="CSV"
          icon="table-arrow-right"
          isDisabled={isEmpty}
          onPress={() => navigation.navigate('ExportCsv', { thingIds })}
        />
        <SelectionAction
          label="Delete"
          icon="trash-can-outline"
          color="danger"
          isDisabled={isEmpty}
          onPress={() => confirmDeletion(selection.things)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  count: { flexGrow: 1, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  actions: { flexDirection: 'row' },
});
