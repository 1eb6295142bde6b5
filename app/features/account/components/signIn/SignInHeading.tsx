import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logomark } from '@app/components/Logomark';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

export function SignInHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.heading}>
      {!isLargeText && <Logomark size={64} />}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { alignSelf: 'stretch' },
  title: { marginTop: SPACING.md },
});
