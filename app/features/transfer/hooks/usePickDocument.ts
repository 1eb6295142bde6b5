import { type Action, useAction } from '@app/hooks/useAction';
import type { DocumentType } from '@app/services/Pickers';
import { useServices } from '@app/services/useServices';
import type { SourceFile } from '@data/files/FileStore';

export function usePickDocument(
  type: DocumentType,
  onPick: (source: SourceFile) => Promise<void>,
): Action<[]> {
  const { documentPicker } = useServices();
  return useAction(async () => {
    const [source] = await documentPicker.pickDocuments({
      type,
      allowMultiple: false,
    });
    if (source) {
      await onPick(source);
    }
  }, 'Couldn’t open the file');
}
