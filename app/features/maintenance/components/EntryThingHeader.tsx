import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { formatThingSubtitle } from '@data/things/describeThing';

/** Names the Thing that an entry belongs to. */
export function EntryThingHeader({
  thingId,
}: {
  thingId: string;
}): ReactElement | null {
  const catalog = useCatalog();
  const thing = catalog.getThing(thingId);
  if (!thing) {
    return null;
  }
  return (
    <View accessible style={styles.header}>
      <ThingPicture thing={thing} size={44} />
      <View style={styles.texts}>
        <Text weight="600" numberOfLines={2}>
          {thing.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatThingSubtitle(catalog, thing)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
