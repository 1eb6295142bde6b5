import { type Action, useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { importPdf } from '@data/attachments/importFiles';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';

/** Opens the document picker, imports its PDFs into `attachments`, then calls `onImported`. */
export function usePickPdfs(
  attachments: AttachmentDrafts,
  onImported?: () => Promise<void>,
): Action<[]> {
  const { documentPicker } = useServices();
  return useAction(async () => {
    const sources = await documentPicker.pickDocuments({
      type: 'pdf',
      allowMultiple: true,
    });
    await attachments.importSources(sources, importPdf);
    await onImported?.();
  }, 'Couldn’t attach the file');
}
