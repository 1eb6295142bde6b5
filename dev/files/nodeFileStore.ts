import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import axios from 'axios';

import type { FileStore } from '@data/files/FileStore';

export interface NodeFileStore extends FileStore {
  /** Returns an unused path for a temporary file named `fileName`. */
  createTemporaryPath(fileName: string): Promise<string>;
}

/** A FileStore in `rootDirectory`, for tests, benchmarks and command-line tools. */
export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  const storeDirectory = path.join(rootDirectory, 'files');
  const temporaryDirectory = path.join(rootDirectory, 'temporary');
  const getPath = (name: string): string => path.join(storeDirectory, name);
  mkdirSync(storeDirectory, { recursive: true });

  async function createTemporaryPath(fileName: string): Promise<string> {
    const directory = path.join(temporaryDirectory, randomUUID());
    await fs.mkdir(directory, { recursive: true });
    return path.join(directory, fileName);
  }

  return {
    createTemporaryPath,
    getUri: name => pathToFileURL(getPath(name)).href,
    listNames: () => fs.readdir(storeDirectory),
    async importFile(sourceUri, name) {
      await fs.rename(fileURLToPath(sourceUri), getPath(name));
      return (await fs.stat(getPath(name))).size;
    },
    copyFile: (sourceName, targetName) =>
      fs.copyFile(getPath(sourceName), getPath(targetName)),
    removeFile: name => fs.rm(getPath(name), { force: true }),
    async readBase64(uri, byteCount) {
      const content = await fs.readFile(fileURLToPath(uri));
      return content.subarray(0, byteCount).toString('base64');
    },
    async writeTemporaryText(fileName, text) {
      const filePath = await createTemporaryPath(fileName);
      await fs.writeFile(filePath, text);
      return pathToFileURL(filePath).href;
    },
    async removeTemporaryFile(uri) {
      const filePath = fileURLToPath(uri);
      if (filePath.startsWith(temporaryDirectory + path.sep)) {
        await fs.rm(filePath, { force: true });
      }
    },
    clearTemporaryFiles: () =>
      fs.rm(temporaryDirectory, { recursive: true, force: true }),
    getUploadPart: async (name, mime) =>
      new Blob([new Uint8Array(await fs.readFile(getPath(name)))], {
        type: mime,
      }),
    async downloadFile(url, headers, name) {
      const response = await axios.get<Uint8Array>(url, {
        headers,
        responseType: 'arraybuffer',
        timeout: 30_000,
        validateStatus: null,
      });
      if (response.status === 200) {
        await fs.writeFile(getPath(name), response.data);
      }
      return response.status;
    },
  };
}
