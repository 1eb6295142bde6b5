import { type ReactElement, useImperativeHandle } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraViewProps } from '@app/services/NativeViews';

import { moveToTemporary } from '../paths';
import { withStorageErrors } from '../storageErrors';

export function CameraView({
  ref,
  isActive,
  isFlashOn,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await withStorageErrors(() =>
        photoOutput.capturePhotoToFile(
          { flashMode: isFlashOn ? 'on' : 'off' },
          {},
        ),
      );
      return moveToTemporary(filePath, 'Photo.jpg');
    },
  }));

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      // On Android the default, a SurfaceView, ignores rounded corners and transitions.
      implementationMode="compatible"
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={style}
    />
  );
}
