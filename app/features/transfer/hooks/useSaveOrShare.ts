import { useToast } from '@app/components/toast/useToast';
import type { OutgoingFile } from '@app/services/Device';
import { useServices } from '@app/services/useServices';

/**
 * Returns the function that hands an exported file to the user, and resolves with false
 * on cancellation. The iOS share sheet has Save to Files; Android's lists only other apps.
 */
export function useSaveOrShare(): (file: OutgoingFile) => Promise<boolean> {
  const { dialogs, documentPicker, platform, sharing } = useServices();
  const showToast = useToast();

  async function saveFile(file: OutgoingFile): Promise<boolean> {
    const isSaved = await documentPicker.saveDocument(file);
    if (isSaved) {
      showToast({ message: 'File saved' });
    }
    return isSaved;
  }

  return async function saveOrShareFile(file) {
    if (platform === 'ios') {
      return sharing.shareFile(file);
    }
    const choice = await dialogs.showActionSheet({
      title: 'Save or share?',
      message: file.fileName,
      actions: [
        { id: 'save', label: 'Save to device' },
        { id: 'share', label: 'Share' },
      ],
    });
    if (choice === 'save') {
      return saveFile(file);
    }
    return choice === 'share' && sharing.shareFile(file);
  };
}
