import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@app/components/Heading';
import { Logomark } from '@app/components/Logomark';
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
      <Heading title={title} message={children} style={styles.texts} />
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
  texts: { marginTop: SPACING.md },
});
