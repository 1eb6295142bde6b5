import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

import type { DialogProps } from './DialogProps';

export function AndroidDialog({
  title,
  message,
  actions,
  dismissLabel,
  onClose,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const buttons = [
    { id: null, label: dismissLabel },
    ...[...actions].reverse(),
  ];
  return (
    <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="subtitle" color="textSecondary">
          {message}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        {buttons.map(({ id, label }) => (
          <Touchable
            key={id}
            aria-label={label}
            onPress={() => onClose(id)}
            style={styles.button}
          >
            <Text variant="chip" color="accent" align="right">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 340,
    gap: 16,
    padding: 24,
    paddingBottom: 16,
    borderRadius: 28,
  },
  title: { fontSize: 22, lineHeight: 28 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -12,
  },
  button: {
    minWidth: 48,
    minHeight: 48,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
