import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';

/** True inside a FormRow, which shows its fields' errors itself. */
export const HideFieldErrorContext = createContext(false);

export function FieldError({
  message,
  align,
}: {
  message: string | undefined;
  align?: 'right';
}): ReactElement | null {
  const { isAndroid } = useTheme();
  const isHidden = useContext(HideFieldErrorContext);
  useAnnouncement(isHidden ? undefined : message);
  if (!message || isHidden) {
    return null;
  }
  return (
    <Text
      role="alert"
      variant="caption"
      color="danger"
      weight="500"
      align={align}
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
