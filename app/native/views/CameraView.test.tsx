import { createRef } from 'react';
import { render } from '@testing-library/react-native';

import type { CameraHandle } from '@app/services/NativeViews';
import { StorageFullError } from '@data/errors';
import { writeCacheFile } from '@test/native/reactNativeFs';

import { TEMPORARY_DIRECTORY } from '../paths';
import { CameraView } from './CameraView';

const mockCapture = jest.fn();

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: () => ({ capturePhotoToFile: mockCapture }),
}));

function takePhoto(isFlashOn: boolean) {
  const ref = createRef<CameraHandle>();
  render(
    <CameraView ref={ref} isActive isFlashOn={isFlashOn} onError={jest.fn()} />,
  );
  return ref.current?.takePhoto();
}

test.each([
  [true, 'on'],
  [false, 'off'],
])(
  'isFlashOn %p captures a temporary file with flash %s',
  async (isFlashOn, flashMode) => {
    mockCapture.mockResolvedValue({
      filePath: await writeCacheFile('capture.jpg', 'jpeg'),
    });

    expect(await takePhoto(isFlashOn)).toMatchObject({
      uri: expect.stringContaining(TEMPORARY_DIRECTORY),
      bytes: 4,
    });
    expect(mockCapture).toHaveBeenCalledWith({ flashMode }, {});
  },
);

test('a full disk rejects with StorageFullError', async () => {
  mockCapture.mockRejectedValue(new Error('ENOSPC'));

  await expect(takePhoto(false)).rejects.toBeInstanceOf(StorageFullError);
});
