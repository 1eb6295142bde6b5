import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import cityBike from '@app/assets/pictures/city-bike.jpg';
import filmCamera from '@app/assets/pictures/film-camera.jpg';
import mantelClock from '@app/assets/pictures/mantel-clock.jpg';
import telescope from '@app/assets/pictures/telescope.jpg';
import toolbox from '@app/assets/pictures/toolbox.jpg';
import violin from '@app/assets/pictures/violin.jpg';
import type { Preferences } from '@app/redux/preferencesSlice';
import { useTheme } from '@app/theme/useTheme';

const CARD_PICTURES = [filmCamera, violin, mantelClock, cityBike];
const ROW_PICTURES = [...CARD_PICTURES, telescope, toolbox];

function TextLines(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.lines}>
      <View style={[styles.name, { backgroundColor: colors.outline }]} />
      <View style={[styles.path, { backgroundColor: colors.separator }]} />
    </View>
  );
}

/** A miniature of the Things list in one of its two layouts. */
export function ListViewDrawing({
  listView,
}: Pick<Preferences, 'listView'>): ReactElement {
  const { colors } = useTheme();
  const isCards = listView === 'cards';
  return (
    <View
      aria-hidden
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {(isCards ? CARD_PICTURES : ROW_PICTURES).map((source, index) => (
        <View
          key={index}
          style={[
            isCards ? styles.card : styles.row,
            { backgroundColor: colors.surface },
          ]}
        >
          <Image
            source={source}
            style={isCards ? styles.cardPicture : styles.rowPicture}
          />
          <TextLines />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    width: 120,
    height: 172,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
    padding: 6,
    borderRadius: 12,
  },
  card: { width: 51, height: 77, borderRadius: 7, overflow: 'hidden' },
  cardPicture: { width: 51, height: 54 },
  row: {
    width: 108,
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 3,
    borderRadius: 6,
  },
  rowPicture: { width: 18, height: 18, borderRadius: 4 },
  lines: { flex: 1, justifyContent: 'center', gap: 3, paddingHorizontal: 5 },
  name: { width: '75%', height: 4, borderRadius: 2 },
  path: { width: '50%', height: 3, borderRadius: 2 },
});
