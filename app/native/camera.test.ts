import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

test.each([
  { status: 'authorized', isAllowed: false, device: {}, expected: 'granted' },
  {
    status: 'not-determined',
    isAllowed: true,
    device: {},
    expected: 'granted',
  },
  {
    status: 'not-determined',
    isAllowed: false,
    device: {},
    expected: 'denied',
  },
  {
    status: 'authorized',
    isAllowed: true,
    device: undefined,
    expected: 'unavailable',
  },
])(
  'is $expected with status $status, prompt result $isAllowed and device $device',
  async ({ status, isAllowed, device, expected }) => {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: status,
      requestCameraPermission: async () => isAllowed,
      createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
    });

    expect(await camera.requestAccess()).toBe(expected);
  },
);
