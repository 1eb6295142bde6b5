import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import cityBike from '@app/assets/pictures/city-bike.jpg';
import filmCamera from '@app/assets/pictures/film-camera.jpg';
import mantelClock from '@app/assets/pictures/mantel-clock.jpg';
import telescope from '@app/assets/pictures/telescope.jpg';
import violin from '@app/assets/pictures/violin.jpg';

import { DrawnCard } from './DrawnCard';

const TILES = [
  { picture: violin, left: 26, top: 24, rotate: '-9deg' },
  { picture: mantelClock, left: 260, top: 18, rotate: '8deg' },
  { picture: cityBike, left: 20, top: 238, rotate: '-7deg' },
  { picture: telescope, left: 264, top: 234, rotate: '7deg' },
];

export function RecordDrawing(): ReactElement {
  return (
    <>
      {TILES.map(({ picture, left, top, rotate }) => (
        <Image
          key={rotate}
          source={picture}
          style={[styles.tile, { left, top, transform: [{ rotate }] }]}
        />
      ))}
      <DrawnCard
        picture={filmCamera}
        name="Film camera"
        detail="Study › Camera bag"
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: 106, height: 106, borderRadius: 20 },
});
