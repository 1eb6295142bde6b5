import type { ReactElement } from 'react';
import type { ImageSourcePropType, StyleProp, ViewStyle } from 'react-native';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { COLORS, SPACING } from '@data/design/tokens';

import { DrawnCaption } from './DrawnCaption';

interface DrawnCardProps {
  picture: ImageSourcePropType;
  name: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

export function DrawnCard({
  picture,
  name,
  detail,
  style,
}: DrawnCardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <Image source={picture} style={styles.picture} />
      <View style={styles.caption}>
        <DrawnCaption name={name} detail={detail} />
        <View style={styles.tag}>
          <Icon name="tag-outline" size={16} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 168,
    borderRadius: 18,
    backgroundColor: COLORS.light.surface,
    boxShadow: '0 12px 28px rgba(0, 0, 0, 0.32)',
  },
  picture: {
    width: 168,
    height: 156,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  tag: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
