import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@app/components/Chip';
import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { getThings } from '@data/catalog/getThings';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

/** The Things added so far, the latest first. A tap opens one in the editor. */
export function AddedList({ thingIds }: { thingIds: string[] }): ReactElement {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const things = getThings(catalog, thingIds);
  useAnnouncement(
    things[0] && `Added ${things[0].name}. ${things.length} so far.`,
  );

  return (
    <FlatList
      horizontal
      data={things}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Text variant="chip" color="textSecondary">
          {things.length === 0
            ? 'Photo, name, next.'
            : `${things.length} added`}
        </Text>
      }
      renderItem={({ item: thing }) => (
        <Chip
          label={thing.name}
          accessibilityLabel={`Edit ${thing.name}`}
          leading={
            <ThingPicture thing={thing} size={26} style={styles.picture} />
          }
          onPress={() =>
            navigation.navigate('ThingEditor', { thingId: thing.id })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: {
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 44,
    paddingHorizontal: SPACING.lg,
  },
  picture: { borderRadius: 13 },
});
