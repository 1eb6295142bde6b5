import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParamListBase } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLatestCallback } from '@app/hooks/useLatestCallback';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { IconButton } from '../IconButton';
import type { HeaderButtonProps } from './HeaderButton';
import { HeaderButton } from './HeaderButton';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenBody } from './ScreenBody';

interface ModalScreenProps extends ScreenBodyProps {
  title: string;
  /** The header's Save or Done button. */
  confirm?: Omit<HeaderButtonProps, 'isPrimary'>;
  cancelLabel?: string;
  /** Defaults to going back. */
  onCancel?(): void;
  /** Gives Android's outlined fields their surface background. */
  isForm?: boolean;
}

/** The wrapper of an editor or a picker. It fills in its route's native header. */
export function ModalScreen({
  title,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  isForm = false,
  ...bodyProps
}: ModalScreenProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { colors, isAndroid } = useTheme();
  const backgroundColor =
    isAndroid && isForm ? colors.surface : colors.background;
  const handleCancel = useLatestCallback(() =>
    onCancel ? onCancel() : navigation.goBack(),
  );
  const handleConfirm = useLatestCallback(() => confirm?.onPress());
  const { label: confirmLabel, isDisabled, isLoading } = confirm ?? {};

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerStyle: { backgroundColor },
      headerShadowVisible: false,
      headerBackVisible: false,
      headerLeft: () =>
        isAndroid ? (
          <IconButton
            icon="close"
            label={cancelLabel}
            onPress={handleCancel}
            style={styles.closeButton}
          />
        ) : (
          <HeaderButton label={cancelLabel} onPress={handleCancel} />
        ),
      headerRight: confirmLabel
        ? () => (
            <HeaderButton
              isPrimary
              label={confirmLabel}
              onPress={handleConfirm}
              isDisabled={isDisabled}
              isLoading={isLoading}
            />
          )
        : undefined,
    });
  }, [
    navigation,
    title,
    backgroundColor,
    isAndroid,
    cancelLabel,
    confirmLabel,
    isDisabled,
    isLoading,
    handleCancel,
    handleConfirm,
  ]);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});
