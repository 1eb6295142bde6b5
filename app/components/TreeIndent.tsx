import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from './DashedLine';
import { TreeConnector } from './TreeConnector';

/** Deeper rows keep this indentation, so that their names still fit a phone. */
const MAX_LEVEL_COUNT = 3;

/** The lines before a tree row's picture: one column for each level. */
export function TreeIndent({
  lastSiblingFlags,
}: {
  lastSiblingFlags: boolean[];
}): ReactElement | null {
  const isLast = lastSiblingFlags.at(-1);
  if (isLast === undefined) {
    return null;
  }
  const ancestorFlags = lastSiblingFlags
    .slice(0, -1)
    .slice(0, MAX_LEVEL_COUNT - 1);
  return (
    <>
      {ancestorFlags.map((isAncestorLast, level) => (
        <View key={level} style={styles.column}>
          {!isAncestorLast && <DashedLine style={styles.line} />}
        </View>
      ))}
      <TreeConnector isLast={isLast} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { width: 40, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1 },
});
