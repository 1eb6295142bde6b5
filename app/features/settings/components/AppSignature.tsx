import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logomark } from '@app/components/Logomark';
import { Text } from '@app/components/Text';
import { SPACING } from '@data/design/tokens';

import packageJson from '../../../../package.json';

export function AppSignature({ logoSize }: { logoSize: number }): ReactElement {
  return (
    <View style={styles.signature}>
      <Logomark size={logoSize} />
      <Text variant="caption" color="textSecondary">
        Holdall {packageJson.version}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
});
