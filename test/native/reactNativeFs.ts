/** The part of react-native-fs that the adapters use, on a real temporary directory. */
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'holdall-'));

const RNFS = {
  DocumentDirectoryPath: `${rootDirectory}/documents`,
  CachesDirectoryPath: `${rootDirectory}/caches`,
  exists: async (filePath: string) => existsSync(filePath),
  mkdir: (directory: string) => fs.mkdir(directory, { recursive: true }),
  readFile: fs.readFile,
  stat: fs.stat,
  unlink: (filePath: string) => fs.rm(filePath, { recursive: true }),
  copyFile: jest.fn(fs.copyFile),
  moveFile: jest.fn(fs.rename),
  writeFile: jest.fn(fs.writeFile),
  downloadFile: jest.fn(),
  getFSInfo: jest.fn(async () => ({ freeSpace: 1e10, totalSpace: 1e11 })),
};

afterEach(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** Writes a file where a picker or the camera would, and returns its path. */
export async function writeCacheFile(
  fileName: string,
  text: string,
): Promise<string> {
  const filePath = `${RNFS.CachesDirectoryPath}/${fileName}`;
  await RNFS.mkdir(RNFS.CachesDirectoryPath);
  await fs.writeFile(filePath, text);
  return filePath;
}

export default RNFS;
