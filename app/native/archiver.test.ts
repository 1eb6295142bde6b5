import { existsSync, writeFileSync } from 'node:fs';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { archiver } from './archiver';
import { toPath } from './paths';

jest.mock('react-native-fs', () => require('@test/native/reactNativeFs'));
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(() => ({ remove: jest.fn() })),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const SOURCES = [{ name: 'a.jpg', uri: 'file:///My%20files/a.jpg' }];

function mockZip(afterWrite: () => void = () => {}): void {
  jest.mocked(zip).mockImplementation(async (_sources, target) => {
    writeFileSync(target, 'zip');
    afterWrite();
    return target;
  });
}

test('hands the library plain paths, so that it streams from the files', async () => {
  mockZip();

  const file = await archiver.createArchive('Holdall backup.zip', SOURCES, {});

  expect(zip).toHaveBeenCalledWith(
    ['/My files/a.jpg'],
    toPath(file.uri),
    expect.anything(),
  );
  expect(file).toMatchObject({ fileName: 'Holdall backup.zip', bytes: 3 });
});

test('forwards progress events', async () => {
  const onProgress = jest.fn();
  mockZip(() =>
    jest.mocked(subscribe).mock.lastCall?.[0]({ progress: 0.5, filePath: '' }),
  );

  await archiver.createArchive('backup.zip', SOURCES, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('deletes a partial archive', async () => {
  mockZip(() => {
    throw new Error('unable to zip');
  });

  await expect(
    archiver.createArchive('backup.zip', SOURCES, {}),
  ).rejects.toThrow('unable to zip');

  expect(existsSync(jest.mocked(zip).mock.lastCall?.[1] ?? '/')).toBe(false);
});

test('lists each entry with its uncompressed size', async () => {
  jest.mocked(listContents).mockResolvedValue([
    {
      path: '../a.jpg',
      size: 900,
      compressedSize: 9,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  expect(await archiver.listEntries('file:///backup.zip')).toEqual([
    { path: '../a.jpg', bytes: 900, isEncrypted: false },
  ]);
});

test('extracts only the requested entry', async () => {
  const extraction = await archiver.extractArchive('file:///backup.zip', {
    path: 'holdall.json',
  });

  const [, directory, options] = jest.mocked(unzip).mock.lastCall ?? [];
  expect(options).toMatchObject({ entries: ['holdall.json'] });
  expect(toPath(extraction.getUri('holdall.json'))).toBe(
    `${directory}/holdall.json`,
  );
});
