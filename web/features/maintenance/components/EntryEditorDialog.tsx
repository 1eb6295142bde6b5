import { type ReactElement, useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { useAttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import { describeEntryDeletion } from '@data/maintenance/describeMaintenance';
import type { EntryDraft } from '@data/maintenance/entryDraft';
import { deleteEntry, saveEntry } from '@data/maintenance/entryRepository';
import { useEntryForm } from '@data/maintenance/useEntryForm';
import type { EntryFields } from '@data/records/entry';
import { Button } from '@web/components/Button';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import { Dialog } from '@web/components/dialog/Dialog';
import {
  useCloseDialog,
  useOpenDialog,
} from '@web/components/dialog/useDialog';
import { FieldRow } from '@web/components/form/Field';
import { InputField } from '@web/components/form/InputField';
import { MoneyField } from '@web/components/form/MoneyField';
import { TextField } from '@web/components/form/TextField';
import { AttachmentsField } from '@web/features/attachments/AttachmentsField';
import { useSavedToast } from '@web/features/editor/hooks/useSavedToast';

import styles from './Maintenance.module.css';
import { RepeatField } from './RepeatField';

export function EntryEditorDialog({
  thingName,
  draft,
}: {
  thingName: string;
  draft: EntryDraft;
}): ReactElement {
  const inventory = useInventory();
  const openDialog = useOpenDialog();
  const closeDialog = useCloseDialog();
  const showSavedToast = useSavedToast();
  const isStored = draft.entryId !== undefined;
  const [id] = useState(() => draft.entryId ?? createUuid());
  const form = useEntryForm(draft.fields, inventory.locale);
  const attachments = useAttachmentDrafts(draft.attachments);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (fields: EntryFields) =>
      saveEntry(inventory, {
        id,
        fields,
        initialFields: isStored ? draft.fields : undefined,
        attachments: attachments.getEdit(),
      }),
    onSuccess(entry) {
      closeDialog();
      showSavedToast(entry.thingId, entry.title);
    },
  });

  function askToDelete(): void {
    openDialog(
      <ConfirmDialog
        {...describeEntryDeletion(draft)}
        confirmLabel="Delete"
        onConfirm={() => deleteEntry(inventory, id).then(closeDialog)}
      />,
    );
  }

  return (
    <FormProvider {...form}>
      <Dialog
        title={`${isStored ? 'Edit' : 'New'} entry for ${thingName}`}
        size="medium"
        isDirty={form.formState.isDirty || attachments.hasChanges}
        error={error}
        actions={
          isStored && (
            <Button
              variant="danger"
              className={styles.delete}
              onPress={askToDelete}
            >
              Delete entry
            </Button>
          )
        }
        confirm={{
          label: 'Save',
          onPress: form.handleSubmit(fields => mutate(fields)),
          isPending,
          isDisabled: attachments.pendingCount > 0,
        }}
      >
        <TextField
          name="title"
          label="Title"
          placeholder="Such as “Oil change”"
          autoFocus
        />
        <FieldRow>
          <InputField type="date" name="date" label="Date" />
          <InputField type="date" name="nextDue" label="Next due" />
        </FieldRow>
        <RepeatField />
        <MoneyField name="cost" label="Cost" />
        <TextField name="notes" label="Notes" rowCount={2} />
        <AttachmentsField attachments={attachments} />
      </Dialog>
    </FormProvider>
  );
}
