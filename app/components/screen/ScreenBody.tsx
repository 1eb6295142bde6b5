import type { ReactElement, ReactNode, RefObject } from 'react';
import { useCallback, useContext, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardInset } from '@app/hooks/useKeyboardInset';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { RevealContext } from './RevealContext';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Turn it off when the content has its own list. The content then gets no padding. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

/** Keeps a screen's content clear of the keyboard and the home indicator. */
export function ScreenBody({
  children,
  isScrollable = true,
  footer,
  contentStyle,
  scrollRef,
}: ScreenBodyProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const safeInset = useSafeAreaInsets().bottom;
  const keyboardInset = Math.max(0, useKeyboardInset() - tabBarHeight);
  const bottomInset = tabBarHeight > 0 || keyboardInset > 0 ? 0 : safeInset;
  // An iOS scroll view avoids the keyboard itself. An edge-to-edge Android window is never resized.
  const isInsetNative = !isAndroid && isScrollable && !footer;

  const frame = useRef<View>(null);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollView = scrollRef ?? ownScrollRef;
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;

  const revealView = useCallback(
    (view: View) => {
      frame.current?.measureInWindow(
        (_frameX, frameY, _frameWidth, frameHeight) =>
          view.measureInWindow((_x, y, _width, height) => {
            const hiddenHeight =
              y + height + bottomInset - (frameY + frameHeight);
            if (hiddenHeight > 0) {
              scrollView.current?.scrollTo({
                y: scrollOffset.current + hiddenHeight,
              });
            }
          }),
      );
    },
    [bottomInset, scrollView],
  );

  return (
    <View
      ref={frame}
      style={[styles.fill, !isInsetNative && { paddingBottom: keyboardInset }]}
    >
      {isScrollable ? (
        <ScrollView
          ref={scrollView}
          scrollEventThrottle={16}
          onScroll={event => {
            scrollOffset.current = event.nativeEvent.contentOffset.y;
          }}
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          automaticallyAdjustKeyboardInsets={isInsetNative}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={isInsetNative ? 'interactive' : 'none'}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          <RevealContext value={revealView}>{children}</RevealContext>
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: SPACING.md + bottomInset,
              borderColor: colors.separator,
            },
            isOverflowing && styles.divider,
          ]}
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
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
