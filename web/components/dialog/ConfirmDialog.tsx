import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import { Dialog } from './Dialog';
import { useCloseDialog } from './useDialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
}

/** Asks before a destructive action, and stays open to show its failure. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmDialogProps): ReactElement {
  const closeDialog = useCloseDialog();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: closeDialog,
  });
  return (
    <Dialog
      title={title}
      error={error}
      confirm={{
        label: confirmLabel,
        variant: 'danger',
        isPending,
        onPress: mutate,
      }}
    >
      <p>{message}</p>
    </Dialog>
  );
}
