import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';

import { ThingLimitError } from '@data/errors';
import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { KIND_OPTIONS } from '@data/things/kindOptions';
import type { ThingDraft } from '@data/things/thingDraft';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import {
  useCloseDialog,
  useOpenDialog,
} from '@web/components/dialog/useDialog';
import { FieldRow } from '@web/components/form/Field';
import { InputField } from '@web/components/form/InputField';
import { MoneyField } from '@web/components/form/MoneyField';
import { TextField } from '@web/components/form/TextField';
import { SegmentedControl } from '@web/components/SegmentedControl';
import { AttachmentsField } from '@web/features/attachments/AttachmentsField';

import { useThingEditor } from '../hooks/useThingEditor';
import { AddSeveralDialog } from './AddSeveralDialog';
import { AppearanceButton } from './AppearanceButton';
import { DetailsField } from './DetailsField';
import { ParentField } from './ParentField';
import { PositionField } from './PositionField';
import styles from './ThingEditor.module.css';
import { ThingLimitBanner } from './ThingLimitBanner';

export function ThingEditorDialog({
  title,
  draft,
}: {
  title: string;
  draft: ThingDraft;
}): ReactElement {
  const { thingId, form, attachments, submitForm, isSaving, error } =
    useThingEditor(draft);
  const openDialog = useOpenDialog();
  const closeDialog = useCloseDialog();
  const availableCount = useAvailableThingCount();
  const quantity = useWatch({ control: form.control, name: 'quantity' });
  const isDirty = form.formState.isDirty || attachments.hasChanges;
  const isBlank = !isDirty && draft.fields.name === '';

  function switchToList(): void {
    closeDialog();
    openDialog(<AddSeveralDialog parentId={draft.fields.parentId} />);
  }

  return (
    <FormProvider {...form}>
      <Dialog
        title={title}
        size="large"
        isDirty={isDirty}
        error={error}
        actions={
          isBlank && (
            <Button
              variant="link"
              className={styles.alternative}
              onPress={switchToList}
            >
              Paste a list instead
            </Button>
          )
        }
        confirm={{
          label: 'Save',
          onPress: submitForm,
          isPending: isSaving,
          isDisabled: attachments.pendingCount > 0,
        }}
      >
        {availableCount === 0 &&
          (!draft.stored || error instanceof ThingLimitError) && (
            <ThingLimitBanner />
          )}
        <div className={styles.columns}>
          <div className={styles.column}>
            <div className={styles.name}>
              <AppearanceButton />
              <TextField name="name" label="Name" autoFocus />
            </div>
            <Controller
              control={form.control}
              name="kind"
              render={({ field }) => (
                <SegmentedControl
                  label="Kind"
                  options={KIND_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <ParentField thingId={thingId} />
            <TextField name="description" label="Description" rowCount={2} />
            <TextField name="notes" label="Notes" rowCount={3} />
            <Controller
              control={form.control}
              name="coverPhotoId"
              render={({ field }) => (
                <AttachmentsField
                  attachments={attachments}
                  cover={{ id: field.value, onChange: field.onChange }}
                />
              )}
            />
          </div>
          <div className={styles.column}>
            <MoneyField
              name="value"
              label={quantity > 1 ? 'Value each' : 'Value'}
            />
            <FieldRow>
              <InputField type="number" name="quantity" label="Quantity" />
              <TextField name="serial" label="Serial" spellCheck={false} />
            </FieldRow>
            <FieldRow>
              <InputField
                type="date"
                name="purchaseDate"
                label="Purchase date"
              />
              <InputField
                type="date"
                name="warrantyEndDate"
                label="Warranty ends"
              />
            </FieldRow>
            <TextField
              name="placeName"
              label="Place name"
              placeholder="Such as “top shelf”"
            />
            <PositionField />
            <DetailsField />
          </div>
        </div>
      </Dialog>
    </FormProvider>
  );
}
