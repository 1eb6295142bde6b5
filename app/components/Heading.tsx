import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@data/design/tokens';

import { Text } from './Text';

export interface HeadingProps {
  title: string;
  message?: ReactNode;
}

/** A centred title above its message. */
export function Heading({
  title,
  message,
  style,
}: HeadingProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <Text role="heading" variant="title" align="center" numberOfLines={4}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: SPACING.sm },
});
