import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@app/components/list/ListCell';
import { ThingPicture } from '@app/components/ThingPicture';
import { TreeIndent } from '@app/components/TreeIndent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { describeContentCount } from '@data/things/describeThing';

import type { SpaceTreeRow } from '../hooks/useSpaceTree';
import { SpaceRow } from './SpaceRow';

interface SpaceTreeCellProps {
  row: SpaceTreeRow;
  onToggle(): void;
}

export function SpaceTreeCell({
  row: { thing, lastSiblingFlags, isExpandable, isExpanded, isLastOfGroup },
  onToggle,
}: SpaceTreeCellProps): ReactElement {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const isRoot = lastSiblingFlags.length === 0;
  return (
    <View style={isLastOfGroup && styles.groupEnd}>
      <ListCell isFirst={isRoot} isLast={isLastOfGroup}>
        <SpaceRow
          title={thing.name}
          subtitle={describeContentCount(catalog, thing.id)}
          leading={
            <>
              <TreeIndent lastSiblingFlags={lastSiblingFlags} />
              {(isRoot || !isLargeText) && (
                <ThingPicture thing={thing} size={isRoot ? 48 : 40} />
              )}
            </>
          }
          contents={isRoot ? catalog.getDescendants(thing.id) : undefined}
          onPress={() => navigation.push('ThingDetail', { thingId: thing.id })}
          toggle={isExpandable ? { isExpanded, onPress: onToggle } : undefined}
        />
      </ListCell>
    </View>
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: SPACING.md },
});
