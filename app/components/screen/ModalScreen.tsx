import type { ReactElement } from 'react';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParamListBase } from '@react-navigation/native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useBackButton } from '@app/hooks/useBackButton';
import { useLatestCallback } from '@app/hooks/useLatestCallback';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { IconButton } from '../IconButton';
import { StatusBar } from '../StatusBar';
import type { HeaderButtonProps } from './HeaderButton';
import { HeaderButton } from './HeaderButton';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenBody } from './ScreenBody';

interface ModalScreenProps extends ScreenBodyProps {
  title: string;
  /** The header's Save or Done button. */
  confirm?: Omit<HeaderButtonProps, 'isPrimary'>;
  cancelLabel?: string;
  /** Draws Cancel as a back button, for a later step of the same modal. */
  isLaterStep?: boolean;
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
  isLaterStep = false,
  onCancel,
  isForm = false,
  ...bodyProps
}: ModalScreenProps): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const isFocused = useIsFocused();
  const { colors, isAndroid } = useTheme();
  const backgroundColor =
    isAndroid && isForm ? colors.surface : colors.background;
  const handleCancel = useLatestCallback(() =>
    onCancel ? onCancel() : navigation.goBack(),
  );
  const handleConfirm = useLatestCallback(() => confirm?.onPress());
  const { label: confirmLabel, isDisabled, isLoading } = confirm ?? {};
  useBackButton(isLaterStep, handleCancel);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerStyle: { backgroundColor },
      headerShadowVisible: false,
      headerBackVisible: false,
      headerLeft: () =>
        isAndroid ? (
          <IconButton
            icon={isLaterStep ? 'arrow-left' : 'close'}
            label={cancelLabel}
            onPress={handleCancel}
            style={styles.closeButton}
          />
        ) : (
          <HeaderButton
            label={cancelLabel}
            hasChevron={isLaterStep}
            onPress={handleCancel}
          />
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
    isLaterStep,
    confirmLabel,
    isDisabled,
    isLoading,
    handleCancel,
    handleConfirm,
  ]);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      {/* An iOS page sheet darkens what is behind the status bar. */}
      {!isAndroid && isFocused && <StatusBar barStyle="light-content" />}
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});
