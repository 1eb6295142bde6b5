import { v4 as createUuid } from 'uuid';

import { StorageFullError, UserError } from '@data/errors';
import type { SourceFile } from '@data/files/FileStore';
import type { ResizeOptions } from '@data/files/ImageResizer';
import type { Inventory } from '@data/inventory/Inventory';
import {
  type AttachmentDraft,
  getStoredName,
  getStoredNames,
  getThumbnailName,
} from '@data/records/attachment';
import { LIMITS } from '@data/records/limits';
import { formatBytes } from '@data/values/formatCount';

const PHOTO_OPTIONS: ResizeOptions = { maxEdge: 2048, quality: 0.8 };
export const THUMBNAIL_OPTIONS: ResizeOptions = { maxEdge: 512, quality: 0.8 };

/** The five bytes "%PDF-". */
const PDF_SIGNATURE = { byteCount: 5, base64: 'JVBERi0=' };

function limitFileName(fileName: string): string {
  return [...fileName.trim()].slice(-LIMITS.fileNameLength).join('') || 'File';
}

async function storeResizedImage(
  { files, imageResizer }: Inventory,
  sourceUri: string,
  name: string,
  options: ResizeOptions,
): Promise<number> {
  return files.importFile(
    await imageResizer.resizeImage(sourceUri, options),
    name,
  );
}

/** Deletes the files of drafts that were imported and will not be saved. */
export async function discardDrafts(
  inventory: Inventory,
  drafts: Pick<AttachmentDraft, 'id' | 'type'>[],
): Promise<void> {
  await Promise.all(
    drafts
      .flatMap(getStoredNames)
      .map(name => inventory.files.removeFile(name)),
  );
}

/** Stores a resized JPEG and its thumbnail. The draft is saved with its editor. */
export async function importPhoto(
  inventory: Inventory,
  source: SourceFile,
): Promise<AttachmentDraft> {
  const photo = { id: createUuid(), type: 'photo' } as const;
  const name = getStoredName(photo);
  try {
    const bytes = await storeResizedImage(
      inventory,
      source.uri,
      name,
      PHOTO_OPTIONS,
    );
    await storeResizedImage(
      inventory,
      inventory.files.getUri(name),
      getThumbnailName(photo),
      THUMBNAIL_OPTIONS,
    );
    return {
      ...photo,
      bytes,
      fileName: limitFileName(source.fileName.replace(/(\.\w+)?$/, '.jpg')),
      hasFile: true,
      hasThumbnail: true,
      remoteKey: null,
    };
  } catch (error) {
    await discardDrafts(inventory, [photo]);
    throw error instanceof StorageFullError
      ? error
      : new UserError(
          `“${source.fileName}” isn’t an image that Holdall can read.`,
        );
  } finally {
    await inventory.files.removeTemporaryFile(source.uri);
  }
}

export async function importPdf(
  { files }: Inventory,
  source: SourceFile,
): Promise<AttachmentDraft> {
  const file = { id: createUuid(), type: 'file' } as const;
  try {
    if (source.bytes > LIMITS.fileBytes) {
      throw new UserError(
        `“${source.fileName}” is larger than ${formatBytes(LIMITS.fileBytes)}.`,
      );
    }
    const header = await files.readBase64(source.uri, PDF_SIGNATURE.byteCount);
    if (header !== PDF_SIGNATURE.base64) {
      throw new UserError(`“${source.fileName}” isn’t a PDF.`);
    }
    return {
      ...file,
      bytes: await files.importFile(source.uri, getStoredName(file)),
      fileName: limitFileName(source.fileName),
      hasFile: true,
      hasThumbnail: false,
      remoteKey: null,
    };
  } finally {
    await files.removeTemporaryFile(source.uri);
  }
}
