import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from '@app/components/DashedLine';
import { TreeConnector } from '@app/components/TreeConnector';

/** Deeper rows stop indenting, so that their names keep room. */
const MAX_INDENT_LEVELS = 3;

/** The connectors before a TreeRow's picture. It stretches to the row's height. */
export function TreeIndent({
  lastSiblingFlags,
}: {
  lastSiblingFlags: boolean[];
}): ReactElement {
  const ancestorFlags = lastSiblingFlags.slice(0, -1);
  const isLast = lastSiblingFlags.at(-1);
  return (
    <View style={styles.indent}>
      {ancestorFlags.slice(0, MAX_INDENT_LEVELS - 1).map((isEnded, depth) => (
        <View key={depth} style={styles.level}>
          {!isEnded && <DashedLine style={styles.line} />}
        </View>
      ))}
      {isLast !== undefined && <TreeConnector isLast={isLast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { flexDirection: 'row', alignSelf: 'stretch' },
  level: { width: 40 },
  line: { position: 'absolute', left: 19, height: '100%' },
});
