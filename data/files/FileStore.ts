/** A file outside the store: a picker's result or a temporary file. */
export interface SourceFile {
  uri: string;
  fileName: string;
  bytes: number;
}

/** A multipart file value: a Blob, or React Native's reference to a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's private, flat file directory. Files have relative names, because
 * the absolute path changes with each iOS update. A write that fails for lack
 * of space rejects with StorageFullError and leaves no partial file.
 */
export interface FileStore {
  /** Returns the URI that displays or reads the stored file. */
  getUri(name: string): string;
  listNames(): Promise<string[]>;
  /** Moves a temporary file into the store and returns its size in bytes. */
  importFile(sourceUri: string, name: string): Promise<number>;
  copyFile(sourceName: string, targetName: string): Promise<void>;
  /** Deletes a stored file. A missing file is not an error. */
  removeFile(name: string): Promise<void>;
  /** Reads a stored or source file, or only its first `byteCount` bytes. */
  readBase64(uri: string, byteCount?: number): Promise<string>;
  /** Writes UTF-8 text to a temporary file for sharing and returns its URI. */
  writeTemporaryText(fileName: string, text: string): Promise<string>;
  /** Deletes a temporary or source file that the app owns, if it exists. */
  removeTemporaryFile(uri: string): Promise<void>;
  /** Deletes every temporary file. */
  clearTemporaryFiles(): Promise<void>;
  getUploadPart(name: string, mime: string): Promise<UploadPart>;
  /**
   * Returns the HTTP status, and stores the body under `name` only when it is
   * complete and the status is 200. Rejects on a network failure or after 30 s
   * without data.
   */
  downloadFile(
    url: string,
    headers: Record<string, string>,
    name: string,
  ): Promise<number>;
}
