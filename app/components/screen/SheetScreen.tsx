import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Heading, type HeadingProps } from '../Heading';
import { StatusBar } from '../StatusBar';

const MAX_HEIGHT_RATIO = 0.85;

interface SheetScreenProps extends HeadingProps {
  children: ReactNode;
}

/** The content of a `formSheet` route whose detent is `fitToContents`. */
export function SheetScreen({
  title,
  message,
  children,
}: SheetScreenProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    // Must be the root: on iOS, react-native-screens takes a flattened wrapper
    // for a header, and moves the scroll view below it, out of the sheet.
    <ScrollView
      style={{ backgroundColor: colors.surface, maxHeight }}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + SPACING.lg },
      ]}
    >
      {/* The sheet's backdrop darkens what is behind the status bar. */}
      {isFocused && <StatusBar barStyle="light-content" />}
      <Heading title={title} message={message} style={styles.heading} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxxl,
  },
  heading: { paddingHorizontal: SPACING.lg },
});
