import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DashedLine } from './DashedLine';

interface TreeConnectorProps {
  /** Ends the vertical line at this row. */
  isLast: boolean;
}

/** The branch before a child row's picture. It stretches to the row's height. */
export function TreeConnector({ isLast }: TreeConnectorProps): ReactElement {
  return (
    <View style={styles.connector}>
      <DashedLine style={[styles.vertical, isLast && styles.verticalHalf]} />
      <DashedLine direction="horizontal" style={styles.horizontal} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { width: 40, alignSelf: 'stretch' },
  vertical: { position: 'absolute', left: 19, top: 0, height: '100%' },
  verticalHalf: { height: '50%' },
  horizontal: { position: 'absolute', left: 21, width: 16, top: '50%' },
});
