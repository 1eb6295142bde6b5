import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { GroupCaption } from '@app/components/list/GroupCaption';
import { ListCell } from '@app/components/list/ListCell';
import { LoadingState } from '@app/components/LoadingState';
import { Screen } from '@app/components/screen/Screen';
import { SPACING } from '@data/design/tokens';
import { useDeletedThings } from '@data/hooks/useThingQueries';
import { RETENTION_MESSAGE } from '@data/things/describeDeletion';
import { useDeletedThingPhotos } from '@data/things/useDeletedThingPhotos';

import { DeletedThingRow } from '../components/DeletedThingRow';
import { useDeletedThingActions } from '../hooks/useDeletedThingActions';

export function RecentlyDeletedScreen(): ReactElement {
  const { data: things, error, refetch } = useDeletedThings();
  const photosByThingId = useDeletedThingPhotos();
  const { restoreDeletedThing, purgeDeletedThings } = useDeletedThingActions();

  if (!things) {
    return (
      <Screen>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (things.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="Nothing deleted"
          message={RETENTION_MESSAGE}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <FlashList
        data={things}
        keyExtractor={thing => thing.id}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === things.length - 1}>
            <DeletedThingRow
              thing={item}
              photos={photosByThingId?.[item.id] ?? []}
              onRestore={() => restoreDeletedThing(item)}
              onPurge={() => purgeDeletedThings([item])}
            />
          </ListCell>
        )}
        ListFooterComponent={
          <>
            <GroupCaption position="footer">{RETENTION_MESSAGE}</GroupCaption>
            <Button
              variant="danger"
              label="Delete all permanently"
              onPress={() => purgeDeletedThings(things)}
              style={styles.purgeButton}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxxl,
  },
  purgeButton: { marginTop: SPACING.md },
});
