import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

interface EmptyIllustrationProps {
  leftIcon: IconName;
  rightIcon: IconName;
  /** The mark on the stitched patch in the middle. */
  children: ReactNode;
}

export function EmptyIllustration({
  leftIcon,
  rightIcon,
  children,
}: EmptyIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <IconTile icon={leftIcon} color="blue" size={70} style={styles.left} />
      <View style={[styles.patch, { backgroundColor: colors.surface }]}>
        <View style={[styles.stitching, { borderColor: colors.connector }]}>
          {children}
        </View>
      </View>
      <IconTile
        icon={rightIcon}
        color="orange"
        size={70}
        style={styles.right}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  left: { borderRadius: 20, transform: [{ rotate: '-8deg' }] },
  right: { borderRadius: 20, transform: [{ rotate: '8deg' }] },
  patch: { padding: 7, borderRadius: 30, marginBottom: SPACING.md },
  stitching: {
    width: 106,
    height: 106,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: 24,
  },
});
