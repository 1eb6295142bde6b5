import type { ReactElement } from 'react';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { StatusBar } from '@app/components/StatusBar';
import { useDiscardConfirmation } from '@app/hooks/useDiscardConfirmation';
import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { DarkTheme } from '@app/theme/DarkTheme';
import { MEDIA_COLORS, SPACING } from '@data/design/tokens';
import type { SourceFile } from '@data/files/FileStore';

import { CaptureThumbnail } from '../components/CaptureThumbnail';
import { Viewfinder } from '../components/Viewfinder';

export function CameraScreen({
  route,
  navigation,
}: ScreenProps<'Camera'>): ReactElement {
  const { files } = useServices();
  const insets = useSafeAreaInsets();
  const returnResult = useReturnResult<'Camera'>();
  const [photos, setPhotos] = useState<SourceFile[]>([]);
  const unreturnedPhotos = useRef<SourceFile[]>([]);
  const { allowRemoval } = useDiscardConfirmation(photos.length > 0);
  const latestPhoto = photos.at(-1);

  useEffect(
    () => () =>
      unreturnedPhotos.current.forEach(photo =>
        files.removeTemporaryFile(photo.uri),
      ),
    [files],
  );

  function returnPhotos(): void {
    const result = unreturnedPhotos.current;
    if (result.length > 0) {
      unreturnedPhotos.current = [];
      allowRemoval();
      returnResult(result);
    }
  }

  async function addPhoto(photo: Promise<SourceFile>): Promise<void> {
    unreturnedPhotos.current = [...photos, await photo];
    setPhotos(unreturnedPhotos.current);
    if (unreturnedPhotos.current.length >= route.params.maxCount) {
      returnPhotos();
    }
  }

  return (
    <DarkTheme>
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <StatusBar barStyle="light-content" />
        <View style={styles.toolbar}>
          <IconButton
            icon="close"
            label="Close camera"
            background="surface"
            onPress={navigation.goBack}
          />
          {latestPhoto && (
            <Button
              label={
                photos.length === 1
                  ? 'Use photo'
                  : `Use ${photos.length} photos`
              }
              size="pill"
              onPress={returnPhotos}
            />
          )}
        </View>
        <Viewfinder
          onCapture={addPhoto}
          thumbnail={
            latestPhoto && (
              <CaptureThumbnail
                uri={latestPhoto.uri}
                photoCount={photos.length}
              />
            )
          }
          style={styles.viewfinder}
        />
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  viewfinder: { borderRadius: 24 },
});
