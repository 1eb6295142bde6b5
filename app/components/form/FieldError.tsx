import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  const { isAndroid } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text
      role="alert"
      variant="caption"
      color="danger"
      weight="500"
      style={isAndroid ? styles.android : styles.ios}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  ios: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 10,
  },
  android: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
