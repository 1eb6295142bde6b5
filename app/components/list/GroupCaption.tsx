import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';

interface GroupCaptionProps {
  position: 'header' | 'footer';
  children: string;
}

export function GroupCaption({
  position,
  children,
}: GroupCaptionProps): ReactElement {
  const isHeader = position === 'header';
  return (
    <Text
      role={isHeader ? 'heading' : undefined}
      variant="caption"
      color="textSecondary"
      weight={isHeader ? '500' : '400'}
      style={styles.caption}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: 7 },
});
