import type { ReactElement } from 'react';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ToastHeightContext } from './toast/useToast';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = 88;

interface FabProps {
  label: string;
  onPress(): void;
  icon?: IconName;
}

/** Floats in its parent's bottom right corner, and moves up for a toast. */
export function Fab({ label, onPress, icon = 'plus' }: FabProps): ReactElement {
  const { colors, radii } = useTheme();
  const toastHeight = useContext(ToastHeightContext);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.fab,
        {
          backgroundColor: colors.accent,
          borderRadius: radii.fab,
          bottom: SPACING.lg + toastHeight,
        },
      ]}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.24)',
  },
});
