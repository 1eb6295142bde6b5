import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { type ChildDestination, deleteThings } from '@data/things/deleteThings';
import { describeDeletion } from '@data/things/describeDeletion';
import { describeThings } from '@data/things/describeThing';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { showToast } from '@web/components/toast/showToast';

interface DeleteThingsDialogProps {
  things: ThingSummary[];
  onDeleted(): void;
}

export function DeleteThingsDialog({
  things,
  onDeleted,
}: DeleteThingsDialogProps): ReactElement {
  const inventory = useInventory();
  const closeDialog = useCloseDialog();
  const { title, message, choices } = describeDeletion(useCatalog(), things);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (destination: ChildDestination) =>
      deleteThings(
        inventory,
        things.map(({ id }) => id),
        destination,
      ),
    onSuccess(changes) {
      closeDialog();
      onDeleted();
      showToast({
        message: `Deleted ${describeThings(things)}`,
        action: {
          label: 'Undo',
          onPress: () => undoChanges(inventory, changes),
        },
      });
    },
  });

  return (
    <Dialog
      title={title}
      size={choices.length > 1 ? 'medium' : 'small'}
      error={error}
      actions={choices.map(({ destination, label }) => (
        <Button
          key={destination}
          variant="danger"
          isDisabled={isPending}
          onPress={() => mutate(destination)}
        >
          {label}
        </Button>
      ))}
    >
      <p>{message}</p>
    </Dialog>
  );
}
