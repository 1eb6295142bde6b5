import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '@app/hooks/useAction';
import { useKeyboardInset } from '@app/hooks/useKeyboardInset';
import { useTheme } from '@app/theme/useTheme';
import { COLORS, DURATIONS_MS, SPACING } from '@data/design/tokens';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ToastOptions } from './useToast';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 10_000;
const TAB_BAR_HEIGHTS = { ios: 50, android: 80 };

interface ToastProps {
  toast: ToastOptions;
  onHeightChange(height: number): void;
  onDismiss(): void;
}

export function Toast({
  toast,
  onHeightChange,
  onDismiss,
}: ToastProps): ReactElement {
  const { colorScheme, platform, isLargeText } = useTheme();
  const tabBarInset = useSafeAreaInsets().bottom + TAB_BAR_HEIGHTS[platform];
  const bottom = Math.max(tabBarInset, useKeyboardInset()) + SPACING.md;
  const inverseColors = COLORS[colorScheme === 'dark' ? 'light' : 'dark'];
  const [opacity] = useState(() => new Animated.Value(0));
  const toastAction = useAction(async () => {
    onDismiss();
    await toast.action?.onPress();
  });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    Animated.timing(opacity, {
      toValue: 1,
      duration: DURATIONS_MS.fade,
      useNativeDriver: true,
    }).start();
    const timer = setTimeout(
      onDismiss,
      toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, opacity, onDismiss]);

  return (
    <Animated.View
      role="status"
      onLayout={event =>
        onHeightChange(event.nativeEvent.layout.height + SPACING.sm)
      }
      style={[
        styles.toast,
        !isLargeText && styles.row,
        { bottom, opacity, backgroundColor: inverseColors.surface },
      ]}
    >
      <Text
        variant="chip"
        numberOfLines={isLargeText ? 3 : 4}
        style={[styles.message, { color: inverseColors.text }]}
      >
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable onPress={toastAction.runAction} style={styles.action}>
          <Text variant="cardName" style={{ color: inverseColors.accent }}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: 14,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    marginHorizontal: SPACING.lg,
    marginVertical: 14,
  },
  action: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
