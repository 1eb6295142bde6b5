import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { LargeTitleProps } from './LargeTitle';
import { LargeTitle } from './LargeTitle';
import type { ScreenBodyProps } from './ScreenBody';
import { ScreenBody } from './ScreenBody';

interface ScreenProps extends ScreenBodyProps, Partial<LargeTitleProps> {
  /** Floats above the content, as a Fab does. */
  overlay?: ReactNode;
}

/**
 * The wrapper of a tab or a pushed screen. With `title` it draws a large title
 * below the status bar, for a route without a header.
 */
export function Screen({
  title,
  subtitle,
  action,
  overlay,
  children,
  ...bodyProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTitle = title !== undefined;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        hasTitle && { paddingTop: insets.top },
      ]}
    >
      <ScreenBody {...bodyProps}>
        {hasTitle && (
          <View style={bodyProps.isScrollable === false && styles.fixedTitle}>
            <LargeTitle title={title} subtitle={subtitle} action={action} />
          </View>
        )}
        {children}
      </ScreenBody>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  fixedTitle: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
