import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fab } from '@app/components/Fab';
import { Screen } from '@app/components/screen/Screen';
import { useSyncRefreshControl } from '@app/features/account/hooks/useSyncRefreshControl';
import { SelectionBar } from '@app/features/selection/components/SelectionBar';
import { useSelection } from '@app/features/selection/hooks/useSelection';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { ScreenProps } from '@app/navigation/routes';
import { usePreferences } from '@app/redux/hooks';
import { useThingList } from '@data/hooks/useThingQueries';
import { formatCount } from '@data/values/formatCount';

import { HomeEmptyState } from '../components/home/HomeEmptyState';
import { HomeHeader } from '../components/home/HomeHeader';
import { ThingList } from '../components/home/ThingList';
import { useHomeFilter } from '../hooks/useHomeFilter';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const insets = useSafeAreaInsets();
  const filterState = useHomeFilter();
  const { filter, hasFilters } = filterState;
  const things = useThingList(usePreferences().sort, filter);
  const selection = useSelection();
  const refreshControl = useSyncRefreshControl();
  const isNarrowed = hasFilters || filter.query.trim() !== '';
  useAnnouncement(isNarrowed ? formatCount(things.length, 'result') : null);

  function addThing(): void {
    navigation.navigate('ThingEditor', { parentId: filter.ancestorId });
  }

  return (
    <Screen
      isScrollable={false}
      contentStyle={{ paddingTop: insets.top }}
      overlay={
        !selection.isActive && <Fab label="Add Thing" onPress={addThing} />
      }
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} listedThings={things} />
        )
      }
    >
      <ThingList
        things={things}
        query={filter.query}
        selection={selection}
        refreshControl={refreshControl}
        header={
          <HomeHeader
            filterState={filterState}
            onStartSelection={() => selection.selectThings([])}
          />
        }
        emptyState={
          <HomeEmptyState filterState={filterState} onAdd={addThing} />
        }
      />
    </Screen>
  );
}
