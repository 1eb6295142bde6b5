import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import { writeCacheFile } from '@test/native/reactNativeFs';

import { TEMPORARY_DIRECTORY, toFileUri } from './paths';
import { photoLibrary } from './photoLibrary';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

async function createAsset(fileName: string): Promise<Asset> {
  return { uri: toFileUri(await writeCacheFile(fileName, 'jpeg')), fileName };
}

test('returns temporary copies of the chosen photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [await createAsset('a b.jpg')] });

  expect(await photoLibrary.pickPhotos(3)).toEqual([
    {
      uri: expect.stringContaining(TEMPORARY_DIRECTORY),
      fileName: 'a b.jpg',
      bytes: 4,
    },
  ]);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

test('enforces maxCount when the picker does not', async () => {
  const assets = [await createAsset('a.jpg'), await createAsset('b.jpg')];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  expect(await photoLibrary.pickPhotos(1)).toHaveLength(1);
});

test('returns no photos when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoLibrary.pickPhotos(3)).toEqual([]);
});

test('rejects when the picker reports an error code', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });

  await expect(photoLibrary.pickPhotos(3)).rejects.toThrow('No activity');
});
