import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import type { ThingFilter } from '@data/catalog/listThings';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { KIND_OPTIONS } from '@data/things/kindOptions';
import { listSpacePaths } from '@data/things/spaceTree';

import type { HomeFilter } from '../../hooks/useHomeFilter';
import { FilterMenu } from './FilterMenu';
import { SortMenu } from './SortMenu';

interface FilterBarProps {
  filter: HomeFilter;
  onChange(changes: ThingFilter): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const catalog = useCatalog();
  const spaceOptions = useMemo(
    () =>
      listSpacePaths(catalog).map(({ id, path }) => ({
        value: id,
        label: path,
      })),
    [catalog],
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <FilterMenu
        label="Kind"
        anyLabel="All kinds"
        options={KIND_OPTIONS}
        value={filter.kind}
        onChange={kind => onChange({ kind })}
      />
      <FilterMenu
        label="Space"
        anyLabel="All spaces"
        options={spaceOptions}
        value={filter.ancestorId}
        onChange={ancestorId => onChange({ ancestorId })}
      />
      <Chip
        label="Tag linked"
        isSelected={filter.isTagLinked}
        onPress={() => onChange({ isTagLinked: !filter.isTagLinked })}
      />
      <View style={styles.sort}>
        <SortMenu isCompact={Boolean(filter.kind || filter.ancestorId)} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: -SPACING.lg,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingVertical: 6,
  },
  sort: { marginLeft: 'auto', paddingLeft: 2 },
});
