import { z } from 'zod';

import { createTextSchema, idSchema } from './fieldSchemas';
import { LIMITS } from './limits';
import type { RecordStamps } from './RecordStamps';

export const MIME_BY_TYPE = {
  photo: 'image/jpeg',
  file: 'application/pdf',
} as const;

export const attachmentShape = {
  thingId: idSchema,
  maintenanceId: idSchema.nullable(),
  type: z.enum(['photo', 'file']),
  mime: z.enum(MIME_BY_TYPE),
  bytes: z.int().min(1).max(LIMITS.fileBytes),
  fileName: createTextSchema(LIMITS.fileNameLength).min(1),
  sortIndex: z.int32().min(0),
};

export const attachmentSchema = z
  .object(attachmentShape)
  .refine(attachment => attachment.mime === MIME_BY_TYPE[attachment.type], {
    path: ['mime'],
    error: 'A photo must be a JPEG, and a file must be a PDF',
  });

export type AttachmentFields = z.output<typeof attachmentSchema>;

export type UploadState =
  'local' | 'uploading' | 'uploaded' | 'failed' | 'blockedQuota';

/** Where an attachment's content is. These columns are never pushed. */
export interface AttachmentStorage {
  hasFile: boolean;
  hasThumbnail: boolean;
  remoteKey: string | null;
  uploadState: UploadState;
}

export type Attachment = AttachmentFields & AttachmentStorage & RecordStamps;

/** Enough of an attachment to display its content. */
export type AttachmentSource = Pick<
  Attachment,
  'id' | 'type' | 'hasFile' | 'hasThumbnail' | 'remoteKey'
>;

/** An attachment in an editor: stored, or imported and not saved yet. */
export type AttachmentDraft = AttachmentSource &
  Pick<Attachment, 'bytes' | 'fileName'>;

export function getStoredName(
  attachment: Pick<Attachment, 'id' | 'type'>,
): string {
  return `${attachment.id}.${attachment.type === 'photo' ? 'jpg' : 'pdf'}`;
}

export function getThumbnailName(attachment: Pick<Attachment, 'id'>): string {
  return `${attachment.id}.thumbnail.jpg`;
}

/** Returns every name that the attachment can have in the file store. */
export function getStoredNames(
  attachment: Pick<Attachment, 'id' | 'type'>,
): string[] {
  return [getStoredName(attachment), getThumbnailName(attachment)];
}
