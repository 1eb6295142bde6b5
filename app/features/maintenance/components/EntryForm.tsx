import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@app/components/Button';
import { DateField } from '@app/components/form/DateField';
import { FormGroup } from '@app/components/form/FormGroup';
import { MoneyField } from '@app/components/form/MoneyField';
import { TextField } from '@app/components/form/TextField';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { FileDraftGroup } from '@app/features/files/components/FileDraftGroup';
import { PhotoStrip } from '@app/features/photos/components/PhotoStrip';
import type { EntryAutosave } from '@data/autosave/Autosave';
import type { EntryDraft } from '@data/maintenance/entryDraft';

import { useEntryEditor } from '../hooks/useEntryEditor';
import { EntryThingHeader } from './EntryThingHeader';
import { RepeatField } from './RepeatField';

interface EntryFormProps {
  title: string;
  draft: EntryDraft;
  /** The unsaved changes to open with. */
  autosave?: EntryAutosave;
}

export function EntryForm({
  title,
  draft,
  autosave,
}: EntryFormProps): ReactElement {
  const {
    form: { control },
    attachments,
    saveForm,
    removeEntry,
  } = useEntryEditor(draft, autosave);
  const date = useWatch({ control, name: 'date' });

  return (
    <ModalScreen
      isForm
      title={title}
      confirm={{
        label: 'Save',
        onPress: saveForm.runAction,
        isLoading: saveForm.isRunning,
        isDisabled: attachments.pendingCount > 0,
      }}
    >
      <EntryThingHeader thingId={draft.fields.thingId} />
      <FormGroup>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="What was done"
          isProminent
          autoFocus={draft.fields.title === '' && !autosave}
        />
        <DateField control={control} name="date" label="Date" isRequired />
        <MoneyField
          control={control}
          name="cost"
          currencyName="currency"
          label="Cost"
        />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Parts used, who did it"
          multiline
        />
      </FormGroup>
      <FormGroup>
        <RepeatField control={control} />
        <DateField
          control={control}
          name="nextDue"
          label="Next due"
          minimumDate={date}
        />
      </FormGroup>
      <PhotoStrip
        attachments={attachments}
        otherPhotoCount={draft.otherPhotoCount}
      />
      <FileDraftGroup attachments={attachments} />
      {draft.entryId && (
        <Button
          label="Delete entry"
          variant="danger"
          isDisabled={saveForm.isRunning}
          onPress={removeEntry.runAction}
        />
      )}
    </ModalScreen>
  );
}
