import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { useInventory } from '@data/hooks/useInventory';
import { createThingFields } from '@data/records/thing';
import { nameListSchema, parseNameList } from '@data/things/nameList';
import { createThings } from '@data/things/saveThing';
import { describeNameList } from '@data/things/thingNotices';
import { formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { TextField } from '@web/components/form/TextField';
import { showToast } from '@web/components/toast/showToast';
import { useDefaultCurrency } from '@web/hooks/useDefaultCurrency';

import { ThingLimitBanner } from './ThingLimitBanner';

const formSchema = z.object({ names: nameListSchema });

export function AddSeveralDialog({
  parentId,
}: {
  parentId: string | null;
}): ReactElement {
  const inventory = useInventory();
  const currency = useDefaultCurrency();
  const availableCount = useAvailableThingCount();
  const closeDialog = useCloseDialog();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { names: '' },
  });
  const nameCount = parseNameList(
    useWatch({ control: form.control, name: 'names' }),
  ).length;
  const path = inventory.catalog.formatPath(parentId);

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ names, count }: { names: string[]; count: number }) {
      await createThings(
        inventory,
        names
          .slice(0, count)
          .map(name => createThingFields({ name, parentId, currency })),
      );
      showToast({ message: `Added ${formatCount(count, 'Thing')}` });
      form.setValue('names', names.slice(count).join('\n'));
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
