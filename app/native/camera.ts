import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '@app/services/Camera';

export const camera: Camera = {
  async requestAccess() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    if (!isGranted) {
      return 'denied';
    }
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return deviceFactory.getDefaultCamera('back') ? 'granted' : 'unavailable';
  },
};
