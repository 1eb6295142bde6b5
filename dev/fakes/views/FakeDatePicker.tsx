import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import type { DatePickerProps } from '@app/services/NativeViews';
import { useTheme } from '@app/theme/useTheme';

import { Calendar } from './Calendar';

export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  if (!isAndroid) {
    return <Calendar {...props} />;
  }
  return (
    <Modal transparent onRequestClose={props.onDismiss}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Calendar {...props} />
          <Button
            variant="text"
            size="medium"
            label="Cancel"
            onPress={props.onDismiss}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: 16,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  dialog: { alignItems: 'flex-end', padding: 8, borderRadius: 28 },
});
