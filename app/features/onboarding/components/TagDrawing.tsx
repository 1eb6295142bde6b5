import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import toolbox from '@app/assets/pictures/toolbox.jpg';
import { Icon } from '@app/components/Icon';
import { BRAND_COLORS, COLORS } from '@data/design/tokens';

import { DrawnCard } from './DrawnCard';

export function TagDrawing(): ReactElement {
  return (
    <>
      <View style={styles.outerRing} />
      <View style={styles.innerRing} />
      <DrawnCard
        picture={toolbox}
        name="Toolbox"
        detail="Garage · 4 Things"
        style={styles.card}
      />
      <View style={styles.tag}>
        <Icon name="contactless-payment" size={48} tint={BRAND_COLORS.green} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outerRing: {
    position: 'absolute',
    width: 330,
    height: 330,
    borderRadius: 165,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.light.accentMuted,
  },
  innerRing: {
    position: 'absolute',
    width: 270,
    height: 270,
    borderRadius: 135,
    opacity: 0.35,
    backgroundColor: COLORS.light.accentMuted,
  },
  card: { transform: [{ rotate: '-4deg' }] },
  tag: {
    position: 'absolute',
    top: 52,
    right: 76,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 40,
    borderWidth: 5,
    borderColor: BRAND_COLORS.gold,
    backgroundColor: BRAND_COLORS.cream,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.28)',
  },
});
