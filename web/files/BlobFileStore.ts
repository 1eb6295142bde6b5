import axios from 'axios';

import type { FileStore, UploadPart } from '@data/files/FileStore';
import { MIME_BY_TYPE } from '@data/records/attachment';

import { readBlob } from './readBlob';

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

/** A browser displays an object URL by its Blob's type, so a source's own type is not kept. */
function getMime(name: string): string {
  return name.endsWith('.jpg') ? MIME_BY_TYPE.photo : MIME_BY_TYPE.file;
}

/** A FileStore in the page's memory. Its URIs are object URLs. */
export class BlobFileStore implements FileStore {
  private readonly files = new Map<string, { blob: Blob; uri: string }>();
  private readonly temporaryUris = new Set<string>();

  getUri(name: string): string {
    return this.files.get(name)?.uri ?? 'data:,';
  }

  async listNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async importFile(sourceUri: string, name: string): Promise<number> {
    const blob = await readBlob(sourceUri);
    await this.writeFile(name, blob);
    await this.removeTemporaryFile(sourceUri);
    return blob.size;
  }

  async copyFile(sourceName: string, targetName: string): Promise<void> {
    await this.writeFile(targetName, this.getBlob(sourceName));
  }

  async removeFile(name: string): Promise<void> {
    URL.revokeObjectURL(this.getUri(name));
    this.files.delete(name);
  }

  async readBase64(uri: string, byteCount?: number): Promise<string> {
    const blob = await readBlob(uri);
    const dataUrl = await new Promise<string>((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob.slice(0, byteCount));
    });
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  }

  async writeTemporaryText(_fileName: string, text: string): Promise<string> {
    return this.writeTemporaryBlob(new Blob([text]));
  }

  /** Returns an object URL that `clearTemporaryFiles` revokes. */
  writeTemporaryBlob(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    this.temporaryUris.add(uri);
    return uri;
  }

  async removeTemporaryFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
    this.temporaryUris.delete(uri);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryUris.forEach(uri => URL.revokeObjectURL(uri));
    this.temporaryUris.clear();
  }

  async getUploadPart(name: string, mime: string): Promise<UploadPart> {
    return new File([this.getBlob(name)], name, { type: mime });
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    name: string,
  ): Promise<number> {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
    }
    try {
      restartTimeout();
      const response = await axios.get<Blob>(url, {
        headers,
        responseType: 'blob',
        signal: controller.signal,
        onDownloadProgress: restartTimeout,
        validateStatus: null,
      });
      if (response.status === 200) {
        await this.writeFile(name, response.data);
      }
      return response.status;
    } finally {
      clearTimeout(timer);
    }
  }

  async writeFile(name: string, content: Blob): Promise<void> {
    const blob = content.slice(0, content.size, getMime(name));
    URL.revokeObjectURL(this.getUri(name));
    this.files.set(name, { blob, uri: URL.createObjectURL(blob) });
  }

  private getBlob(name: string): Blob {
    const file = this.files.get(name);
    if (!file) {
      throw new Error(`No stored file is named ${name}`);
    }
    return file.blob;
  }
}
