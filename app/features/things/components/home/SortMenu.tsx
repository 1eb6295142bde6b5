import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { SORT_LABELS, type SortOrder } from '@data/catalog/sortOrders';
import { SPACING } from '@data/design/tokens';

import { useIsNarrow } from '../../hooks/useIsNarrow';

const SHORT_LABELS: Record<SortOrder, string> = {
  name: 'Name',
  updated: 'Updated',
  created: 'Created',
};
const SORT_ORDERS = Object.keys(SORT_LABELS) as SortOrder[];

/** `isCompact` leaves the label's room to the chips of active filters. */
export function SortMenu({ isCompact }: { isCompact: boolean }): ReactElement {
  const { Menu } = useServices().views;
  const isIconOnly = useIsNarrow() || isCompact;
  const { sort } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Menu
      accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
      actions={SORT_ORDERS.map(order => ({
        id: order,
        label: SORT_LABELS[order],
        isSelected: order === sort,
        onSelect: () => updatePreferences({ sort: order }),
      }))}
    >
      <View style={styles.anchor}>
        <Icon name="swap-vertical" size={isIconOnly ? 24 : 18} color="accent" />
        {!isIconOnly && (
          <Text variant="chip" color="accent">
            {SHORT_LABELS[sort]}
          </Text>
        )}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  anchor: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    justifyContent: 'flex-end',
    minWidth: 44,
    minHeight: 44,
    paddingRight: SPACING.lg,
  },
});
