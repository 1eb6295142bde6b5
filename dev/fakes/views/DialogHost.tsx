import { type ReactElement, useSyncExternalStore } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { createTheme, type ThemeOptions } from '@app/theme/createTheme';
import { ThemeContext } from '@app/theme/useTheme';

import type { FakeDialogs } from '../FakeDialogs';
import { AndroidDialog } from './AndroidDialog';
import { IosActionSheet, IosAlert } from './IosDialogs';

interface DialogHostProps extends Pick<
  ThemeOptions,
  'platform' | 'colorScheme'
> {
  dialogs: FakeDialogs;
}

/** Draws the open dialog as the platform would. Render it beside App. */
export function DialogHost({
  dialogs,
  platform,
  colorScheme,
}: DialogHostProps): ReactElement | null {
  const dialog = useSyncExternalStore(
    dialogs.changes.subscribe,
    dialogs.getOpenDialog,
  );
  if (!dialog) {
    return null;
  }
  const theme = createTheme({
    platform,
    colorScheme,
    systemFontScale: 1,
    extraFontScale: 1,
  });
  const IosDialog = dialog.kind === 'alert' ? IosAlert : IosActionSheet;
  const Dialog = theme.isAndroid ? AndroidDialog : IosDialog;
  const { title, message, actions = [] } = dialog.options;
  const dismissLabel =
    dialog.options.dismissLabel ?? (actions.length > 0 ? 'Cancel' : 'OK');
  return (
    <ThemeContext value={theme}>
      <Modal transparent aria-modal onRequestClose={() => dialog.close(null)}>
        <View role="alertdialog" aria-label={title} style={styles.backdrop}>
          <Dialog
            title={title}
            message={message}
            actions={actions}
            dismissLabel={dismissLabel}
            onClose={dialog.close}
          />
        </View>
      </Modal>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
});
