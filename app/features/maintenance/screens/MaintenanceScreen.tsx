import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@app/components/ErrorState';
import { ListCell } from '@app/components/list/ListCell';
import { LoadingState } from '@app/components/LoadingState';
import { LargeTitle } from '@app/components/screen/LargeTitle';
import { Screen } from '@app/components/screen/Screen';
import { TitleAddButton } from '@app/components/screen/TitleAddButton';
import { SectionHeader } from '@app/components/SectionHeader';
import { SPACING } from '@data/design/tokens';
import { describeSchedule } from '@data/maintenance/describeMaintenance';
import type { ScheduleItem, ScheduleSection } from '@data/maintenance/schedule';
import { useSchedule } from '@data/maintenance/useSchedule';

import { EmptySchedule } from '../components/EmptySchedule';
import { OverdueRow } from '../components/OverdueRow';
import { UpcomingRow } from '../components/UpcomingRow';
import { useAddEntry } from '../hooks/useAddEntry';

interface Row {
  section: ScheduleSection;
  item: ScheduleItem;
}

export function MaintenanceScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { sections, today, error, refetch } = useSchedule();
  const addEntry = useAddEntry();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const rows = useMemo(
    () =>
      sections?.flatMap(section =>
        section.items.map(item => ({ section, item })),
      ),
    [sections],
  );

  function renderRow({ section, item }: Row): ReactElement {
    const isFirst = item === section.items[0];
    return (
      <>
        {isFirst && (
          <View style={styles.sectionHeader}>
            <SectionHeader title={section.title} />
          </View>
        )}
        <ListCell isFirst={isFirst} isLast={item === section.items.at(-1)}>
          {section.id === 'overdue' ? (
            <OverdueRow item={item} today={today} />
          ) : (
            <UpcomingRow item={item} today={today} />
          )}
        </ListCell>
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return sections ? <EmptySchedule /> : <LoadingState />;
  }

  return (
    <Screen isScrollable={false} contentStyle={{ paddingTop: insets.top }}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.item.id}
        getItemType={row => row.section.id}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <LargeTitle
            title="Maintenance"
            subtitle={sections?.length ? describeSchedule(sections) : undefined}
            action={
              Boolean(sections?.length) && (
                <TitleAddButton label="Add entry" onPress={addEntry} />
              )
            }
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderEmptyState()}
        ListEmptyComponentStyle={styles.emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  header: { marginBottom: -SPACING.sm },
  sectionHeader: { paddingTop: SPACING.sm, paddingBottom: 10 },
  emptyState: { flexGrow: 1 },
});
