import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/list/ListRow';
import { ThingPicture } from '@app/components/ThingPicture';
import { TreeIndent } from '@app/components/TreeIndent';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { describeParent, findMoveProblem } from '@data/things/describeParent';
import { HIERARCHY_MESSAGES } from '@data/things/hierarchy';
import type { ParentRow } from '@data/things/parentRows';
import type { TreeNode } from '@data/things/tree';

interface ParentOptionProps {
  row: ParentRow;
  movedThings: TreeNode[];
  isSelected: boolean;
  /** Whether the user tapped this row last and it was refused. */
  isRejected: boolean;
  onPress(): void;
}

export function ParentOption({
  row,
  movedThings,
  isSelected,
  isRejected,
  onPress,
}: ParentOptionProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const catalog = useCatalog();
  const { thing, lastSiblingFlags } = row;
  const problem = findMoveProblem(catalog, movedThings, thing.id);
  const rejection = isRejected && problem ? HIERARCHY_MESSAGES[problem] : null;
  const isDimmed = problem !== null && !rejection;
  useAnnouncement(rejection);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={thing.name}
      titleWeight={isDimmed ? '400' : '500'}
      titleColor={isDimmed ? 'textSecondary' : 'text'}
      subtitle={rejection ?? describeParent(catalog, movedThings, row, problem)}
      subtitleColor={rejection ? 'danger' : 'textSecondary'}
      numberOfLines={rejection ? undefined : 2}
      onPress={onPress}
      style={[
        styles.row,
        rejection !== null && { backgroundColor: colors.dangerSoft },
      ]}
      leading={
        <>
          <TreeIndent lastSiblingFlags={lastSiblingFlags} />
          {!isLargeText && (
            <View style={isDimmed && styles.dimmed}>
              <ThingPicture thing={thing} size={40} />
            </View>
          )}
        </>
      }
      trailing={
        rejection ? (
          <Icon name="alert-circle" color="danger" />
        ) : (
          isSelected && <Icon name="check-circle" size={24} color="accent" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md },

  dimmed: { opacity: 0.45 },
});
