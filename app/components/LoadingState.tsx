import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Text } from './Text';

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? 'Loading'}
        size="large"
        color={colors.accent}
      />
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
