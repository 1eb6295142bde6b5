import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@app/components/IconButton';
import { StatusBar } from '@app/components/StatusBar';
import type { ScreenProps } from '@app/navigation/routes';
import { DarkTheme } from '@app/theme/DarkTheme';
import { MEDIA_COLORS, SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { useAttachments } from '@data/hooks/useThingQueries';
import { selectPhotos } from '@data/things/thingPhotos';

import { PageIndicator } from '../components/photos/PageIndicator';
import { PhotoPager } from '../components/photos/PhotoPager';
import { SharePhotoButton } from '../components/photos/SharePhotoButton';
import { ZoomablePhoto } from '../components/photos/ZoomablePhoto';

/** Pages through the photos of the Thing or entry that `attachmentId` belongs to. */
export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { thingId, attachmentId } = route.params;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const coverId = useCatalog().getThing(thingId)?.cover?.id;
  const { data: attachments = [], isPending } = useAttachments(thingId);
  const [scrolledIndex, setScrolledIndex] = useState<number | null>(null);
  const [isZoomed, setIsZoomed] = useState(false);

  const opened = attachments.find(({ id }) => id === attachmentId);
  const photos = opened
    ? selectPhotos(attachments, opened.maintenanceId, coverId)
    : [];
  const initialIndex = photos.findIndex(({ id }) => id === attachmentId);
  const pageIndex = scrolledIndex ?? initialIndex;
  const currentPhoto = photos[pageIndex];

  // Another device can delete the photo while it is open.
  const isMissing = !isPending && !opened;
  useEffect(() => {
    if (isMissing) {
      navigation.goBack();
    }
  }, [isMissing, navigation]);

  return (
    <DarkTheme>
      <GestureHandlerRootView style={styles.screen}>
        <StatusBar barStyle="light-content" />
        {photos.length > 0 && (
          <PhotoPager
            photos={photos}
            height={height}
            initialIndex={initialIndex}
            isScrollEnabled={!isZoomed}
            onIndexChange={setScrolledIndex}
            renderPhoto={(photo, index) => (
              <ZoomablePhoto
                photo={photo}
                label={`Photo ${index + 1} of ${photos.length}`}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        )}
        <View
          style={[
            styles.toolbar,
            {
              top: insets.top + SPACING.xs,
              left: insets.left,
              right: insets.right,
            },
          ]}
        >
          <IconButton
            icon="close"
            label="Close"
            background="surface"
            onPress={() => navigation.goBack()}
          />
          {currentPhoto && <SharePhotoButton photo={currentPhoto} />}
        </View>
        {photos.length > 1 && (
          <View
            style={[styles.indicator, { bottom: insets.bottom + SPACING.xxl }]}
          >
            <PageIndicator pageIndex={pageIndex} pageCount={photos.length} />
          </View>
        )}
      </GestureHandlerRootView>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  toolbar: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  indicator: { position: 'absolute', alignSelf: 'center' },
});
