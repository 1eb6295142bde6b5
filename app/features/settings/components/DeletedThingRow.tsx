import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { ListRow } from '@app/components/list/ListRow';
import { ThingPicture } from '@app/components/ThingPicture';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import type { Attachment } from '@data/records/attachment';
import type { Thing } from '@data/records/thing';
import { countDaysUntilPurge } from '@data/things/deletedThings';
import { selectPhotos } from '@data/things/thingPhotos';
import { formatCount } from '@data/values/formatCount';

interface DeletedThingRowProps {
  thing: Thing;
  photos: Attachment[];
  onRestore(): void;
  onPurge(): void;
}

const URGENT_DAY_COUNT = 3;
/** On a narrower screen, buttons beside the name would leave it a few letters. */
const MIN_INLINE_WIDTH = 360;

export function DeletedThingRow({
  thing,
  photos,
  onRestore,
  onPurge,
}: DeletedThingRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const isStacked = isLargeText || width < MIN_INLINE_WIDTH;
  const dayCount = countDaysUntilPurge(thing.deletedAt ?? thing.updatedAt);
  const [cover = null] = selectPhotos(
    photos,
    null,
    thing.coverPhotoId ?? undefined,
  );
  const actions = (
    <View style={[styles.actions, isStacked && styles.stackedActions]}>
      <Button
        label="Restore"
        accessibilityLabel={`Restore ${thing.name}`}
        variant="tonal"
        size="pill"
        onPress={onRestore}
      />
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${thing.name} permanently`}
        color="textSecondary"
        onPress={onPurge}
      />
    </View>
  );
  return (
    <ListRow
      title={thing.name}
      titleWeight="500"
      numberOfLines={2}
      subtitle={`${formatCount(dayCount, 'day')} left`}
      subtitleColor={dayCount <= URGENT_DAY_COUNT ? 'danger' : 'textSecondary'}
      leading={
        !isLargeText && <ThingPicture thing={{ ...thing, cover }} size={48} />
      }
      trailing={!isStacked && actions}
    >
      {isStacked && actions}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    paddingVertical: 10,
  },
  stackedActions: { justifyContent: 'space-between', paddingVertical: 0 },
});
