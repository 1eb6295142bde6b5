import type { DialogAction } from '@app/services/Dialogs';

export interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction<string>[];
  dismissLabel: string;
  onClose(actionId: string | null): void;
}
