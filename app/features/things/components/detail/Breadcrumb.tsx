import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { TextLink } from '@app/components/TextLink';
import { ThingPicture } from '@app/components/ThingPicture';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

/** The chain of parents, outermost first, and the Move action. */
export function Breadcrumb({ thingId }: { thingId: string }): ReactElement {
  const ancestors = useCatalog().getAncestors(thingId);
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.chain}>
        {ancestors.length === 0 && (
          <Text variant="chip" color="textSecondary" style={styles.topLevel}>
            Top level
          </Text>
        )}
        {ancestors.map((ancestor, index) => (
          <Fragment key={ancestor.id}>
            {index > 0 && <Icon name="chevron-right" size={18} />}
            <Chip
              label={ancestor.name}
              accessibilityLabel={`Inside ${ancestor.name}`}
              leading={
                <ThingPicture
                  thing={ancestor}
                  size={24}
                  style={styles.picture}
                />
              }
              onPress={() =>
                navigation.push('ThingDetail', { thingId: ancestor.id })
              }
            />
          </Fragment>
        ))}
      </View>
      <View style={styles.move}>
        <TextLink
          label="Move"
          icon="arrow-right-top"
          onPress={() =>
            navigation.navigate('MoveThings', { thingIds: [thingId] })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginVertical: -6,
  },
  chain: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
  },
  topLevel: { paddingVertical: SPACING.md, paddingLeft: SPACING.xs },
  move: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  picture: { borderRadius: 12 },
});
