import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeTitle } from '@app/components/screen/LargeTitle';
import { HomeNotices } from '@app/features/account/components/notices/HomeNotices';
import { AutosaveBanner } from '@app/features/autosave/components/AutosaveBanner';
import { ScanButton } from '@app/features/tags/components/ScanButton';
import { SPACING } from '@data/design/tokens';
import { useThingUsage } from '@data/hooks/useInventory';

import type { HomeFilterState } from '../../hooks/useHomeFilter';
import { FilterBar } from './FilterBar';
import { HomeMenu } from './HomeMenu';
import { SearchBar } from './SearchBar';
import { StatusLine } from './StatusLine';

interface HomeHeaderProps {
  filterState: HomeFilterState;
  onStartSelection(): void;
}

export function HomeHeader({
  filterState: { filter, updateFilter },
  onStartSelection,
}: HomeHeaderProps): ReactElement {
  const hasThings = useThingUsage().thingCount > 0;
  return (
    <View style={styles.header}>
      <LargeTitle
        title="Things"
        subtitle={<StatusLine />}
        action={
          <>
            {hasThings && <HomeMenu onStartSelection={onStartSelection} />}
            <ScanButton />
          </>
        }
      />
      <AutosaveBanner />
      <HomeNotices />
      {hasThings && (
        <View>
          <SearchBar
            query={filter.query}
            onChangeQuery={query => updateFilter({ query })}
          />
          <FilterBar filter={filter} onChange={updateFilter} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
