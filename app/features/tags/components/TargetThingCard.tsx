import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

/** The Thing that a tag is about to be linked to. */
export function TargetThingCard({
  thing,
}: {
  thing: ThingSummary;
}): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const path = useCatalog().formatPath(thing.parentId);
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.background, borderRadius: radii.group },
      ]}
    >
      {!isLargeText && <ThingPicture thing={thing} size={48} />}
      <View style={styles.texts}>
        <View style={styles.names}>
          <Text weight="500" numberOfLines={2}>
            {thing.name}
          </Text>
          {path !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {path}
            </Text>
          )}
        </View>
        <Text variant="caption" weight="500" color="accent">
          Waiting for a tag…
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  names: { flexShrink: 1 },
});
