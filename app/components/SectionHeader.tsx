import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@data/design/tokens';

import { Text } from './Text';
import type { TextLinkProps } from './TextLink';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: TextLinkProps;
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
