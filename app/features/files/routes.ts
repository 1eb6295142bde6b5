export type FilesRoutes = {
  PdfViewer: { attachmentId: string };
};
