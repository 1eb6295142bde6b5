import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@app/components/IconButton';
import { IconTile } from '@app/components/IconTile';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { getThingAppearance } from '@data/design/thingIcons';
import { SPACING } from '@data/design/tokens';
import { useAttachments } from '@data/hooks/useThingQueries';
import { selectPhotos } from '@data/things/thingPhotos';

import { PageIndicator } from '../photos/PageIndicator';
import { PhotoPager } from '../photos/PhotoPager';
import { CarouselPhoto } from './CarouselPhoto';
import { PhotoStatusBar } from './PhotoStatusBar';

/** How far the content's rounded edge covers the picture. */
export const HERO_OVERLAP = 24;

const PHOTO_HEIGHT = 356;
const ICON_HEIGHT = 260;
const MAX_WINDOW_SHARE = 0.45;

export function useHeroHeight(thing: ThingSummary): number {
  const maxHeight = Math.round(useWindowDimensions().height * MAX_WINDOW_SHARE);
  return Math.min(thing.cover ? PHOTO_HEIGHT : ICON_HEIGHT, maxHeight);
}

interface DetailHeroProps {
  thing: ThingSummary;
  /** Whether the picture is behind the status bar. */
  isVisible: boolean;
}

/** The photo carousel, or the icon of a Thing without photos. */
export function DetailHero({
  thing,
  isVisible,
}: DetailHeroProps): ReactElement {
  const { colors, radii } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { data: attachments } = useAttachments(thing.id);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const height = useHeroHeight(thing);

  const coverPhotos = thing.cover ? [thing.cover] : [];
  const photos = attachments
    ? selectPhotos(attachments, null, thing.cover?.id)
    : coverPhotos;
  const pageIndex = Math.min(scrolledIndex, photos.length - 1);
  const currentPhoto = photos[pageIndex];

  return (
    <View style={{ height }}>
      {currentPhoto ? (
        <PhotoPager
          photos={photos}
          height={height}
          onIndexChange={setScrolledIndex}
          renderPhoto={(photo, index) => (
            <CarouselPhoto
              photo={photo}
              label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  thingId: thing.id,
                  attachmentId: photo.id,
                })
              }
            />
          )}
        />
      ) : (
        <IconTile
          {...getThingAppearance(thing)}
          glyphSize={96}
          style={{ height, paddingTop: insets.top }}
        />
      )}
      {!currentPhoto && (
        <IconButton
          icon="camera-plus-outline"
          label="Add a photo"
          color="accent"
          background="surface"
          onPress={() =>
            navigation.navigate('ThingEditor', { thingId: thing.id })
          }
          style={styles.addPhoto}
        />
      )}
      {currentPhoto && isVisible && <PhotoStatusBar photo={currentPhoto} />}
      {photos.length > 1 && (
        <View style={styles.indicator}>
          <PageIndicator pageIndex={pageIndex} pageCount={photos.length} />
        </View>
      )}
      <View
        style={[
          styles.contentEdge,
          {
            backgroundColor: colors.background,
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: HERO_OVERLAP + SPACING.md,
  },
  addPhoto: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: HERO_OVERLAP + SPACING.md,
  },
  contentEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: HERO_OVERLAP,
  },
});
