import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';

import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { useInventory } from '@data/hooks/useInventory';
import { describeNameList } from '@data/things/thingNotices';
import { useNameListForm } from '@data/things/useNameListForm';
import { formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { TextField } from '@web/components/form/TextField';
import { showToast } from '@web/components/toast/showToast';
import { useDefaultCurrency } from '@web/hooks/useDefaultCurrency';

import { ThingLimitBanner } from './ThingLimitBanner';

export function AddSeveralDialog({
  parentId,
}: {
  parentId: string | null;
}): ReactElement {
  const inventory = useInventory();
  const currency = useDefaultCurrency();
  const availableCount = useAvailableThingCount();
  const closeDialog = useCloseDialog();
  const { form, nameCount, createItems } = useNameListForm(parentId, currency);
  const path = inventory.catalog.formatPath(parentId);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ names, count }: { names: string[]; count: number }) {
      await createItems(names, count);
      showToast({ message: `Added ${formatCount(count, 'Thing')}` });
      if (count === names.length) {
        closeDialog();
      }
    },
  });
  const addNames = (count: number): Promise<void> =>
    form.handleSubmit(({ names }) => mutate({ names, count }))();

  return (
    <FormProvider {...form}>
      <Dialog
        title="Paste a list"
        size="medium"
        isDirty={nameCount > 0}
        error={error}
        confirm={{
          label: 'Add',
          isPending,
          onPress: () => addNames(nameCount),
        }}
      >
        <TextField
          name="names"
          label="Names, one a line"
          description={describeNameList(nameCount, path)}
          rowCount={10}
          autoFocus
        />
        {nameCount > availableCount && (
          <ThingLimitBanner
            action={
              availableCount > 0 && (
                <Button variant="link" onPress={() => addNames(availableCount)}>
                  Add the first {availableCount}
                </Button>
              )
            }
          />
        )}
      </Dialog>
    </FormProvider>
  );
}
