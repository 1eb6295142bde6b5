import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { TextLink } from '@app/components/TextLink';
import { ThingPicture } from '@app/components/ThingPicture';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

import { useIsNarrow } from '../../hooks/useIsNarrow';

/** The chain of parents, outermost first, and the Move action. */
export function Breadcrumb({ thingId }: { thingId: string }): ReactElement {
  const ancestors = useCatalog().getAncestors(thingId);
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const moveAction = {
    label: 'Move',
    icon: 'arrow-right-top',
    onPress: () => navigation.navigate('MoveThings', { thingIds: [thingId] }),
  } as const;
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
      {isNarrow && ancestors.length > 1 ? (
        <IconButton {...moveAction} color="accent" />
      ) : (
        <View style={styles.move}>
          <TextLink {...moveAction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
    marginVertical: -6,
  },
  chain: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
  },
  topLevel: { paddingVertical: SPACING.md, paddingLeft: SPACING.xs },
  move: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  picture: { borderRadius: 12 },
});
