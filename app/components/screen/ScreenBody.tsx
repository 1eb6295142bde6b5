import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardInset } from '@app/hooks/useKeyboardInset';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Turn it off when the content has its own list. The content then gets no padding. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** Keeps a screen's content clear of the keyboard and the home indicator. */
export function ScreenBody({
  children,
  isScrollable = true,
  footer,
  contentStyle,
  scrollRef,
}: ScreenBodyProps): ReactElement {
  const { isAndroid } = useTheme();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const safeInset = useSafeAreaInsets().bottom;
  const keyboardInset = Math.max(0, useKeyboardInset() - tabBarHeight);
  const bottomInset = tabBarHeight > 0 || keyboardInset > 0 ? 0 : safeInset;
  // An iOS scroll view avoids the keyboard itself. An edge-to-edge Android window is never resized.
  const isInsetNative = !isAndroid && isScrollable && !footer;

  return (
    <View
      style={[styles.fill, !isInsetNative && { paddingBottom: keyboardInset }]}
    >
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          automaticallyAdjustKeyboardInsets={isInsetNative}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={isInsetNative ? 'interactive' : 'none'}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
