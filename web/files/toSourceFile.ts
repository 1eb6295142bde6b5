import type { SourceFile } from '@data/files/FileStore';

/** `FileStore.removeTemporaryFile` revokes the result's URI. */
export function toSourceFile(file: File): SourceFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    bytes: file.size,
  };
}
