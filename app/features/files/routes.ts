import type { AttachmentDraft } from '@data/records/attachment';

export type FilesRoutes = {
  /** Takes the file itself, because an editor's file may not be saved yet. */
  PdfViewer: { file: AttachmentDraft };
};
