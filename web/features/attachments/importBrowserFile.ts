import { importPdf, importPhoto } from '@data/attachments/importFiles';
import type { Inventory } from '@data/inventory/Inventory';
import { type AttachmentDraft, MIME_BY_TYPE } from '@data/records/attachment';
import { toSourceFile } from '@web/files/toSourceFile';

export const PHOTO_TYPES = ['image/*'];
export const PDF_TYPES = [MIME_BY_TYPE.file];

/** Stores a PDF as it is, and anything else as a resized photo without metadata. */
export function importBrowserFile(
  inventory: Inventory,
  file: File,
): Promise<AttachmentDraft> {
  const source = toSourceFile(file);
  return file.type === MIME_BY_TYPE.file
    ? importPdf(inventory, source)
    : importPhoto(inventory, source);
}
