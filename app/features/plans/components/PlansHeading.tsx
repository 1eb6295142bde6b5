import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import cityBike from '@app/assets/pictures/city-bike.jpg';
import filmCamera from '@app/assets/pictures/film-camera.jpg';
import mantelClock from '@app/assets/pictures/mantel-clock.jpg';
import violin from '@app/assets/pictures/violin.jpg';
import { Heading } from '@app/components/Heading';
import { Logomark } from '@app/components/Logomark';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

const LOGO_SIZE = 82;

/** The width that the pictures need, with the screen's gutters. */
const FULL_WIDTH = 360;
/** On a shorter screen, the pictures would push the buy button out of view. */
const MIN_WINDOW_HEIGHT = 700;

const PICTURES = [
  { source: violin, size: 60, x: -126, y: 10, rotate: '-10deg' },
  { source: mantelClock, size: 60, x: 126, y: 10, rotate: '10deg' },
  { source: cityBike, size: 68, x: -71, y: 2, rotate: '-5deg' },
  { source: filmCamera, size: 68, x: 71, y: 2, rotate: '5deg' },
];

export function PlansHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasPictures = !useTheme().isLargeText && height >= MIN_WINDOW_HEIGHT;
  const scale = Math.min(1, width / FULL_WIDTH);
  return (
    <View style={styles.heading}>
      {hasPictures && (
        <View aria-hidden style={[styles.pictures, { transform: [{ scale }] }]}>
          {PICTURES.map(({ source, size, x, y, rotate }) => (
            <Image
              key={x}
              source={source}
              style={[
                styles.picture,
                {
                  width: size,
                  height: size,
                  transform: [{ translateX: x }, { translateY: y }, { rotate }],
                },
              ]}
            />
          ))}
          <View>
            <Logomark size={LOGO_SIZE} />
          </View>
        </View>
      )}
      <Heading title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  pictures: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  picture: { position: 'absolute', borderRadius: 14 },
});
